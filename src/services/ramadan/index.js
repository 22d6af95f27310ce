// Ramadan mode: its periods in the settings, and whether this year's offer was dismissed.
import { createStore } from 'zustand/vanilla';
import { getUpcomingRamadan } from '../../domain/ramadan/ramadanCalendar';
import {
  alignOpenPeriod,
  closeOpenPeriod,
  setOpenPeriod,
} from '../../domain/ramadan/ramadanPeriods';
import { applySettingsChanges } from '../../domain/settings';
import { readDocument, writeDocument } from '../../storage/documentRepository';

const DISMISSED_YEAR_DOCUMENT = 'dismissedRamadanYear';

export function createRamadanService({ adapters, database, lifecycle, runLogged, settings }) {
  const store = createStore(() => ({ dismissedHijriYear: null }));

  // getNextPeriods runs inside the settings write queue, so it receives the latest settings.
  function updatePeriods(getNextPeriods) {
    const today = lifecycle.getToday();
    return settings.replaceSettings((currentSettings) =>
      applySettingsChanges(
        currentSettings,
        { ramadanPeriods: getNextPeriods(currentSettings, today) },
        adapters.clock.getTime(),
      ),
    );
  }

  function alignPeriods() {
    const currentSettings = settings.getSettings();
    const alignedPeriods = alignOpenPeriod(currentSettings, lifecycle.getToday());
    if (alignedPeriods === currentSettings.ramadanPeriods) return;
    runLogged('Aligning ramadanPeriods', () => updatePeriods(alignOpenPeriod));
  }

  async function dismissOffer() {
    const { hijriOffsetDays } = settings.getSettings();
    const { hijriYear } = getUpcomingRamadan(lifecycle.getToday(), hijriOffsetDays);
    await writeDocument(database, DISMISSED_YEAR_DOCUMENT, hijriYear);
    store.setState({ dismissedHijriYear: hijriYear });
  }

  return {
    store,
    dismissOffer,

    /** Turns the mode on, or changes it, from today. `options` is { stepGoal, startHour, endHour }. */
    enableMode: (options) =>
      updatePeriods(({ ramadanPeriods, hijriOffsetDays }, today) => {
        const ramadan = getUpcomingRamadan(today, hijriOffsetDays);
        return setOpenPeriod(ramadanPeriods, { ramadan, options, today });
      }),

    /** Turns the mode off from today. It is not offered again for this Ramadan. */
    async disableMode() {
      await dismissOffer();
      await updatePeriods(({ ramadanPeriods }, today) => closeOpenPeriod(ramadanPeriods, today));
    },

    async load() {
      store.setState({ dismissedHijriYear: await readDocument(database, DISMISSED_YEAR_DOCUMENT) });
    },

    start() {
      // The process can end between a change of hijriOffsetDays and the alignment.
      alignPeriods();
      return [settings.store.subscribe(alignPeriods)];
    },
  };
}
