// The figures of a week, month or year. History and the stories both read them from here.
import { addDaysToDate, countDaysBetween, getEarlierDate, isDateInRange } from '../dates';
import { getPeriodRange, getPreviousPeriodRange, listBucketRanges } from './periods';

const EMPTY_STATISTICS = {
  dayCount: 0,
  goalDayCount: 0,
  totalSteps: 0,
  averageSteps: 0,
  bestDay: null,
  distanceM: 0,
  isDistanceEstimated: false,
  activeKcal: 0,
  isActiveKcalEstimated: false,
  walkingMinutes: 0,
  unmeasuredDayCount: 0,
};

function addDay(statistics, day) {
  const dayCount = statistics.dayCount + 1;
  const totalSteps = statistics.totalSteps + day.steps;
  const isMeasured = !day.isWalkingMinutesEstimated;
  return {
    dayCount,
    goalDayCount: statistics.goalDayCount + (day.goalMet ? 1 : 0),
    totalSteps,
    averageSteps: totalSteps / dayCount,
    bestDay: day.steps > (statistics.bestDay?.steps ?? 0) ? day : statistics.bestDay,
    distanceM: statistics.distanceM + day.distanceM,
    isDistanceEstimated: statistics.isDistanceEstimated || day.isDistanceEstimated,
    activeKcal: statistics.activeKcal + day.activeKcal,
    isActiveKcalEstimated: statistics.isActiveKcalEstimated || day.isActiveKcalEstimated,
    walkingMinutes: statistics.walkingMinutes + (isMeasured ? day.walkingMinutes : 0),
    unmeasuredDayCount: statistics.unmeasuredDayCount + (isMeasured ? 0 : 1),
  };
}

/** Returns the `days` of `range`, without those that precede the first recorded step. */
export function selectRecordedDays(days, range) {
  const firstStepDay = days.find((day) => day.steps > 0);
  if (!firstStepDay) return [];
  return days.filter(({ date }) => date >= firstStepDay.date && isDateInRange(date, range));
}

/** Returns { range, statistics } for the `completedDays` that lie in `range`. */
export function summarizeRange(completedDays, range) {
  const days = completedDays.filter(({ date }) => isDateInRange(date, range));
  return { range, statistics: days.reduce(addDay, EMPTY_STATISTICS) };
}

/** Today is incomplete, so it enters averageSteps only when the range has no completed day. */
export function addTodayToSummary(summary, todaySummary) {
  if (!isDateInRange(todaySummary.date, summary.range)) return summary;
  const { dayCount, averageSteps } = summary.statistics;
  const statistics = addDay(summary.statistics, todaySummary);
  return { ...summary, statistics: dayCount > 0 ? { ...statistics, averageSteps } : statistics };
}

// Daily averages are compared, because months differ in length. A period in progress is compared
// with as many days from the start of the previous period as it has completed.
function calculateChange(pastDays, { range, statistics }, { period, today }) {
  const isPartial = range.endDate >= today;
  const previousRange = getPreviousPeriodRange(period, range);
  if (isPartial) {
    const completedDayCount = countDaysBetween(range.startDate, today);
    const endDate = addDaysToDate(previousRange.startDate, completedDayCount - 1);
    previousRange.endDate = getEarlierDate(previousRange.endDate, endDate);
  }
  const previous = summarizeRange(selectRecordedDays(pastDays, previousRange), previousRange);
  if (previous.statistics.totalSteps === 0) return null;
  const ratio = statistics.averageSteps / previous.statistics.averageSteps;
  return { percent: Math.round(ratio * 100) - 100, isPartial };
}

/**
 * Returns { range, statistics, buckets, change } for the completed days of the `period` that
 * contains `date`. A bucket is { range, statistics }. `change` is { percent, isPartial }, or null
 * when the previous period has no steps to compare with.
 */
export function buildPeriodReport(pastDays, { period, date, today }) {
  const range = getPeriodRange(period, date);
  const days = selectRecordedDays(pastDays, range);
  const summary = summarizeRange(days, range);
  return {
    ...summary,
    buckets: listBucketRanges(period, range).map((bucketRange) =>
      summarizeRange(days, bucketRange),
    ),
    change: calculateChange(pastDays, summary, { period, today }),
  };
}

/** Adds the live `todaySummary` to a report without reading the past days again. */
export function addTodayToReport(report, todaySummary) {
  return {
    ...addTodayToSummary(report, todaySummary),
    buckets: report.buckets.map((bucket) => addTodayToSummary(bucket, todaySummary)),
  };
}
