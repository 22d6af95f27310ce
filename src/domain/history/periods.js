// The three lengths of a History period and the buckets that its chart shows.
import {
  addDaysToDate,
  addMonthsToDate,
  getDayRange,
  getMonthRange,
  getWeekRange,
  getYearRange,
  listDates,
} from '../dates';

const RANGE_GETTERS = { week: getWeekRange, month: getMonthRange, year: getYearRange };

export const PERIODS = Object.keys(RANGE_GETTERS);

/** Returns the week, month or year that contains `date`. */
export function getPeriodRange(period, date) {
  return RANGE_GETTERS[period](date);
}

export function getPreviousPeriodRange(period, { startDate }) {
  return getPeriodRange(period, addDaysToDate(startDate, -1));
}

/** Returns one range per bar: the months of a year, or the days of a week or month. */
export function listBucketRanges(period, range) {
  if (period !== 'year') return listDates(range).map(getDayRange);
  return Array.from({ length: 12 }, (_, monthIndex) =>
    getMonthRange(addMonthsToDate(range.startDate, monthIndex)),
  );
}
