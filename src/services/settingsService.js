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
  const enqueueWrite = pLimit(1);
  const is24HourClock = adapters.deviceLocale.uses24HourClock();

  function getSettings() {
    return store.getState().settings;
  }

  /** Stores `getNextSettings(currentSettings)` as it is, without a new updatedAt. */
  function replaceSettings(getNextSettings) {
    return enqueueWrite(async () => {
      const settings = getNextSettings(getSettings());
      await writeDocument(database, SETTINGS_DOCUMENT, settings);
      store.setState({ settings });
    });
  }

  /** Applies the user's `changes`. Rejects and changes nothing when the write fails. */
  function updateSettings(changes) {
    return replaceSettings((settings) =>
      applySettingsChanges(settings, changes, adapters.clock.getTime()),
    );
  }

  return {
    store,
    getSettings,
    replaceSettings,
    updateSettings,

    /** Returns the translator and formatters for the current settings. */
    getLocale: () => getLocale(getSettings(), is24HourClock),

    async finishOnboarding() {
      const { installDate, stepGoal } = getSettings();
      await updateSettings({ installDate: installDate ?? lifecycle.getToday(), stepGoal });
      await writeDocument(database, ONBOARDING_DOCUMENT, true);
      store.setState({ isOnboardingComplete: true });
    },

    async load() {
      store.setState({
        settings: { ...DEFAULT_SETTINGS, ...(await readDocument(database, SETTINGS_DOCUMENT)) },
        isOnboardingComplete: (await readDocument(database, ONBOARDING_DOCUMENT)) === true,
      });
    },
  };
}
