// The WorkoutLog of a finished session.
import { toLocalDate } from '../dates';

/**
 * startedAt precedes endedAt by the active time alone, so that the health store, which derives the
 * duration from the two, does not count pauses.
 */
export function createWorkoutLog(session, weightKg) {
  // Health Connect rejects an empty interval.
  const activeSec = Math.max(1, Math.round(session.activeMs / 1000));
  const endTime = new Date(session.phaseStartMs);
  const startTime = new Date(endTime - activeSec * 1000);
  return {
    id: session.id,
    workoutId: session.workout.id,
    workoutName: session.workout.name,
    date: toLocalDate(startTime),
    startedAt: startTime.toISOString(),
    endedAt: endTime.toISOString(),
    activeSec,
    completedSteps: session.completedIndexes.length,
    kcal: session.kcalPerKg * weightKg,
  };
}
