// Export and import of the user's data as one file, and "Delete my data".
import pTimeout from 'p-timeout';
import { checkBackupSize, parseBackup, serializeBackup } from '../../domain/backup/backupFile';
import { findBackupChanges } from '../../domain/backup/mergeBackup';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { mergeBackupSettings } from '../../domain/settingsMerge';
import { readBackupRecords, writeBackupRecords } from '../../storage/backupRepository';
import { deleteAllRows } from '../../storage/deleteAllRows';

const FILE_TIMEOUT = { milliseconds: 20000 };
// With `message: false` the timeout resolves, so a health store that hangs cannot block a deletion.
const IDLE_TIMEOUT = { milliseconds: 500, message: false };
const RELOAD_RETRY_DELAY_MS = 1000;

export function createBackupService(services) {
  const { adapters, database, cache, lifecycle, settings, activity, settingsSync } = services;
  const { fileSharing, clock, logger } = adapters;
  let reloadTimer;

  async function readChanges(transaction, backup) {
    return findBackupChanges(await readBackupRecords(transaction), backup, lifecycle.getToday());
  }

  /** Never rejects. It retries, because a service with outdated state would write that state back. */
  async function reloadServices() {
    clearTimeout(reloadTimer);
    try {
      await services.loadAll();
      // loadAll cancels a health store sync that was in progress.
      activity.refreshActivity();
    } catch (error) {
      logger.logError('Reloading the services failed', error);
      reloadTimer = setTimeout(reloadServices, RELOAD_RETRY_DELAY_MS);
    }
  }

  /** Never rejects. The files are unencrypted copies of earlier exports and of picked files. */
  function discardTemporaryFiles() {
    return services.runLogged('Deleting temporary files', fileSharing.deleteTemporaryFiles);
  }

  async function readBackupFile(file) {
    checkBackupSize(file.sizeBytes);
    return parseBackup(await pTimeout(file.readText(), FILE_TIMEOUT));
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
      await discardTemporaryFiles();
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
      const backup = await readBackupFile(file).finally(discardTemporaryFiles);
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

    /**
     * Returns the app to onboarding. The database goes last, so a rejection means that no record was
     * deleted. Resolves with { isCloudClearPending }.
     */
    async deleteAllData() {
      // The pedometer, the health sync, the reminders and the widgets all stop on this change.
      settings.resetOnboardingState();
      try {
        await pTimeout(activity.refreshActivity(), IDLE_TIMEOUT);
        await activity.flushLiveSteps();
        await fileSharing.deleteTemporaryFiles();
        await cache.deleteValues();
        // Onboarding is already on screen, and its next write must not contain the old settings.
        await settings.replaceSettings(
          () => DEFAULT_SETTINGS,
          async (transaction) => {
            await deleteAllRows(transaction);
            await settingsSync.queueCloudClear(transaction);
          },
        );
      } finally {
        await reloadServices();
      }
      return { isCloudClearPending: settingsSync.store.getState().isRetryPending };
    },

    start: () => [() => clearTimeout(reloadTimer)],
  };
}
