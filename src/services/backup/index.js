// Export and import of the user's data as one file, and "Delete my data".
import pTimeout from 'p-timeout';
import { checkBackupSize, parseBackup, serializeBackup } from '../../domain/backup/backupFile';
import { findBackupChanges } from '../../domain/backup/mergeBackup';
import { mergeBackupSettings } from '../../domain/settingsMerge';
import { readBackupRecords, writeBackupRecords } from '../../storage/backupRepository';
import { deleteAllRows } from '../../storage/deleteAllRows';

const FILE_TIMEOUT = { milliseconds: 20000 };
// With `message: false` the timeout resolves, so a health store that hangs cannot block a deletion.
const IDLE_TIMEOUT = { milliseconds: 500, message: false };

export function createBackupService(services) {
  const { adapters, database, cache, lifecycle, settings, activity, settingsSync } = services;
  const { fileSharing, clock } = adapters;

  async function readChanges(transaction, backup) {
    return findBackupChanges(await readBackupRecords(transaction), backup, lifecycle.getToday());
  }

  async function reloadServices() {
    await services.loadAll();
    // loadAll cancels a health store sync that was in progress.
    activity.refreshActivity();
  }

  return {
    /** Resolves when the share sheet closes. */
    async exportBackup() {
      await activity.flushLiveSteps();
      const records = await database.runTransaction(readBackupRecords);
      const text = serializeBackup(
        { settings: settings.getSettings(), ...records },
        clock.getTime(),
      );
      const fileName = `mamsha-backup-${lifecycle.getToday()}.json`;
      await fileSharing.shareFile({
        uri: await fileSharing.writeTextFile({ fileName, text }),
        mimeType: 'application/json',
        dialogTitle: settings.getLocale().t('backup.export.title'),
      });
    },

    /**
     * Lets the user pick a file and stores nothing. Resolves with { backup, changes }, or null after
     * a cancellation. Rejects with a BackupFileError when the file is unusable.
     */
    async previewImport() {
      const file = await fileSharing.pickTextFile();
      if (!file) return null;
      checkBackupSize(file.sizeBytes);
      const backup = parseBackup(await pTimeout(file.readText(), FILE_TIMEOUT));
      const changes = await database.runTransaction((transaction) =>
        readChanges(transaction, backup),
      );
      return { backup, changes };
    },

    /** Merges the `backup` of previewImport in one transaction. */
    async importBackup(backup) {
      await activity.flushLiveSteps();
      await settings.replaceSettings(
        (localSettings) => mergeBackupSettings(localSettings, backup.settings, clock.getTime()),
        async (transaction) =>
          writeBackupRecords(transaction, await readChanges(transaction, backup)),
      );
      await reloadServices();
    },

    /** Returns the app to onboarding. The database goes last, so a failure loses no record. */
    async deleteAllData() {
      // The pedometer, the health sync, the reminders and the widgets all stop on this change.
      settings.resetOnboardingState();
      try {
        await pTimeout(activity.refreshActivity(), IDLE_TIMEOUT);
        await Promise.all([cache.deleteValues(), fileSharing.deleteTemporaryFiles()]);
        await database.runTransaction(async (transaction) => {
          await deleteAllRows(transaction);
          await settingsSync.queueCloudClear(transaction);
        });
      } finally {
        await reloadServices();
      }
    },
  };
}
