import { calculateLevel, calculateProgress } from '../progress';

const MET = { steps: 9000, goalMet: true };
const MISSED = { steps: 1000, goalMet: false };
const RESTED = { ...MISSED, isRestDay: true };

/** The first result is dated 2027-01-01 and the last is today. */
function calculateFromResults(results, settings = { installDate: '2027-01-01' }) {
  const days = results.map((result, index) => ({ ...result, date: `2027-01-0${index + 1}` }));
  return calculateProgress(days, { settings, today: days.at(-1).date });
}

test.each([
  [0, 1],
  [49999, 1],
  [50000, 2],
  [199999, 2],
  [200000, 3],
  [120049999, 49],
  [120050000, 50],
  [900000000, 50],
])('%i lifetime steps give level %i', (lifetimeSteps, expectedLevel) => {
  expect(calculateLevel(lifetimeSteps)).toBe(expectedLevel);
});

test('keeps currentStreak while today is below stepGoal', () => {
  expect(calculateFromResults([MET, MET, MISSED]).currentStreak).toBe(2);
});

test('resets currentStreak when yesterday is below stepGoal', () => {
  expect(calculateFromResults([MET, MISSED, MISSED]).currentStreak).toBe(0);
});

test('keeps bestStreak after currentStreak resets', () => {
  expect(calculateFromResults([MET, MET, MISSED, MET]).bestStreak).toBe(2);
});

test('neither extends nor resets currentStreak on a rest day below stepGoal', () => {
  expect(calculateFromResults([MET, RESTED, MET]).currentStreak).toBe(2);
});

test('counts days before installDate toward lifetimeSteps but not currentStreak', () => {
  expect(calculateFromResults([MET, MET, MET], { installDate: '2027-01-03' })).toMatchObject({
    lifetimeSteps: 27000,
    currentStreak: 1,
  });
});

test('extends currentStreak before installDate when isEarlierHistoryCounted is set', () => {
  const settings = { installDate: '2027-01-03', isEarlierHistoryCounted: true };

  expect(calculateFromResults([MET, MET, MET], settings).currentStreak).toBe(3);
});
