import { createStraightWalk } from '../../../../test/walkPoints';
import {
  addFixToWalk,
  createWalk,
  getWalkStatus,
  isWalkTooShort,
  pauseWalk,
  recoverWalk,
  resumeWalk,
} from '../activeWalk';
import {
  buildWalkLog,
  calculatePaceSec,
  calculateWalkSteps,
  getDayPeriod,
  listSplits,
} from '../walkLog';

function recordWalk(options, walk = createWalk('walk-1', 0)) {
  return createStraightWalk(options).reduce((state, fix) => addFixToWalk(state, fix).walk, walk);
}

function finishWalk(walk, nowMs) {
  return buildWalkLog(pauseWalk(walk, nowMs).walk, { weightKg: 80 });
}

test.each([
  [99, 120, true],
  [101, 120, false],
  [120, 59, true],
  [120, 60, false],
])('isWalkTooShort for %i m in %i s is %p', (distanceM, durationSec, expected) => {
  const walk = recordWalk({ distanceM, durationSec, intervalSec: 1 });
  expect(isWalkTooShort(walk, durationSec * 1000)).toBe(expected);
});

test('ends after the last fix when the clock was set back', () => {
  expect(finishWalk(recordWalk({ distanceM: 200 }), -5000).endedAt).toBe(
    '1970-01-01T00:02:30.001Z',
  );
});

test.each([
  [900000, 'recording'],
  [900001, 'paused'],
])('recovers a walk %i ms after its last fix as %s', (interruptionMs, expected) => {
  const { walk } = recoverWalk(recordWalk({ distanceM: 200 }), 150000 + interruptionMs);
  expect(getWalkStatus(walk)).toBe(expected);
});

test.each([
  [{ distanceM: 400, activeSec: 300 }, 'metric', 750],
  [{ distanceM: 400, activeSec: 300 }, 'imperial', 1207],
  [{ distanceM: 400, activeSec: 900, gapSec: 600 }, 'metric', 750],
  [{ distanceM: 49, activeSec: 300 }, 'metric', null],
])('the pace of %j in %s units is %p', (totals, units, expected) => {
  expect(calculatePaceSec(totals, units)).toBe(expected);
});

describe('listSplits', () => {
  test('lists each kilometre and the remainder, without the pause', () => {
    const pausedWalk = pauseWalk(recordWalk({ distanceM: 1200 }), 900000).walk;
    const walk = recordWalk(
      { startMs: 1500000, northM: 1200, distanceM: 1300, durationSec: 780, intervalSec: 26 },
      resumeWalk(pausedWalk, 1500000).walk,
    );
    expect(listSplits(finishWalk(walk, 2280000), 'metric')).toEqual([
      { endDistanceM: 1000, paceSec: 750, isPartial: false },
      { endDistanceM: 2000, paceSec: 630, isPartial: false },
      { endDistanceM: expect.closeTo(2500, 0), paceSec: 600, isPartial: true },
    ]);
  });

  test('lists miles, and omits a remainder under 50 m', () => {
    expect(listSplits(finishWalk(recordWalk({ distanceM: 1640 }), 1230000), 'imperial')).toEqual([
      { endDistanceM: 1609.344, paceSec: 1207, isPartial: false },
    ]);
  });

  test('is empty under one kilometre', () => {
    expect(listSplits(finishWalk(recordWalk({ distanceM: 800 }), 600000), 'metric')).toEqual([]);
  });
});

test.each([
  ['uses the pedometer count', 1400, 0, { steps: 1400, areStepsEstimated: false }],
  ['estimates the uncounted distance', 700, 500, { steps: 1410, areStepsEstimated: true }],
  ['replaces an implausibly low count', 20, 0, { steps: 1421, areStepsEstimated: true }],
])('calculateWalkSteps %s', (_, pedometerSteps, uncountedDistanceM, expected) => {
  const walk = { track: { distanceM: 1000 }, pedometerSteps, uncountedDistanceM };
  expect(calculateWalkSteps(walk, 170)).toEqual(expected);
});

test.each([
  ['03:59', 'night'],
  ['04:00', 'morning'],
  ['12:00', 'afternoon'],
  ['17:00', 'evening'],
  ['21:00', 'night'],
])('the day period of %s is %s', (clockTime, expected) => {
  expect(getDayPeriod(new Date(`2027-01-13T${clockTime}`))).toBe(expected);
});
