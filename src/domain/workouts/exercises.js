// The exercise library. The instruction texts are a separate module, which launch does not load.
import cardio from '../../data/exercises/cardio.json';
import core from '../../data/exercises/core.json';
import legs from '../../data/exercises/legs.json';
import stretching from '../../data/exercises/stretching.json';
import upperBody from '../../data/exercises/upperBody.json';
import warmUp from '../../data/exercises/warmUp.json';
import { getLocalizedField } from './localizedField';

const DEFINITIONS_BY_AREA = { warmUp, legs, core, upperBody, cardio, stretching };

export const BODY_AREAS = Object.keys(DEFINITIONS_BY_AREA);

// imageAsset is the base name of the illustration files, which are generated per exercise key.
export const EXERCISE_LIBRARY = BODY_AREAS.flatMap((bodyArea) =>
  DEFINITIONS_BY_AREA[bodyArea].map((definition) => ({
    ...definition,
    bodyArea,
    imageAsset: definition.key,
  })),
);

const EXERCISE_BY_KEY = new Map(EXERCISE_LIBRARY.map((exercise) => [exercise.key, exercise]));

export function getExercise(exerciseKey) {
  return EXERCISE_BY_KEY.get(exerciseKey);
}

export function getExerciseName(exerciseKey, language) {
  return getLocalizedField(getExercise(exerciseKey), 'name', language);
}
