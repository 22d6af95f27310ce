// Ramadan mode: its periods in the settings, and whether this year's offer was dismissed.
import { createStore } from 'zustand/vanilla';
import { getUpcomingRamadan, isRamadanSeason } from '../../domain/ramadan/ramadanCalendar';
import {
  alignOpenPeriod,
  closeOpenPeriod,
  setOpenPeriod,
} from '../../domain/ramadan/ramadanPeriods';
import { readDocument, writeDocument } from '../../storage/documentRepository';

const DISMISSED_YEAR_DOCUMENT = 'dismissedRamadanYear';

export function createRamadanService({ database, lifecycle, runLogged, settings }) {
  const store = createStore(() => ({ dismissedHijriYear: null }));

  // getNextPeriods runs inside the settings write queue, so it receives the latest settings.
  function updatePeriods(getNextPeriods) {
    const today = lifecycle.getToday();
    return settings.updateSettings((currentSettings) => ({
      ramadanPeriods: getNextPeriods(currentSettings, today),
    }));
  }

  function alignPeriods() {
    const currentSettings = settings.getSettings();
    const alignedPeriods = alignOpenPeriod(currentSettings, lifecycle.getToday());
    if (alignedPeriods === currentSettings.ramadanPeriods) return;
    runLogged('Aligning ramadanPeriods', () => updatePeriods(alignOpenPeriod));
  }

  /** Does nothing outside the season, so that the next offer still appears. */
  async function dismissOffer() {
    const today = lifecycle.getToday();
    const ramadan = getUpcomingRamadan(today, settings.getSettings().hijriOffsetDays);
    if (!isRamadanSeason(ramadan, today)) return;
    await writeDocument(database, DISMISSED_YEAR_DOCUMENT, ramadan.hijriYear);
    store.setState({ dismissedHijriYear: ramadan.hijriYear });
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

    /** Turns the mode off from today and dismisses the offer. */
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
