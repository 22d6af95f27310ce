// The current date and minute, following the clock adapter.
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

export function useToday() {
  return useStore(useServices().lifecycle.store, (state) => state.today);
}

/** Returns the start of the current minute as a Date. */
export function useCurrentMinute() {
  const minuteStartMs = useStore(useServices().lifecycle.store, (state) => state.minuteStartMs);
  return useMemo(() => new Date(minuteStartMs), [minuteStartMs]);
}
