// Subscriptions to the activity stores. Hooks marked "live" render on each pedometer event, so
// call them in the smallest component that shows the value.
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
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

/** Live when `date` is today. */
export function useDaySummary(date) {
  const getPastDaySummary = useActivityHistory((history) => history.getPastDaySummary);
  const liveSummary = useStore(useServices().activity.todayStore, ({ summary }) =>
    summary.date === date ? summary : null,
  );
  const pastSummary = useMemo(() => getPastDaySummary(date), [date, getPastDaySummary]);
  return liveSummary ?? pastSummary;
}
