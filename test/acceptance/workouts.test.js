import { screen } from '@testing-library/react-native';
import { pressGuardedButton } from '../pressGuardedButton';
import { advanceClock, enterText, pressControl, pressTestId } from '../renderApp';
import { pickExercises, renderSessionPlayer, renderWorkoutsTab } from '../workoutSteps';

test('acceptance check 4: a custom workout is created, edited and deleted', async () => {
  await renderWorkoutsTab();

  await pressControl('New workout');
  await enterText('Workout name', 'Morning');
  await pickExercises(['march-in-place', 'arm-circles', 'side-bends']);
  await pressGuardedButton('Save');
  await pressControl(/Morning.*3 exercises/);
  await pressControl('Edit');
  await enterText('Workout name', 'Evening');
  await pressGuardedButton('Save');
  await pressControl(/Evening.*3 exercises/);
  await pressControl('Delete');
  await pressGuardedButton('Delete workout');

  expect(screen.getByTestId('custom-workouts-empty')).toBeVisible();
});

test('acceptance check 5: a rest follows the first exercise, and skipping it starts the next', async () => {
  await renderSessionPlayer();

  await advanceClock(40000);
  expect(screen.getByTestId('session-rest')).toHaveTextContent(/Rest.*00:15/);

  await pressTestId('rest-skip');
  expect(screen.getByTestId('session-exercise')).toHaveTextContent(/Plank.*00:30/);
});

test('acceptance check 6: a completed session has a log and a health store sample', async () => {
  const { controls, services } = await renderSessionPlayer();

  await advanceClock(85000);

  expect(screen.getByText('Workout complete!')).toBeVisible();
  expect(await services.workouts.listWorkoutLogs()).toMatchObject([{ completedSteps: 2 }]);
  expect(controls.getState().workoutSamples).toMatchObject([{ activityType: 'strength' }]);
});
