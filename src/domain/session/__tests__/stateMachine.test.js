import fc from 'fast-check';
import { createRepStep, createTimedStep, TIMED_WORKOUT } from '../../../../test/workoutFixtures';
import { getPlayback } from '../playback';
import {
  advanceSession,
  completeRepStep,
  createSession,
  endSession,
  extendRest,
  isSessionOfWorkout,
  pauseSession,
  resumeSession,
  returnToPreviousStep,
  skipPhase,
} from '../stateMachine';

/** Returns a session whose first exercise starts at time 0. */
function createRunningSession(steps = TIMED_WORKOUT.steps) {
  return skipPhase(createSession({ id: 'session-1', workout: { ...TIMED_WORKOUT, steps } }, 0), 0);
}

function getPlaybackAt(session, nowMs) {
  return getPlayback(advanceSession(session, nowMs), nowMs);
}

test('starts with a get-ready countdown of 10 s', () => {
  const session = createSession({ id: 'session-1', workout: TIMED_WORKOUT }, 0);
  expect(getPlaybackAt(session, 0)).toMatchObject({ phase: 'ready', remainingSec: 10 });
});

test.each([
  ['a new name', { name: 'Night' }, true],
  ['edited steps', { steps: [createTimedStep('squat')] }, false],
  ['another id', { id: 'custom-2' }, false],
])('isSessionOfWorkout compares a workout with %s', (_, changes, expected) => {
  expect(isSessionOfWorkout(createRunningSession(), { ...TIMED_WORKOUT, ...changes })).toBe(
    expected,
  );
});

test.each([
  [29999, { phase: 'exercise', stepIndex: 0, remainingSec: 1 }],
  [30000, { phase: 'rest', stepIndex: 1, remainingSec: 15 }],
  [35000, { phase: 'rest', stepIndex: 1, remainingSec: 10 }],
  [45000, { phase: 'exercise', stepIndex: 1, remainingSec: 30 }],
  [75000, { phase: 'finished' }],
])('at %i ms is %j', (nowMs, expectedPlayback) => {
  expect(getPlaybackAt(createRunningSession(), nowMs)).toMatchObject(expectedPlayback);
});

test('reaches the same state whichever ticks are delivered', () => {
  const tickTimesArbitrary = fc.array(fc.nat(90000), { minLength: 1 });
  const property = fc.property(tickTimesArbitrary, (tickTimes) => {
    const sortedTimes = [...tickTimes].sort((first, second) => first - second);
    const tickedSession = sortedTimes.reduce(advanceSession, createRunningSession());
    expect(tickedSession).toEqual(advanceSession(createRunningSession(), sortedTimes.at(-1)));
  });
  fc.assert(property, { seed: 4 });
});

test('enters the next exercise directly when restSec is 0', () => {
  const session = createRunningSession([createTimedStep('squat', 30, 0), createTimedStep('plank')]);
  expect(getPlaybackAt(session, 30000)).toMatchObject({ phase: 'exercise', stepIndex: 1 });
});

test('resuming continues from the paused second', () => {
  const session = resumeSession(pauseSession(createRunningSession(), 10000), 3610000);
  expect(getPlaybackAt(session, 3615000).remainingSec).toBe(15);
});

test('a clock set back by an hour does not lengthen the step', () => {
  expect(getPlaybackAt(createRunningSession(), -3600000).remainingSec).toBe(30);
});

test('extendRest adds 15 s', () => {
  const session = extendRest(advanceSession(createRunningSession(), 35000));
  expect(getPlaybackAt(session, 35000).remainingSec).toBe(25);
});

test('extendRest leaves an exercise unchanged', () => {
  expect(getPlaybackAt(extendRest(createRunningSession()), 0).remainingSec).toBe(30);
});

test('a skipped exercise is not completed', () => {
  expect(skipPhase(createRunningSession(), 5000)).toMatchObject({
    phase: 'rest',
    completedIndexes: [],
  });
});

test('previous during a rest counts down to the exercise before it', () => {
  const session = returnToPreviousStep(advanceSession(createRunningSession(), 35000), 35000);
  expect(session).toMatchObject({ phase: 'ready', stepIndex: 0 });
});

test('a repeated step is completed once', () => {
  const session = returnToPreviousStep(advanceSession(createRunningSession(), 35000), 35000);
  expect(advanceSession(session, 200000).completedIndexes).toEqual([0, 1]);
});

test('ending a paused session counts the time up to the pause', () => {
  expect(endSession(pauseSession(createRunningSession(), 10000), 3610000).activeMs).toBe(10000);
});

test.each([
  [19999, 'first'],
  [20000, 'change'],
  [23000, 'second'],
])('a one-sided step of 40 s at %i ms has side %s', (nowMs, expectedSide) => {
  const session = createRunningSession([createTimedStep('side-plank', 40)]);
  expect(getPlaybackAt(session, nowMs).side).toBe(expectedSide);
});

describe('a repetition step', () => {
  const steps = [createRepStep('squat', 10, 0), createRepStep('push-up')];

  test('waits for Done', () => {
    expect(getPlaybackAt(createRunningSession(steps), 3600000)).toMatchObject({
      stepIndex: 0,
      remainingSec: null,
    });
  });

  test('counts at most 10 minutes', () => {
    expect(completeRepStep(createRunningSession(steps), 3600000).activeMs).toBe(600000);
  });
});
