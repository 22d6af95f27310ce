// Subscriptions to the activity stores. Hooks marked "live" render on each pedometer event, so
// call them in the smallest component that shows the value.
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { isDateInRange, listDates } from '../domain/dates';
import { selectActivityState } from '../services/activity/healthAccess';

export function useActivityStatus(selectValue) {
  return useStore(useServices().activity.statusStore, selectValue);
}

/** Returns 'loading', 'locked', 'error' or 'ready'. */
export function useActivityState() {
  return useActivityStatus(selectActivityState);
}

export function useActivityHistory(selectValue) {
  return useStore(useServices().activity.historyStore, selectValue);
}

export function useMotionPermissionState() {
  return useStore(useServices().activity.sensorStore, (state) => state.permissionState);
}

/** Live when the selected value is. `selectValue` receives the Progress, which includes today. */
export function useProgress(selectValue) {
  return useStore(useServices().activity.todayStore, (state) => selectValue(state.progress));
}

/** Returns a DaySummary for every date of a range. Live when the range contains today. */
export function useDaySummaries({ startDate, endDate }) {
  const getPastDaySummary = useActivityHistory((history) => history.getPastDaySummary);
  const liveSummary = useStore(useServices().activity.todayStore, ({ summary }) =>
    isDateInRange(summary.date, { startDate, endDate }) ? summary : null,
  );
  const days = useMemo(
    () => listDates({ startDate, endDate }).map(getPastDaySummary),
    [startDate, endDate, getPastDaySummary],
  );
  return useMemo(
    () => days.map((day) => (day.date === liveSummary?.date ? liveSummary : day)),
    [days, liveSummary],
  );
}

/** Live when `date` is today. */
export function useDaySummary(date) {
  return useDaySummaries({ startDate: date, endDate: date })[0];
}
