// Queries of the workout tables, and the active session.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useCustomWorkoutsQuery() {
  return useDatabaseQuery({
    queryKey: ['workouts', 'custom'],
    queryFn: useServices().workouts.listCustomWorkouts,
    tableNames: ['custom_workouts'],
  });
}

export function useEnrollmentsQuery() {
  return useDatabaseQuery({
    queryKey: ['workouts', 'enrollments'],
    queryFn: useServices().workouts.listEnrollments,
    tableNames: ['plan_enrollments', 'workout_logs'],
  });
}

/** The newest `limit` logs, the monthly totals of every log, and the custom workouts they can name. */
export function useWorkoutLogsQuery(limit) {
  const { workouts } = useServices();
  return useDatabaseQuery({
    queryKey: ['workouts', 'logs', limit],
    queryFn: async () => ({
      logs: await workouts.listWorkoutLogs(limit),
      monthlyTotals: await workouts.listMonthlyTotals(),
      customWorkouts: await workouts.listCustomWorkouts(),
    }),
    tableNames: ['workout_logs', 'custom_workouts'],
    placeholderData: keepPreviousData,
  });
}

/** Returns undefined until the weight is known. */
export function useLatestWeightKg() {
  const { health } = useServices();
  const queryFn = () => health.readLatestWeightKg();
  return useQuery({ queryKey: ['workouts', 'weightKg'], queryFn, gcTime: 0 }).data;
}

/** `selectValue` receives { session, playback, summary, hasSaveFailed }. playback changes each second. */
export function useSessionState(selectValue) {
  return useStore(useServices().session.store, selectValue);
}
