export function createSettingsSyncService() {
  return {};
}
