import { fireEvent, screen } from '@testing-library/react-native';
import { generateWorkoutRows } from '../../../../dev/scenarios/generateWorkoutRows';
import { START_TIME } from '../../../../test/createTestDevice';
import { pressGuardedButton } from '../../../../test/pressGuardedButton';
import {
  advanceClock,
  dismissCelebrations,
  enterText,
  performAction,
  pressControl,
  pressTestId,
  renderApp,
} from '../../../../test/renderApp';
import { createCustomWorkoutRows, createEnrollmentRows } from '../../../../test/workoutFixtures';
import { pickExercises, renderWorkoutsTab } from '../../../../test/workoutSteps';

async function renderWorkoutEditor() {
  const app = await renderWorkoutsTab({ tableRows: createCustomWorkoutRows() });
  for (const testID of ['workouts-custom', 'custom-workout', 'workout-edit'])
    await pressTestId(testID);
  return app;
}

async function saveAndReadSteps({ services }) {
  await pressGuardedButton('Save');
  const [workout] = await services.workouts.listCustomWorkouts();
  return workout.steps;
}

describe('plans', () => {
  test('Show all adds the plans of the other sex', async () => {
    await renderWorkoutsTab({ settings: { sex: 'female' } });
    expect(screen.queryByText('Peak fitness')).toBeNull();

    await pressControl('Show all');

    expect(screen.getByText('Peak fitness')).toBeVisible();
  });

  test('starting another plan replaces the active one after a confirmation', async () => {
    await renderWorkoutsTab({ tableRows: createEnrollmentRows('beginner-male') });

    await pressTestId('plan-ramadan-male');
    await pressControl('Start plan');
    await pressGuardedButton('Switch to this plan');

    expect(screen.getByText('0 of 12 workouts done')).toBeVisible();
  });

  test('an abandoned plan can be started again', async () => {
    await renderWorkoutsTab({ tableRows: createEnrollmentRows('beginner-male', ['1-1']) });

    await pressTestId('plan-hero');
    await pressTestId('plan-abandon');
    await pressGuardedButton('Leave plan');

    expect(screen.getByText('Start plan')).toBeVisible();
  });
});

test('My Workouts recovers from a failed read', async () => {
  const { connection } = await renderWorkoutsTab({ tableRows: createCustomWorkoutRows() });
  jest.spyOn(connection, 'getAllAsync').mockRejectedValueOnce(new Error('disk I/O error'));

  await pressTestId('workouts-custom');
  await pressControl('Try again');

  expect(screen.getByTestId('custom-workout')).toHaveTextContent(/Evening/);
});

test('a search result in the library opens instructions addressed to a woman', async () => {
  await renderWorkoutsTab({ settings: { language: 'ar', sex: 'female' } });

  await pressTestId('open-library');
  await enterText('بحث', 'وضعيه');
  await pressControl(/^وضعية الطفل/);

  expect(screen.getByText('أريحي جبهتك على الأرض.')).toBeVisible();
});

describe('builder', () => {
  test('explains an empty name and an empty list', async () => {
    await renderWorkoutsTab();

    await pressTestId('open-builder');
    await pressGuardedButton('Save');

    expect(screen.getByText('Give your workout a name.')).toBeVisible();
    expect(screen.getByText('Add at least one exercise.')).toBeVisible();
  });

  test('expands a collapsed step to explain its amount, which stays as typed', async () => {
    await renderWorkoutEditor();

    await pressControl(/^Squat/);
    await enterText('Time (seconds)', '301');
    await pressControl(/^Squat/);
    await pressGuardedButton('Save');

    expect(screen.getByText('Enter a whole number from 10 to 300.')).toBeVisible();
    expect(screen.getByTestId('step-amount')).toHaveDisplayValue('301');
  });

  test('stores repetitions typed in Arabic-Indic digits', async () => {
    const app = await renderWorkoutEditor();

    await pressControl(/^Plank/);
    await pressControl('Reps', 'tab');
    await enterText('Number of reps', '١٢');

    expect((await saveAndReadSteps(app))[1]).toEqual({
      exerciseKey: 'plank',
      mode: 'reps',
      amount: 12,
      restSec: 15,
    });
  });

  test('moves an added step with the accessibility action', async () => {
    const app = await renderWorkoutEditor();
    await pickExercises(['arm-circles']);

    const handle = screen.getByLabelText('Reorder Arm circles, position 3');
    await performAction(() =>
      fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } }),
    );

    const steps = await saveAndReadSteps(app);
    expect(steps.map((step) => step.exerciseKey)).toEqual(['squat', 'arm-circles', 'plank']);
  });

  test('inserts a duplicate after its step', async () => {
    const app = await renderWorkoutEditor();

    await pressControl(/^Squat/);
    await pressControl('Duplicate exercise');

    const steps = await saveAndReadSteps(app);
    expect(steps.map((step) => step.exerciseKey)).toEqual(['squat', 'squat', 'plank']);
  });

  test('disables Save just after the picker closes', async () => {
    await renderWorkoutEditor();
    await advanceClock(1000);

    await pickExercises(['arm-circles']);

    expect(screen.getByTestId('builder-save')).toBeDisabled();
  });

  test('asks before discarding the edits of a failed save', async () => {
    const { connection } = await renderWorkoutEditor();
    await enterText('Workout name', 'Night');
    jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));

    await pressGuardedButton('Save');
    await pressTestId('header-back');
    await pressControl('Keep editing');

    expect(screen.getByTestId('builder-name')).toHaveDisplayValue('Night');
  });
});

test('the log of a year mounts fewer than 8 rows at first', async () => {
  await renderApp({
    tableRows: generateWorkoutRows({ endTime: new Date(START_TIME), dayCount: 365 }),
  });
  await dismissCelebrations();

  await pressTestId('tab-workouts');
  await pressTestId('open-workout-log');

  expect(screen.getAllByTestId('workout-log-row').length).toBeLessThan(8);
});
