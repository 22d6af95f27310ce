// The current or next Ramadan and the state of Ramadan mode.
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { getUpcomingRamadan } from '../domain/ramadan/ramadanCalendar';
import { findOpenPeriod } from '../domain/ramadan/ramadanPeriods';
import { useToday } from './useClock';
import { useSettings } from './useSettings';

/** Returns { ramadan, openPeriod, isOfferDismissed }. openPeriod is undefined while the mode is off. */
export function useRamadan() {
  const { hijriOffsetDays, ramadanPeriods } = useSettings();
  const today = useToday();
  const dismissedYear = useStore(useServices().ramadan.store, (state) => state.dismissedHijriYear);
  const ramadan = useMemo(
    () => getUpcomingRamadan(today, hijriOffsetDays),
    [today, hijriOffsetDays],
  );
  return {
    ramadan,
    openPeriod: findOpenPeriod(ramadanPeriods, today),
    isOfferDismissed: dismissedYear === ramadan.hijriYear,
  };
}
