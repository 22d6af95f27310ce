// The Settings document and the onboarding flag. A change is stored before it is published.
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { applySettingsChanges, DEFAULT_SETTINGS } from '../domain/settings';
import { getLocale } from '../i18n';
import { readDocument, writeDocument } from '../storage/documentRepository';

export const SETTINGS_DOCUMENT = 'settings';
// Not part of Settings: a new phone that has the cloud settings must still ask for permissions.
export const ONBOARDING_DOCUMENT = 'isOnboardingComplete';

export function createSettingsService({ adapters, database, lifecycle }) {
  const store = createStore(() => ({ settings: DEFAULT_SETTINGS, isOnboardingComplete: false }));
  const enqueue = pLimit(1);
  const is24HourClock = adapters.deviceLocale.uses24HourClock();

  function getSettings() {
    return store.getState().settings;
  }

  /**
   * Stores `getNextSettings(currentSettings)` as it is, without a new updatedAt. The optional
   * `writeRelatedRows(transaction)` commits or fails together with it.
   */
  function replaceSettings(getNextSettings, writeRelatedRows) {
    return enqueue(async () => {
      const settings = getNextSettings(getSettings());
      await database.runTransaction(async (transaction) => {
        await writeRelatedRows?.(transaction);
        await writeDocument(transaction, SETTINGS_DOCUMENT, settings);
      });
      store.setState({ settings });
    });
  }

  /**
   * Applies the user's `changes`: an object, or a function of the current settings that returns
   * one. Rejects and changes nothing when the write fails.
   */
  function updateSettings(changes) {
    const getChanges = typeof changes === 'function' ? changes : () => changes;
    return replaceSettings((settings) =>
      applySettingsChanges(settings, getChanges(settings), adapters.clock.getTime()),
    );
  }

  async function loadSettings() {
    store.setState({
      settings: { ...DEFAULT_SETTINGS, ...(await readDocument(database, SETTINGS_DOCUMENT)) },
      isOnboardingComplete: (await readDocument(database, ONBOARDING_DOCUMENT)) === true,
    });
  }

  return {
    store,
    getSettings,
    replaceSettings,
    updateSettings,

    /** Returns the translator and formatters for the current settings. */
    getLocale: () => getLocale(getSettings(), is24HourClock),

    async finishOnboarding() {
      // Repeating stepGoal records it in goalHistory.
      await updateSettings(({ installDate, stepGoal }) => ({
        installDate: installDate ?? lifecycle.getToday(),
        stepGoal,
      }));
      await writeDocument(database, ONBOARDING_DOCUMENT, true);
      store.setState({ isOnboardingComplete: true });
    },

    /** Makes every service idle, as before onboarding, until the next load(). Stores nothing. */
    resetOnboardingState: () => store.setState({ isOnboardingComplete: false }),

    // The queue keeps a read from replacing the result of a write that is in progress.
    load: () => enqueue(loadSettings),
  };
}
