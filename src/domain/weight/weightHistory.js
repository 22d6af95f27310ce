// The list of weight entries, the daily series with its smoothed trend, and the chart periods.
import { sort } from 'd3-array';
import { getEarlierDate, getLaterDate, isDateInRange, toLocalDate } from '../dates';
import { getRecentRange } from '../health/recentRange';
import { isWeightInRange } from './weightLimits';

const TREND_TIME_CONSTANT_MS = 5 * 24 * 3600000;
const MAX_CHART_DAY_COUNT = 200;
const MIN_RANGE_DAY_COUNT = 7;
const PERIOD_DAY_COUNTS = { month: 30, quarter: 90, year: 365 };

export const WEIGHT_PERIODS = ['month', 'quarter', 'year', 'all'];

/** An exponential moving average in which a point weighs more after a longer pause. */
function smoothPoints(points) {
  let previousPoint = points[0];
  return points.map(({ time, kg }) => {
    const factor = 1 - Math.exp(-Math.abs(time - previousPoint.time) / TREND_TIME_CONSTANT_MS);
    previousPoint = { time, kg: previousPoint.kg + factor * (kg - previousPoint.kg) };
    return previousPoint;
  });
}

/**
 * Returns { entries, days } for the samples that are in range.
 * - entries: the samples with their `date`, newest first.
 * - days: { date, kg, trendKg } from the last entry of each date, oldest first.
 */
export function buildWeightHistory(samples) {
  const entries = sort(samples, ({ time }) => time)
    .filter(({ kg }) => isWeightInRange(kg))
    .map((sample) => ({ ...sample, date: toLocalDate(sample.time) }));
  const dailyEntries = entries.filter(({ date }, index) => date !== entries[index + 1]?.date);
  // The backward pass cancels the lag of the forward pass.
  const trend = smoothPoints(smoothPoints(dailyEntries).reverse()).reverse();
  return {
    entries: entries.reverse(),
    days: dailyEntries.map(({ date, kg }, index) => ({ date, kg, trendKg: trend[index].kg })),
  };
}

/** Returns at most MAX_CHART_DAY_COUNT evenly spaced elements of `days`, including both ends. */
export function downsampleDays(days) {
  if (days.length <= MAX_CHART_DAY_COUNT) return days;
  const stride = (days.length - 1) / (MAX_CHART_DAY_COUNT - 1);
  return Array.from(
    { length: MAX_CHART_DAY_COUNT },
    (_, index) => days[Math.round(index * stride)],
  );
}

/**
 * `period` is one of WEIGHT_PERIODS and `days` is not empty. The range leaves out the dates before
 * the first entry, down to MIN_RANGE_DAY_COUNT dates.
 */
export function getWeightPeriodRange(period, days, today) {
  const firstDate = getEarlierDate(
    days[0].date,
    getRecentRange(today, MIN_RANGE_DAY_COUNT).startDate,
  );
  if (period === 'all') return { startDate: firstDate, endDate: today };
  const { startDate } = getRecentRange(today, PERIOD_DAY_COUNTS[period]);
  return { startDate: getLaterDate(startDate, firstDate), endDate: today };
}

/** Returns 'month' if all `days` fit in it, else the first longer period that has the last two. */
export function chooseWeightPeriod(days, today) {
  const isInPeriod = (period, { date }) =>
    isDateInRange(date, getWeightPeriodRange(period, days, today));
  if (isInPeriod('month', days[0])) return 'month';
  const previousDay = days.at(-2) ?? days[0];
  return ['quarter', 'year'].find((period) => isInPeriod(period, previousDay)) ?? 'all';
}
