// Subscriptions to the badge stores, and the history that badges leave out.
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { addDaysToDate, getWeekRange } from '../domain/dates';
import { useDaySummary } from './useActivity';
import { useToday } from './useClock';
import { useSettings } from './useSettings';

/** Returns the awards, newest first, or null until they have been read. */
function useBadgeAwards() {
  return useStore(useServices().badges.store, (state) => state.records);
}

/** Returns the awards in the shape that QueryContent takes. */
export function useBadgeAwardsQuery() {
  const { badges } = useServices();
  const isError = useStore(badges.store, (state) => state.hasError);
  return { data: useBadgeAwards() ?? undefined, isError, refetch: badges.updateAwards };
}

/** Live when the selected value is. `selectValue` receives the step and event totals. */
export function useBadgeTotals(selectValue) {
  const { badges } = useServices();
  const eventTotals = useStore(badges.store, (state) => state.eventTotals);
  return useStore(badges.stepStore, ({ totals }) => selectValue({ ...totals, ...eventTotals }));
}

/** True in the week of installDate when the day before it met the goal and is not counted. */
export function useHasUncountedStreak() {
  const today = useToday();
  const { installDate, isEarlierHistoryCounted } = useSettings();
  const { goalMet } = useDaySummary(addDaysToDate(installDate, -1));
  return goalMet && !isEarlierHistoryCounted && installDate >= getWeekRange(today).startDate;
}
