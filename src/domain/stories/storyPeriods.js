// Which week or year a story opens on, and when Today offers the Week Review.
import { countDaysBetween, getWeekRange } from '../dates';
import { getPeriodRange, getPreviousPeriodRange } from '../history/periods';

const OFFER_DAY_COUNT = 3;

/**
 * Returns { startDate, endDate, totalSteps } for each `period` in which one of the ascending `days`
 * has steps, newest first.
 */
export function listPeriodsWithSteps(period, days) {
  const ranges = [];
  for (const { date, steps } of days.filter((day) => day.steps > 0)) {
    const isListed = ranges.length > 0 && date <= ranges.at(-1).endDate;
    if (!isListed) ranges.push({ ...getPeriodRange(period, date), totalSteps: 0 });
    ranges.at(-1).totalSteps += steps;
  }
  return ranges.reverse();
}

/** Returns last week's range from Saturday to Monday if that week has steps, and otherwise null. */
export function findOfferedWeek(pastDays, today) {
  const currentWeek = getWeekRange(today);
  const elapsedDayCount = countDaysBetween(currentWeek.startDate, today);
  if (elapsedDayCount >= OFFER_DAY_COUNT) return null;
  const hasSteps = pastDays
    .slice(-7 - elapsedDayCount)
    .some(({ date, steps }) => steps > 0 && date < currentWeek.startDate);
  return hasSteps ? getPreviousPeriodRange('week', currentWeek) : null;
}
