import { listDates } from '../../dates';
import { findComparisonRoute } from '../routeComparison';
import { findOfferedWeek, listPeriodsWithSteps } from '../storyPeriods';

describe('findComparisonRoute', () => {
  test.each([
    [3000, 'makkah', 'mina', 0],
    [61400, 'makkah', 'arafat', 3],
    [338000, 'cairo', 'alexandria', 1],
    [341000, 'makkah', 'madinah', 1],
    [700000, 'makkah', 'madinah', 2],
    [20000000, 'casablanca', 'muscat', 3],
  ])('%i m covers %s to %s %i times', (distanceM, origin, destination, repeatCount) => {
    expect(findComparisonRoute(distanceM)).toMatchObject({ origin, destination, repeatCount });
  });
});

describe('findOfferedWeek', () => {
  function createPastDays(today, stepDate) {
    return listDates({ startDate: '2026-12-20', endDate: today })
      .slice(0, -1)
      .map((date) => ({ date, steps: date === stepDate ? 100 : 0 }));
  }

  test.each([
    ['2027-01-09', '2027-01-02'],
    ['2027-01-11', '2027-01-02'],
    ['2027-01-11', '2027-01-08'],
  ])('offers last week on %s for steps on %s', (today, stepDate) => {
    expect(findOfferedWeek(createPastDays(today, stepDate), today)).toEqual({
      startDate: '2027-01-02',
      endDate: '2027-01-08',
    });
  });

  test.each([
    ['2027-01-12', '2027-01-08'],
    ['2027-01-11', '2027-01-01'],
    ['2027-01-11', '2027-01-09'],
  ])('offers nothing on %s for steps on %s', (today, stepDate) => {
    expect(findOfferedWeek(createPastDays(today, stepDate), today)).toBeNull();
  });
});

test('listPeriodsWithSteps lists each year that has steps once, newest first', () => {
  const days = [
    { date: '2024-05-01', steps: 10 },
    { date: '2024-12-31', steps: 10 },
    { date: '2025-05-01', steps: 0 },
    { date: '2026-05-01', steps: 10 },
  ];

  expect(listPeriodsWithSteps('year', days).map(({ startDate }) => startDate)).toEqual([
    '2026-01-01',
    '2024-01-01',
  ]);
});

test('listPeriodsWithSteps sums the steps from Saturday to Friday', () => {
  const days = [
    { date: '2027-01-02', steps: 100 },
    { date: '2027-01-08', steps: 20 },
    { date: '2027-01-09', steps: 3 },
  ];

  expect(listPeriodsWithSteps('week', days).map(({ totalSteps }) => totalSteps)).toEqual([3, 120]);
});
