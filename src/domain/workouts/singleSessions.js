// The bundled workouts that belong to no plan.
import cardio from '../../data/sessions/cardio.json';
import quick from '../../data/sessions/quick.json';
import strength from '../../data/sessions/strength.json';
import stretching from '../../data/sessions/stretching.json';
import { expandWorkout } from './expandWorkout';

const DEFINITIONS_BY_CATEGORY = { quick, strength, cardio, stretching };
const MORNING_START_HOUR = 4;
const MORNING_END_HOUR = 11;
const NIGHT_START_HOUR = 21;

export const SESSION_CATEGORIES = Object.keys(DEFINITIONS_BY_CATEGORY);

export function listSingleSessions(category, language) {
  return DEFINITIONS_BY_CATEGORY[category].map((definition) => expandWorkout(definition, language));
}

/** Returns undefined for an unknown `workoutId`. */
export function findSingleSession(workoutId, language) {
  const definitions = Object.values(DEFINITIONS_BY_CATEGORY).flat();
  const definition = definitions.find(({ id }) => id === workoutId);
  return definition && expandWorkout(definition, language);
}

/** Returns the id of a short, easy session that suits the local `hour`. */
export function suggestSessionId(hour) {
  if (hour < MORNING_START_HOUR || hour >= NIGHT_START_HOUR) return 'bedtime-stretch';
  return hour < MORNING_END_HOUR ? 'morning-energy' : 'quick-start';
}
