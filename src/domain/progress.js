// Lifetime totals, level and streaks, derived from day summaries.
import { getEarlierDate } from './dates';

export const MAX_LEVEL = 50;
const LEVEL_STEP_UNIT = 50000;

const EMPTY_PROGRESS = {
  lifetimeSteps: 0,
  level: 1,
  currentStreak: 0,
  bestStreak: 0,
  bestDaySteps: 0,
  bestDayDate: null,
  firstStepDate: null,
  lastComputedDate: null,
};

export function calculateLevel(lifetimeSteps) {
  return Math.min(MAX_LEVEL, Math.floor(Math.sqrt(lifetimeSteps / LEVEL_STEP_UNIT)) + 1);
}

/** Returns the lifetime steps at which `level` starts. */
export function getLevelThreshold(level) {
  return (level - 1) ** 2 * LEVEL_STEP_UNIT;
}

/** Streaks and badges count from installDate, unless the user chose to count earlier history. */
export function isCountedDate(settings, date) {
  return settings.isEarlierHistoryCounted || date >= settings.installDate;
}

/** Returns the streak after a completed `day`. A rest day below the goal leaves it unchanged. */
export function advanceStreak(streak, day) {
  if (day.goalMet) return streak + 1;
  return day.isRestDay ? streak : 0;
}

/**
 * Adds consecutive `days` to `baseProgress`. A day from `today` on, or from `syncDate` on, can
 * still gain steps and so breaks no streak. Passing the progress of the past days as `baseProgress`
 * makes a live update constant-time.
 */
export function calculateProgress(
  days,
  { settings, today, syncDate },
  baseProgress = EMPTY_PROGRESS,
) {
  const progress = { ...baseProgress };
  const firstOpenDate = getEarlierDate(today, syncDate ?? today);
  for (const day of days) {
    progress.lifetimeSteps += day.steps;
    progress.lastComputedDate = day.date;
    if (day.steps > progress.bestDaySteps) {
      progress.bestDaySteps = day.steps;
      progress.bestDayDate = day.date;
      progress.firstStepDate ??= day.date;
    }
    if (isCountedDate(settings, day.date) && (day.goalMet || day.date < firstOpenDate)) {
      progress.currentStreak = advanceStreak(progress.currentStreak, day);
      progress.bestStreak = Math.max(progress.bestStreak, progress.currentStreak);
    }
  }
  progress.level = calculateLevel(progress.lifetimeSteps);
  return progress;
}
