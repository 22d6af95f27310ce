// Builds the inputs of the progress rules from a list of daily steps.
import { addDaysToDate } from '../src/domain/dates';
import { buildDaySummary } from '../src/domain/daySummary';
import { DEFAULT_SETTINGS } from '../src/domain/settings';

/**
 * Returns { pastDays, context, buildToday(steps) }. `dailySteps` start on `startDate`, which is the
 * default installDate, and today is the day after them. Every step measures one metre.
 */
export function buildStepHistory(startDate, dailySteps, settingsChanges = {}) {
  const settings = { ...DEFAULT_SETTINGS, installDate: startDate, ...settingsChanges };
  const today = addDaysToDate(startDate, dailySteps.length);

  function buildDay(date, steps) {
    const storedDays = { [date]: { steps, distanceM: steps, activeKcal: 0 } };
    return buildDaySummary(date, steps, { settings, storedDays, metGoals: {} });
  }

  return {
    pastDays: dailySteps.map((steps, index) => buildDay(addDaysToDate(startDate, index), steps)),
    context: { settings, today },
    buildToday: (steps) => buildDay(today, steps),
  };
}

export function repeatSteps(dayCount, steps) {
  return new Array(dayCount).fill(steps);
}
