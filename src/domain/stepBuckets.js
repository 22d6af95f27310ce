// Rules over one day's step buckets, [{ startTime, steps }]. Steps can be fractional.
import { max, min, sum } from 'd3-array';

const WALKING_MINUTE_MIN_STEPS = 60;
const PERCENTAGE_MIN_STEPS = 100;
const WHOLE_DAY_MIN_RATIO = 0.9;

function sumByClockHour(buckets) {
  const totals = new Array(24).fill(0);
  for (const bucket of buckets) totals[bucket.startTime.getHours()] += bucket.steps;
  return totals;
}

/**
 * Detects a source that writes one record a day, which the store spreads evenly over the hours.
 * Hours 0 to 3 and 23 are left out because daylight saving can skip or repeat them.
 */
export function isWholeDayRecord(buckets) {
  const totals = sumByClockHour(buckets).slice(4, 23);
  return min(totals) > 0 && min(totals) >= max(totals) * WHOLE_DAY_MIN_RATIO;
}

/** Returns 24 integers indexed by clock hour. Rounding the running total keeps their sum exact. */
export function calculateHourlySteps(buckets) {
  let runningTotal = 0;
  return sumByClockHour(buckets).map((steps) => {
    const previousTotal = Math.round(runningTotal);
    runningTotal += steps;
    return Math.round(runningTotal) - previousTotal;
  });
}

/** Returns null when the buckets carry no timing information. */
export function countWalkingMinutes(minuteBuckets) {
  if (isWholeDayRecord(minuteBuckets)) return null;
  return minuteBuckets.filter(({ steps }) => Math.round(steps) >= WALKING_MINUTE_MIN_STEPS).length;
}

function getMinuteOfDay(time) {
  return time.getHours() * 60 + time.getMinutes();
}

/** Sums the minutes that precede the clock time of `time`. */
export function sumStepsUntilClockTime(minuteBuckets, time) {
  const endMinute = getMinuteOfDay(time);
  const earlierBuckets = minuteBuckets.filter(
    ({ startTime }) => getMinuteOfDay(startTime) < endMinute,
  );
  return Math.round(sum(earlierBuckets, ({ steps }) => steps));
}

/** Returns the signed difference as { unit: 'percent' | 'steps', amount }. */
export function compareWithYesterday(todaySteps, yesterdaySteps) {
  const stepDifference = todaySteps - yesterdaySteps;
  if (yesterdaySteps < PERCENTAGE_MIN_STEPS) return { unit: 'steps', amount: stepDifference };
  return { unit: 'percent', amount: Math.round((stepDifference / yesterdaySteps) * 100) };
}
