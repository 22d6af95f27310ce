// Keeps the local and the cloud Settings equal. A push is due while their updatedAt values differ,
// so a failed push needs no record of its own to be retried after a restart.
import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';
import { isOutdatedCopy, mergeCloudSettings } from '../../domain/settingsMerge';
import { SETTINGS_SCHEMA, VALIDATION_OPTIONS } from '../../domain/settingsSchema';
import { deleteDocument, readDocument, writeDocument } from '../../storage/documentRepository';
import { createCoalescedTask } from '../createCoalescedTask';

const PENDING_CLEAR_DOCUMENT = 'isCloudClearPending';
// With `message: false` the timeout resolves, and the pull continues behind the first frame.
const FIRST_PULL_TIMEOUT = { milliseconds: 400, message: false };

/** A pull that was in progress during "Delete my data" must not restore the settings. */
async function assertNoPendingClear(transaction) {
  if (await readDocument(transaction, PENDING_CLEAR_DOCUMENT)) {
    throw new Error(`Cloud settings cannot be merged while ${PENDING_CLEAR_DOCUMENT} is true`);
  }
}

export function createSettingsSyncService({ adapters, database, lifecycle, settings }) {
  const { settingsSync, clock, logger } = adapters;
  const store = createStore(() => ({ isRetryPending: false }));

  /** Resolves with null when the cloud has no value or invalid JSON. */
  async function pullCloudValue() {
    try {
      return await settingsSync.pull();
    } catch (error) {
      if (error.name !== 'SyntaxError') throw error;
      logger.logError('Cloud settings are not JSON', error);
      return null;
    }
  }

  async function mergeCloudValue(cloudValue) {
    const { value, error } = SETTINGS_SCHEMA.validate(cloudValue, VALIDATION_OPTIONS);
    if (error) return logger.logError('Cloud settings are invalid', error);
    await settings.replaceSettings(
      (localSettings) => mergeCloudSettings(localSettings, value, clock.getTime()),
      assertNoPendingClear,
    );
  }

  async function exchangeSettings() {
    if (await readDocument(database, PENDING_CLEAR_DOCUMENT)) {
      await settingsSync.clear();
      await deleteDocument(database, PENDING_CLEAR_DOCUMENT);
    }

    const cloudValue = await pullCloudValue();
    const isCloudCurrent = () => cloudValue?.updatedAt === settings.getSettings().updatedAt;
    // These checks keep joi unevaluated at an ordinary launch and after a local change.
    if (isCloudCurrent()) return;
    if (cloudValue !== null && !isOutdatedCopy(cloudValue, settings.getSettings())) {
      await mergeCloudValue(cloudValue);
    }

    if (settings.store.getState().isOnboardingComplete && !isCloudCurrent()) {
      await settingsSync.push(settings.getSettings());
    }
  }

  /** Never rejects. A failure keeps the local settings and sets isRetryPending. */
  const syncSettings = createCoalescedTask(async () => {
    try {
      await exchangeSettings();
      store.setState({ isRetryPending: false });
    } catch (error) {
      logger.logError('Settings sync failed', error);
      store.setState({ isRetryPending: true });
    }
  });

  return {
    store,
    syncSettings,

    /** Makes the next sync delete the cloud value before it pulls. */
    queueCloudClear: (transaction) => writeDocument(transaction, PENDING_CLEAR_DOCUMENT, true),

    async load() {
      if (settings.store.getState().isOnboardingComplete) return;
      await pTimeout(syncSettings(), FIRST_PULL_TIMEOUT);
    },

    start() {
      const unsubscribeFunctions = [
        settingsSync.subscribe(syncSettings),
        settings.store.subscribe(({ isOnboardingComplete }) => {
          if (isOnboardingComplete) syncSettings();
        }),
        lifecycle.subscribeToForeground(syncSettings),
        lifecycle.subscribeToMinute(() => {
          if (store.getState().isRetryPending) syncSettings();
        }),
      ];
      syncSettings();
      return unsubscribeFunctions;
    },

    refreshInBackground: syncSettings,
  };
}
