// Plausible step samples. Each date seeds its own generator, so a date always has the same samples.
import { sum } from 'd3-array';
import {
  addDaysToDate,
  getDayStartTime,
  getWeekday,
  listDates,
  toLocalDate,
} from '../../src/domain/dates';
import { createDateRandom } from './createDateRandom';

const MINUTE_MS = 60000;
const FRIDAY = 5;
const RECENT_STREAK_DAY_COUNT = 12;
const RECENT_STREAK_MIN_STEPS = 8200;
// [hour, share of the day's steps, steps per minute]
const DAILY_PATTERN = [
  [5, 3, 85],
  [7, 12, 100],
  [9, 5, 40],
  [10, 3, 30],
  [12, 9, 50],
  [13, 6, 45],
  [15, 5, 40],
  [16, 8, 55],
  [18, 30, 112],
  [20, 12, 50],
  [21, 5, 35],
];

function createSample({ startMs, durationMs, steps, floors }) {
  return {
    startTime: startMs,
    endTime: startMs + durationMs,
    count: steps,
    distanceM: steps * 0.73,
    activeKcal: steps * 0.037,
    floors,
  };
}

/** Spreads exactly `totalSteps` over the hours of DAILY_PATTERN that end before `endTime`. */
function generateDaySamples(date, totalSteps, endTime) {
  const getRandom = createDateRandom(date, 'steps');
  const dayStartMs = getDayStartTime(date).getTime();
  const bouts = DAILY_PATTERN.map(([hour, share, cadence]) => ({
    startMs: dayStartMs + (hour * 60 + Math.floor(getRandom() * 55)) * MINUTE_MS,
    weight: share * (0.5 + getRandom()),
    floors: Math.floor(getRandom() * 2.4),
    cadence,
  })).filter(({ startMs }) => startMs + 60 * MINUTE_MS < endTime);
  if (bouts.length === 0) bouts.push({ startMs: dayStartMs, weight: 1, floors: 0, cadence: 100 });

  let remainingSteps = totalSteps;
  return bouts.map(({ startMs, weight, floors, cadence }, index) => {
    const steps = Math.round(
      (remainingSteps * weight) / sum(bouts.slice(index), (bout) => bout.weight),
    );
    remainingSteps -= steps;
    const durationMs = Math.min(Math.ceil(steps / cadence) * MINUTE_MS, endTime - startMs);
    return createSample({ startMs, durationMs, steps, floors });
  });
}

function generateDailySteps(date, today) {
  const getRandom = createDateRandom(date, 'total');
  const usualSteps = (getWeekday(date) === FRIDAY ? 3000 : 4600) + getRandom() * 6200;
  const steps = Math.round(getRandom() < 0.06 ? usualSteps * 1.9 : usualSteps);
  const isInRecentStreak = date >= addDaysToDate(today, -RECENT_STREAK_DAY_COUNT);
  return isInRecentStreak ? Math.max(steps, RECENT_STREAK_MIN_STEPS + (steps % 1500)) : steps;
}

/** Returns `dayCount` past days, then `todaySteps` up to `endTime`. */
export function generateStepSamples({ endTime, dayCount, todaySteps }) {
  const today = toLocalDate(endTime);
  return listDates({ startDate: addDaysToDate(today, -dayCount), endDate: today }).flatMap((date) =>
    generateDaySamples(
      date,
      date === today ? todaySteps : generateDailySteps(date, today),
      endTime,
    ),
  );
}
