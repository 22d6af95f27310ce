/**
 * SettingsSync: the Settings document in the user's own cloud storage. Every method rejects on a
 * native error. A resolved write is queued by the system and does not confirm an upload.
 *
 * - provider: 'iCloud' (key-value store) or 'androidBackup' (Auto Backup, restored at install only).
 * - pull(): the stored value, not validated, or null. Invalid JSON rejects with a SyntaxError.
 * - push(settings), clear(): replace or delete the stored value.
 * - subscribe(listener): reports a change made elsewhere. Returns the unsubscribe function.
 */
export { settingsSync } from './platformSync';
