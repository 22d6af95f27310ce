import { buildStepHistory, repeatSteps } from '../../../../test/stepHistory';
import { addDaysToDate } from '../../dates';
import { findClosestBadge, getBadgeProgress } from '../badgeProgress';
import { getBadge, listBadges } from '../definitions';
import { evaluateEventBadges } from '../eventBadges';
import { evaluatePastBadges, evaluateTodayBadges } from '../stepBadges';

function evaluateSteps(dailySteps, { startDate = '2027-01-01', todaySteps = 0, ...settings } = {}) {
  const { pastDays, context, buildToday } = buildStepHistory(startDate, dailySteps, settings);
  const pastEvaluation = evaluatePastBadges(pastDays, context);
  return evaluateTodayBadges(buildToday(todaySteps), context.settings, pastEvaluation);
}

function listAwardDates({ awards }, badgeKey) {
  return awards.filter((award) => award.badgeKey === badgeKey).map(({ date }) => date);
}

function evaluateEvents(kind, eventCount) {
  return evaluateEventBadges(
    Array.from({ length: eventCount }, (_, index) => ({
      kind,
      date: addDaysToDate('2027-01-01', index),
    })),
  );
}

test('defines 35 badges with distinct keys', () => {
  expect(new Set(listBadges().map(({ key }) => key)).size).toBe(35);
});

describe.each([
  ['streak', [3, 7, 30, 100], (value) => evaluateSteps(repeatSteps(value, 8000))],
  [
    'goal-days',
    [10, 50, 100, 365],
    (value) => evaluateSteps(repeatSteps(value, 8000).flatMap((steps) => [steps, 0])),
  ],
  ['day-steps', [10000, 15000, 20000, 25000, 30000, 40000], (value) => evaluateSteps([value])],
  ['workouts', [1, 10, 50, 100], (value) => evaluateEvents('workouts', value)],
  ['plans', [1, 3], (value) => evaluateEvents('plans', value)],
  ['walks', [1, 10, 50], (value) => evaluateEvents('walks', value)],
  ['challenges', [1, 5, 12, 26, 52], (value) => evaluateEvents('challenges', value)],
])('%s badges', (keyPrefix, thresholds, evaluateValue) => {
  test.each(thresholds)('are awarded at %i and not below', (threshold) => {
    const badgeKey = `${keyPrefix}-${threshold}`;

    expect(listAwardDates(evaluateValue(threshold - 1), badgeKey)).toHaveLength(0);
    expect(listAwardDates(evaluateValue(threshold), badgeKey)).toHaveLength(1);
  });
});

test.each([42, 100, 1000])('awards distance-%i on the day of its last metre', (distanceKm) => {
  const evaluation = evaluateSteps([distanceKm * 1000 - 1, 0, 1]);

  expect(listAwardDates(evaluation, `distance-${distanceKm}`)).toEqual(['2027-01-03']);
});

test('dates an event badge by the event that reached its threshold', () => {
  expect(listAwardDates(evaluateEvents('workouts', 15), 'workouts-10')).toEqual(['2027-01-10']);
});

describe('streak-3', () => {
  test('has the date of the first streak that reached it', () => {
    const evaluation = evaluateSteps([8000, 7999, 8000, 8000, 8000, 0, 8000, 8000, 8000]);

    expect(listAwardDates(evaluation, 'streak-3')).toEqual(['2027-01-05']);
  });

  test('continues across a rest day', () => {
    const evaluation = evaluateSteps([8000, 8000, 0, 8000], { restDates: ['2027-01-03'] });

    expect(listAwardDates(evaluation, 'streak-3')).toEqual(['2027-01-04']);
  });

  test('includes today once its goal is met', () => {
    const evaluation = evaluateSteps([8000, 8000], { todaySteps: 8000 });

    expect(listAwardDates(evaluation, 'streak-3')).toEqual(['2027-01-03']);
  });
});

describe('record', () => {
  test.each([
    [[9999, 12000], []],
    [[10000, 10000], []],
    [[10000, 10001], ['2027-01-02']],
    [[10000, 11000, 12000], ['2027-01-02']],
  ])('after days of %j is awarded on %j', (dailySteps, expectedDates) => {
    expect(listAwardDates(evaluateSteps(dailySteps), 'record')).toEqual(expectedDates);
  });

  test('must exceed a best day from before installDate', () => {
    const evaluation = evaluateSteps([20000, 11000, 12000, 20001], { installDate: '2027-01-02' });

    expect(listAwardDates(evaluation, 'record')).toEqual(['2027-01-04']);
  });
});

describe('seasonal badges', () => {
  test.each([
    ['ramadan', '2027-03-08'],
    ['eid-al-fitr', '2027-03-09'],
    ['eid-al-adha', '2027-05-16'],
  ])('award %s at 5,000 steps on %s and not below', (badgeKey, startDate) => {
    expect(listAwardDates(evaluateSteps([4999], { startDate }), badgeKey)).toEqual([]);
    expect(listAwardDates(evaluateSteps([5000], { startDate }), badgeKey)).toEqual([startDate]);
  });

  test('ignore the days before and after Eid', () => {
    const evaluation = evaluateSteps([6000, 0, 6000], { startDate: '2027-03-08' });

    expect(listAwardDates(evaluation, 'eid-al-fitr')).toEqual([]);
  });

  test.each([
    [0, '2027-02-08'],
    [-1, '2027-02-09'],
  ])('with hijriOffsetDays %i award Ramadan 1448 once, on %s', (hijriOffsetDays, date) => {
    const { awards } = evaluateSteps([6000, 6000, 6000], {
      startDate: '2027-02-07',
      hijriOffsetDays,
    });

    expect(awards).toEqual([
      { id: 'ramadan-1448', badgeKey: 'ramadan', hijriYear: 1448, date, value: 6000 },
    ]);
  });

  test('award both Ramadans of the Gregorian year 2030', () => {
    const evaluation = evaluateSteps(repeatSteps(365, 5000), { startDate: '2030-01-01' });

    expect(listAwardDates(evaluation, 'ramadan')).toEqual(['2030-01-05', '2030-12-26']);
  });
});

describe('installDate', () => {
  test('awards only seasonal badges until it ends', () => {
    const { awards } = evaluateSteps([], { startDate: '2027-02-10', todaySteps: 45000 });

    expect(awards.map(({ id }) => id)).toEqual(['ramadan-1448']);
  });

  test('excludes earlier days', () => {
    expect(evaluateSteps([12000, 0], { installDate: '2027-01-02' }).awards).toEqual([]);
  });

  test('includes earlier days when isEarlierHistoryCounted is set', () => {
    const evaluation = evaluateSteps([12000], {
      installDate: '2027-01-02',
      isEarlierHistoryCounted: true,
    });

    expect(listAwardDates(evaluation, 'day-steps-10000')).toEqual(['2027-01-01']);
  });
});

describe('progress', () => {
  test.each([
    ['streak-3', { value: 2, target: 3 }],
    ['distance-42', { value: 21, target: 42 }],
    ['day-steps-15000', { value: 12000, target: 15000 }],
    ['record', { value: 1000, target: 12001 }],
    ['workouts-1', { value: 0, target: 1 }],
    ['ramadan', null],
  ])('of %s is %j', (badgeKey, expected) => {
    const { totals } = evaluateSteps([12000, 8000], { todaySteps: 1000 });

    expect(getBadgeProgress(getBadge(badgeKey), totals)).toEqual(expected);
  });

  test('findClosestBadge skips earned badges', () => {
    const { awards, totals } = evaluateSteps([8000, 8000, 8000]);

    expect(findClosestBadge(awards, totals).key).toBe('distance-42');
  });
});
