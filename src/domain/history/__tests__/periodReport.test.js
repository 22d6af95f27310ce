import { listDates } from '../../dates';
import { buildPastDaySummaries, buildPastDaySummary } from '../../daySummary';
import { DEFAULT_SETTINGS } from '../../settings';
import { addTodayToReport, buildPeriodReport } from '../periodReport';

const TODAY = '2027-01-13';

function createDailySteps(startDate, endDate, steps) {
  return Object.fromEntries(listDates({ startDate, endDate }).map((date) => [date, steps]));
}

function buildReport(
  stepsByDate,
  { period = 'week', today = TODAY, date = today, storedDays = {} } = {},
) {
  const sources = {
    settings: { ...DEFAULT_SETTINGS, installDate: '2026-12-01' },
    storedDays,
    pedometerTotals: stepsByDate,
    metGoals: {},
  };
  const report = buildPeriodReport(buildPastDaySummaries(today, sources), { period, date, today });
  return addTodayToReport(report, buildPastDaySummary(today, sources));
}

describe('statistics', () => {
  test.each([
    ['2027-01-01', 7000],
    ['2027-01-02', 9000],
  ])('the Saturday to Friday week of %s totals %i', (date, expectedSteps) => {
    const steps = { ...createDailySteps('2026-12-26', '2027-01-01', 1000), '2027-01-02': 9000 };

    expect(buildReport(steps, { date }).statistics.totalSteps).toBe(expectedSteps);
  });

  test('today counts toward totalSteps but not averageSteps', () => {
    const steps = { ...createDailySteps('2027-01-09', '2027-01-12', 6000), [TODAY]: 100 };

    expect(buildReport(steps).statistics).toMatchObject({ totalSteps: 24100, averageSteps: 6000 });
  });

  test('averageSteps is the steps of today when no day is completed', () => {
    expect(buildReport({ [TODAY]: 100 }).statistics.averageSteps).toBe(100);
  });

  test('averageSteps leaves out the days before the first step', () => {
    expect(buildReport({ '2027-01-12': 6000 }).statistics.averageSteps).toBe(6000);
  });

  test('averageSteps counts a later day without steps as 0', () => {
    expect(buildReport({ '2027-01-11': 6000 }).statistics.averageSteps).toBe(3000);
  });

  test('bestDay is the earliest of equal days', () => {
    const steps = { '2027-01-10': 9000, '2027-01-11': 9000, [TODAY]: 8999 };

    expect(buildReport(steps).statistics.bestDay.date).toBe('2027-01-10');
  });

  test('goalDayCount counts days from stepGoal up', () => {
    expect(buildReport({ '2027-01-10': 7999, '2027-01-11': 8000 }).statistics.goalDayCount).toBe(1);
  });

  test('walkingMinutes leaves out estimated days', () => {
    const storedDays = {
      '2027-01-11': { steps: 3100, distanceM: 0, activeKcal: 0, walkingMinutes: 26 },
    };

    expect(buildReport({ '2027-01-12': 3100 }, { storedDays }).statistics).toMatchObject({
      walkingMinutes: 26,
      unmeasuredDayCount: 1,
    });
  });

  test('a year has one bucket per month', () => {
    const steps = { '2026-01-31': 10, '2026-02-01': 20, '2026-12-31': 30, '2027-01-01': 40 };
    const { buckets } = buildReport(steps, { period: 'year', date: '2026-06-01' });

    expect(buckets.map(({ statistics }) => statistics.totalSteps)).toEqual([
      10, 20, 0, 0, 0, 0, 0, 0, 0, 0, 0, 30,
    ]);
  });
});

describe('change', () => {
  test('compares a week in progress with the same days of the previous week', () => {
    const steps = {
      ...createDailySteps('2027-01-02', '2027-01-05', 5000),
      ...createDailySteps('2027-01-06', '2027-01-08', 20000),
      ...createDailySteps('2027-01-09', '2027-01-12', 6000),
    };

    expect(buildReport(steps).change).toEqual({ percent: 20, isPartial: true });
  });

  test('is 0 for a shorter month with the same daily steps', () => {
    const steps = createDailySteps('2026-01-01', '2026-02-28', 5000);

    expect(buildReport(steps, { period: 'month', date: '2026-02-01' }).change).toEqual({
      percent: 0,
      isPartial: false,
    });
  });

  test('ends the baseline with a shorter previous month', () => {
    const steps = {
      ...createDailySteps('2027-02-01', '2027-02-28', 4000),
      ...createDailySteps('2027-03-01', '2027-03-30', 8000),
    };

    expect(buildReport(steps, { period: 'month', today: '2027-03-31' }).change.percent).toBe(100);
  });

  test('is null on the first day of a period', () => {
    const steps = createDailySteps('2027-01-02', '2027-01-09', 5000);

    expect(buildReport(steps, { today: '2027-01-09' }).change).toBeNull();
  });

  test('is null when the previous period has no steps', () => {
    expect(buildReport({ '2027-01-10': 5000 }).change).toBeNull();
  });
});
