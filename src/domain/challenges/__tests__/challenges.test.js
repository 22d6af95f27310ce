import { buildStepHistory, repeatSteps } from '../../../../test/stepHistory';
import { calculateAverageTarget, calculateRequiredDailySteps } from '../challengeTarget';
import { evaluateChallenges } from '../evaluateChallenges';

function listChanges(startDate, dailySteps, { storedChallenges = [], ...settings } = {}) {
  const { pastDays, context } = buildStepHistory(startDate, dailySteps, settings);
  return evaluateChallenges(pastDays, context, storedChallenges);
}

/** Returns the new or changed challenge of the week from Saturday 2027-01-09. */
function findWeekChange(...args) {
  return listChanges(...args).find(({ id }) => id === 'week-2027-01-09');
}

test.each([
  [1, 74000],
  [9, 102000],
  [10, 105000],
  [11, 105000],
])('an average of 10,000 at level %i gives a weekly target of %i', (level, expected) => {
  expect(calculateAverageTarget({ period: 'week', level, totalSteps: 140000, dayCount: 14 })).toBe(
    expected,
  );
});

test.each([
  ['rounds up', 10000, 0, 3334],
  ['includes todaySteps in the total that today needs', 7000, 2000, 3000],
  ['spreads a surplus of todaySteps over the later days', 4000, 5000, 2000],
])('calculateRequiredDailySteps %s', (_, remainingSteps, todaySteps, expected) => {
  expect(calculateRequiredDailySteps({ remainingSteps, todaySteps, remainingDayCount: 3 })).toBe(
    expected,
  );
});

describe('a weekly target', () => {
  test('averages the 14 days before Saturday', () => {
    expect(findWeekChange('2026-12-25', [20000, ...repeatSteps(14, 5000)])).toMatchObject({
      targetSteps: 39000,
      basis: 'average',
      basisSteps: 5000,
      level: 2,
    });
  });

  test('ignores the steps and levels gained since Saturday', () => {
    const dailySteps = [...repeatSteps(14, 5000), 90000, 90000];

    expect(findWeekChange('2026-12-26', dailySteps, { installDate: '2027-01-11' })).toMatchObject({
      startDate: '2027-01-09',
      targetSteps: 39000,
    });
  });

  test('leaves out the days before the first sample and counts later empty days', () => {
    expect(findWeekChange('2027-01-04', [0, 0, 9000, 0, 0]).targetSteps).toBe(22000);
  });

  test.each([
    ['2 days to average', '2027-01-07', [9000, 9000]],
    ['a result of 0', '2027-01-06', [100, 0, 0]],
    ['no history', '2027-01-09', []],
  ])('follows stepGoal with %s', (_, startDate, dailySteps) => {
    expect(findWeekChange(startDate, dailySteps)).toMatchObject({
      targetSteps: 56000,
      basis: 'goal',
    });
  });

  test('that follows stepGoal counts from a later installDate', () => {
    const settings = { installDate: '2027-01-13', stepGoal: 6500 };

    expect(findWeekChange('2027-01-12', [9000, 4000], settings)).toMatchObject({
      startDate: '2027-01-13',
      targetSteps: 20000,
      progressSteps: 4000,
    });
  });
});

describe('a monthly target', () => {
  test('is 30 times the scaled average of the 30 days before the month', () => {
    expect(listChanges('2026-12-01', [20000, ...repeatSteps(30, 5000)]).at(-1)).toMatchObject({
      id: 'month-2027-01-01',
      endDate: '2027-01-31',
      targetSteps: 165000,
    });
  });

  test.each([
    ['2027-02-01', 224000],
    ['2028-02-01', 232000],
    ['2027-12-01', 248000],
  ])('without history on %s is stepGoal for each day of the month', (startDate, targetSteps) => {
    expect(listChanges(startDate, []).at(-1)).toMatchObject({ period: 'month', targetSteps });
  });
});

test('a week runs from Saturday to Friday across the new year', () => {
  const challenges = listChanges('2026-12-26', [...repeatSteps(7, 1000), 9000]);

  expect(challenges.filter(({ period }) => period === 'week')).toMatchObject([
    { startDate: '2026-12-26', endDate: '2027-01-01', progressSteps: 7000 },
    { startDate: '2027-01-02', endDate: '2027-01-08', progressSteps: 9000 },
  ]);
});

describe('with a target of 56,000, a challenge', () => {
  const createWeek = (steps) => [steps, ...repeatSteps(6, 0)];

  test('stays active on its last day', () => {
    expect(findWeekChange('2027-01-09', repeatSteps(6, 10000)).state).toBe('active');
  });

  test.each([
    [55999, 'missed'],
    [56000, 'won'],
  ])('that ends at %i steps is %s', (steps, state) => {
    expect(findWeekChange('2027-01-09', createWeek(steps)).state).toBe(state);
  });

  test('turns from missed to won with late samples', () => {
    const storedChallenges = listChanges('2027-01-09', createWeek(55000));

    expect(findWeekChange('2027-01-09', createWeek(57000), { storedChallenges }).state).toBe('won');
  });

  test('stays won when its samples disappear', () => {
    const storedChallenges = listChanges('2027-01-09', createWeek(57000));

    expect(findWeekChange('2027-01-09', createWeek(0), { storedChallenges })).toBeUndefined();
  });

  test('keeps its target when earlier samples arrive', () => {
    const storedChallenges = listChanges('2027-01-09', []);

    expect(findWeekChange('2027-01-01', repeatSteps(9, 3000), { storedChallenges })).toMatchObject({
      targetSteps: 56000,
      progressSteps: 3000,
    });
  });
});
