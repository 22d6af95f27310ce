import { screen } from '@testing-library/react-native';
import { pressGuardedButton } from '../../../../test/pressGuardedButton';
import {
  advanceClock,
  performAction,
  pressControl,
  pressTestId,
  relaunchApp,
  renderApp,
} from '../../../../test/renderApp';
import {
  createEnrollmentRows,
  createRepStep,
  createTimedStep,
} from '../../../../test/workoutFixtures';
import { renderSessionPlayer, renderWorkoutsTab } from '../../../../test/workoutSteps';

test('starts from a locked Today', async () => {
  await renderApp({ permissions: { health: 'denied' } });

  await pressControl(/^Workouts are always available/);
  await pressTestId('workout-start');

  expect(screen.getByText('Get ready')).toBeVisible();
});

test.each([
  ['latn', '\u206601:30\u2069'],
  ['arab', '\u2066٠١:٣٠\u2069'],
])(
  'isolates 90 s as left-to-right in Arabic with %s digits',
  async (numberingSystem, expectedText) => {
    await renderSessionPlayer(
      { steps: [createTimedStep('plank', 90)] },
      { settings: { language: 'ar', numberingSystem } },
    );

    await pressTestId('session-skip');

    expect(screen.getByTestId('session-timer')).toHaveTextContent(expectedText);
  },
);

test('quitting saves the repetition step that was marked done', async () => {
  await renderSessionPlayer({ steps: [createRepStep('squat'), createRepStep('push-up')] });
  await pressTestId('session-skip');
  await pressGuardedButton('Done');

  await pressControl('Quit workout');
  await pressGuardedButton('Save and finish');

  expect(screen.getByTestId('session-summary')).toHaveTextContent(/Every move counts.*1 of 2/);
});

test('a double tap on Done completes one of two steps that have no rest between them', async () => {
  await renderSessionPlayer({ steps: [createRepStep('squat', 10, 0), createRepStep('push-up')] });
  await pressTestId('session-skip');

  await pressGuardedButton('Done');
  await pressControl('Done');

  expect(screen.getByText('Exercise 2 of 2')).toBeVisible();
});

test('a double tap on skip ends only the countdown', async () => {
  await renderSessionPlayer();

  await pressTestId('session-skip');
  await pressTestId('session-skip');

  expect(screen.getByTestId('session-exercise')).toHaveTextContent(/Exercise 1 of 2/);
});

test('quitting a plan day early says how many steps it needs', async () => {
  await renderWorkoutsTab({ tableRows: createEnrollmentRows('beginner-male') });
  await pressTestId('plan-hero-start');
  await advanceClock(40000);

  await pressTestId('header-back');

  expect(screen.getByText('1 of 17 done. A plan day needs 9 to count.')).toBeVisible();
});

test('quitting without saving returns to the tab with no session to resume', async () => {
  await renderSessionPlayer();

  await pressControl('Quit workout');
  await pressGuardedButton('Quit without saving');

  expect(screen.getByTestId('custom-workout')).toBeVisible();
  expect(screen.queryByTestId('resume-session')).toBeNull();
});

test('the countdown stops only while the instructions are open', async () => {
  await renderSessionPlayer();
  await pressTestId('session-skip');

  await pressTestId('session-heading');
  await advanceClock(20000);
  await pressTestId('sheet-close');
  await advanceClock(5000);

  expect(screen.getByTestId('session-timer')).toHaveTextContent(/00:25/);
});

test('turning the tones off silences the next cues', async () => {
  const { controls } = await renderSessionPlayer();

  await pressTestId('session-sound');
  await pressControl(/^Tones/, 'switch');
  await pressTestId('sheet-close');
  await advanceClock(10000);

  expect(controls.getState().cues.slice(-2)).toEqual(['haptic:tick', 'haptic:transition']);
});

test('Today resumes a session where the last launch left it', async () => {
  const app = await renderSessionPlayer();
  await advanceClock(60000);

  await relaunchApp(app);
  await pressTestId('resume-session');
  await pressTestId('session-resume');
  await advanceClock(4000);

  expect(screen.getByTestId('session-exercise')).toHaveTextContent(/Exercise 2 of 2.*00:21/);
});

test('a goal met during a session shows no celebration', async () => {
  const { controls } = await renderSessionPlayer();

  await performAction(() => controls.emitSteps(8000));

  expect(screen.queryByTestId('celebration-dismiss')).toBeNull();
});

test('a failed save shows the summary after a retry', async () => {
  const { connection } = await renderSessionPlayer();
  const runSpy = jest
    .spyOn(connection, 'runAsync')
    .mockRejectedValue(new Error('database or disk is full'));
  await advanceClock(85000);
  runSpy.mockRestore();

  await pressControl('Try again');

  expect(screen.getByText('Workout complete!')).toBeVisible();
});
