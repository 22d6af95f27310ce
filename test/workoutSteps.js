// User actions that several workout tests repeat.
import { DOUBLE_TAP_MS } from '../src/domain/doubleTap';
import { advanceClock, pressTestId, renderApp } from './renderApp';
import { createCustomWorkoutRows } from './workoutFixtures';

export async function renderWorkoutsTab(scenario) {
  const app = await renderApp(scenario);
  await pressTestId('tab-workouts');
  return app;
}

/** Starts TIMED_WORKOUT with `workoutOverrides`, and leaves it at the get-ready countdown. */
export async function renderSessionPlayer(workoutOverrides, scenario) {
  const app = await renderWorkoutsTab({
    tableRows: createCustomWorkoutRows(workoutOverrides),
    ...scenario,
  });
  await pressTestId('workouts-custom');
  await pressTestId('custom-workout');
  await pressTestId('workout-start');
  return app;
}

/** Adds exercises from the first rows of the picker to the open builder. */
export async function pickExercises(exerciseKeys) {
  await pressTestId('builder-add');
  await advanceClock(DOUBLE_TAP_MS);
  for (const exerciseKey of exerciseKeys) await pressTestId(`exercise-${exerciseKey}`);
  await pressTestId('picker-add');
}
