// Lookup of a bundled workout, for logs and sessions that were stored in another language.
import { findPlanDay, getPlanWorkout } from './plans';
import { findSingleSession } from './singleSessions';

/** Returns undefined for the id of a custom workout. */
export function findBundledWorkout(workoutId, language) {
  const match = findPlanDay(workoutId);
  return match
    ? getPlanWorkout(match.plan, match.planDay, language)
    : findSingleSession(workoutId, language);
}
