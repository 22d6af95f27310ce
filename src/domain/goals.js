// The step goal that applies to a date.
import { addDaysToDate, isDateInRange } from './dates';
import { parseBoundedInteger } from './digits';

export const STEP_GOAL_LIMITS = { min: 1000, max: 50000 };

/** Returns null unless `text` is a valid step goal. */
export function parseStepGoal(text) {
  return parseBoundedInteger(text, STEP_GOAL_LIMITS);
}

/** Appends `change`, replacing the entries dated on or after its effectiveDate. */
export function recordGoalChange(goalHistory, change) {
  const earlierEntries = goalHistory.filter((entry) => entry.effectiveDate < change.effectiveDate);
  const isUnchanged = earlierEntries.at(-1)?.stepGoal === change.stepGoal;
  return isUnchanged ? earlierEntries : [...earlierEntries, change];
}

/** Returns the Ramadan mode period that covers `date`, or undefined. */
export function findRamadanPeriod(settings, date) {
  return settings.ramadanPeriods.find((period) => isDateInRange(date, period));
}

/** Dates before the first entry of goalHistory use the first goal. */
export function getStepGoal(settings, date) {
  const { goalHistory } = settings;
  const entry =
    goalHistory.findLast(({ effectiveDate }) => effectiveDate <= date) ?? goalHistory[0];
  return findRamadanPeriod(settings, date)?.stepGoal ?? entry?.stepGoal ?? settings.stepGoal;
}

/** Returns the goal of each of the consecutive `dates`, looking it up only where it can change. */
export function listStepGoals(settings, dates) {
  const changeDates = new Set([
    dates[0],
    ...settings.goalHistory.map(({ effectiveDate }) => effectiveDate),
    ...settings.ramadanPeriods.flatMap(({ startDate, endDate }) => [
      startDate,
      addDaysToDate(endDate, 1),
    ]),
  ]);
  let stepGoal;
  return dates.map((date) => {
    if (changeDates.has(date)) stepGoal = getStepGoal(settings, date);
    return stepGoal;
  });
}
