import { addDaysToDate } from '../../dates';
import {
  buildWeightHistory,
  chooseWeightPeriod,
  downsampleDays,
  getWeightPeriodRange,
} from '../weightHistory';

function createSample(time, kg) {
  return { time: new Date(time), kg };
}

function buildDailyHistory(dayCount, getKg) {
  return buildWeightHistory(
    Array.from({ length: dayCount }, (_, index) =>
      createSample(`${addDaysToDate('2024-01-01', index)}T07:00`, getKg(index)),
    ),
  );
}

describe('buildWeightHistory', () => {
  const SAMPLES = [
    createSample('2027-01-12T21:00', 81),
    createSample('2027-01-10T07:00', 82),
    createSample('2027-01-12T07:00', 80),
  ];

  test('lists the entries newest first', () => {
    expect(buildWeightHistory(SAMPLES).entries.map(({ kg }) => kg)).toEqual([81, 80, 82]);
  });

  test('charts the last entry of each date', () => {
    expect(buildWeightHistory(SAMPLES).days).toMatchObject([
      { date: '2027-01-10', kg: 82 },
      { date: '2027-01-12', kg: 81 },
    ]);
  });

  test('ignores a sample outside 30 to 300 kg', () => {
    expect(buildWeightHistory([createSample('2027-01-12T07:00', 4.2)])).toEqual({
      entries: [],
      days: [],
    });
  });

  test('reduces a one-day spike of 2 kg to 0.2 kg in the trend', () => {
    const { days } = buildDailyHistory(61, (index) => (index === 30 ? 82 : 80));

    expect(days[30].trendKg).toBeCloseTo(80.2, 1);
  });

  test('follows the middle of a steady loss without lag', () => {
    const { days } = buildDailyHistory(61, (index) => 90 - index / 10);

    expect(days[30].trendKg).toBeCloseTo(87, 1);
  });
});

test('downsampleDays reduces 1,000 days to 200 and keeps both ends', () => {
  const days = downsampleDays(buildDailyHistory(1000, () => 80).days);

  expect([days.length, days[0].date, days.at(-1).date]).toEqual([200, '2024-01-01', '2026-09-26']);
});

test.each([
  [['2027-01-13'], 'month'],
  [['2026-12-15', '2027-01-13'], 'month'],
  [['2026-12-14', '2027-01-13'], 'quarter'],
  [['2026-06-01', '2027-01-13'], 'year'],
  [['2020-06-01'], 'all'],
])('chooseWeightPeriod shows entries on %p in the period %p', (dates, expectedPeriod) => {
  const days = dates.map((date) => ({ date }));

  expect(chooseWeightPeriod(days, '2027-01-13')).toBe(expectedPeriod);
});

test.each([
  ['quarter', '2020-06-01', '2026-10-16'],
  ['quarter', '2026-12-01', '2026-12-01'],
  ['all', '2020-06-01', '2020-06-01'],
  ['all', '2027-01-13', '2027-01-07'],
])('the period %p of a history from %s starts on %s', (period, date, expectedDate) => {
  expect(getWeightPeriodRange(period, [{ date }], '2027-01-13').startDate).toBe(expectedDate);
});
