// Queries of the workout tables, and the active session.
import { useQuery } from '@tanstack/react-query';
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

export function useWorkoutLogsQuery() {
  return useDatabaseQuery({
    queryKey: ['workouts', 'logs'],
    queryFn: useServices().workouts.listWorkoutLogs,
    tableNames: ['workout_logs'],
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
