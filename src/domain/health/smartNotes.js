// The three rule-based notes. Each function returns the figures of its note, or null.
import { count, mean } from 'd3-array';
import { calculateAverageBpm } from './heartRate';
import { isShortNight } from './sleep';

const WEEK_DAY_COUNT = 7;
const MONTH_DAY_COUNT = 30;
const MIN_SHORT_NIGHT_COUNT = 3;
const MIN_WEEK_READING_COUNT = 4;
const MIN_MONTH_READING_COUNT = 14;
const HEART_RATE_RISE_BPM = 5;
// Keeps a rise of exactly HEART_RATE_RISE_BPM below the threshold despite floating-point error.
const BPM_TOLERANCE = 1e-9;
const LOW_ACTIVITY_DAY_COUNT = 3;
const LOW_ACTIVITY_GOAL_RATIO = 0.5;

/** `nights` is the result of buildSleepNights for a range that ends today. */
export function findShortSleepNote(nights) {
  const nightCount = nights.slice(-WEEK_DAY_COUNT).filter(isShortNight).length;
  return nightCount >= MIN_SHORT_NIGHT_COUNT ? { nightCount } : null;
}

/** `days` is the result of buildHeartRateDays for a range that ends today. */
export function findHeartRateNote(days) {
  const weekDays = days.slice(-WEEK_DAY_COUNT);
  const monthDays = days.slice(-MONTH_DAY_COUNT);
  if (count(weekDays, ({ bpm }) => bpm) < MIN_WEEK_READING_COUNT) return null;
  if (count(monthDays, ({ bpm }) => bpm) < MIN_MONTH_READING_COUNT) return null;

  const weekBpm = calculateAverageBpm(weekDays);
  const monthBpm = calculateAverageBpm(monthDays);
  return weekBpm - monthBpm > HEART_RATE_RISE_BPM + BPM_TOLERANCE ? { weekBpm, monthBpm } : null;
}

function isLowActivityDay({ steps, stepGoal, isRestDay }) {
  return !isRestDay && steps < stepGoal * LOW_ACTIVITY_GOAL_RATIO;
}

/**
 * `pastDays` has a DaySummary for each date through yesterday. Days before the first recorded step
 * are missing data; later days without steps count as 0.
 */
export function findLowActivityNote(pastDays, { isTodayRestDay }) {
  const firstRecordedIndex = pastDays.findIndex(({ steps }) => steps > 0);
  const recordedDayCount = firstRecordedIndex < 0 ? 0 : pastDays.length - firstRecordedIndex;
  if (isTodayRestDay || recordedDayCount < LOW_ACTIVITY_DAY_COUNT) return null;

  const days = pastDays.slice(-LOW_ACTIVITY_DAY_COUNT);
  if (!days.every(isLowActivityDay)) return null;
  return {
    averageSteps: Math.round(mean(days, ({ steps }) => steps)),
    stepGoal: Math.round(mean(days, ({ stepGoal }) => stepGoal)),
  };
}
