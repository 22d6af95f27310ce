// The target of a challenge, and what remains of it.
import { countDaysBetween } from '../dates';

// targetDayCount multiplies the daily average of the averagedDayCount days before the period.
export const PERIOD_RULES = {
  week: { targetDayCount: 7, averagedDayCount: 14 },
  month: { targetDayCount: 30, averagedDayCount: 30 },
};

const MIN_AVERAGED_DAY_COUNT = 3;
const PERCENT_PER_LEVEL = 5;
const MAX_SCALED_LEVEL = 10;

function roundToThousand(steps) {
  return Math.round(steps / 1000) * 1000;
}

export function getLevelIncreasePercent(level) {
  return PERCENT_PER_LEVEL * Math.min(level, MAX_SCALED_LEVEL);
}

/** `totalSteps` were taken over `dayCount` days. Returns 0 when they cannot set a target. */
export function calculateAverageTarget({ period, level, totalSteps, dayCount }) {
  if (dayCount < MIN_AVERAGED_DAY_COUNT) return 0;
  // Integers until the one division, so that an exact half rounds up.
  const percent = 100 + getLevelIncreasePercent(level);
  return roundToThousand(
    (PERIOD_RULES[period].targetDayCount * totalSteps * percent) / (dayCount * 100),
  );
}

export function calculateGoalTarget(stepGoal, dayCount) {
  return roundToThousand(stepGoal * dayCount);
}

/** Today is included, so the last day gives 1. */
export function countRemainingDays({ endDate }, today) {
  return countDaysBetween(today, endDate) + 1;
}

/**
 * Returns the daily total that wins when today and every later day reach it. remainingDayCount is
 * at least 2, and remainingSteps already has todaySteps subtracted.
 */
export function calculateRequiredDailySteps({ remainingSteps, todaySteps, remainingDayCount }) {
  const shareFromToday = (remainingSteps + todaySteps) / remainingDayCount;
  const shareFromTomorrow = remainingSteps / (remainingDayCount - 1);
  return Math.ceil(todaySteps < shareFromToday ? shareFromToday : shareFromTomorrow);
}
