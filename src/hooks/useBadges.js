// Subscriptions to the badge stores.
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

/** Returns the awards, newest first, or null until they have been read. */
export function useBadgeAwards() {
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
