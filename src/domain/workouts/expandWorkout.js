// Expands a bundled definition (warm-up, rounds of a circuit, cool-down) to a Workout.
import routines from '../../data/routines.json';
import { getLocalizedField } from './localizedField';
import { createStep } from './steps';

// Enough to change position. Cool-downs move between the floor and standing.
const ROUTINE_REST_SEC = { warmUp: 5, coolDown: 10 };

function createRoutineSection(kind, routineKey) {
  const exerciseKeys = routineKey ? routines[kind][routineKey] : [];
  const steps = exerciseKeys.map((key) => createStep(key, { restSec: ROUTINE_REST_SEC[kind] }));
  return { kind, roundCount: 1, steps };
}

/** Besides `steps`, the result has `sections`, which list each round's steps once for previews. */
export function expandWorkout(definition, language) {
  const { id, warmUp, circuit, coolDown, roundCount, amountScale, restSec } = definition;
  const circuitSteps = circuit.map((key) => createStep(key, { restSec, amountScale }));
  const sections = [
    createRoutineSection('warmUp', warmUp),
    { kind: 'circuit', roundCount, steps: circuitSteps },
    createRoutineSection('coolDown', coolDown),
  ].filter((section) => section.steps.length > 0);

  return {
    id,
    name: getLocalizedField(definition, 'name', language),
    isCustom: false,
    difficulty: definition.difficulty,
    coverExerciseKey: definition.coverExerciseKey ?? circuit[0],
    sections,
    steps: sections.flatMap((section) => Array(section.roundCount).fill(section.steps).flat()),
  };
}
