// The Settings document: defaults and the effects of a change.
import { toLocalDate } from './dates';
import { parseBoundedInteger } from './digits';
import { recordGoalChange } from './goals';

export const MINUTES_GOAL_LIMITS = { min: 5, max: 300 };
export const REMINDER_INTERVAL_LIMITS = { min: 30, max: 180 };

/** The values of each enumerated setting, in display order. */
export const SETTING_VALUES = {
  language: ['ar', 'en'],
  units: ['metric', 'imperial'],
  sex: ['female', 'male'],
  iconColor: ['green', 'blue', 'orange', 'purple'],
  numberingSystem: ['latn', 'arab'],
  appearance: ['dark', 'light', 'system'],
  hijriOffsetDays: [-2, -1, 0, 1, 2],
};

export const DEFAULT_SETTINGS = {
  stepGoal: 8000,
  minutesGoal: 30,
  language: 'ar',
  units: 'metric',
  sex: 'male',
  iconColor: 'green',
  reminder: {
    enabled: false,
    intervalMin: 60,
    startHour: 9,
    endHour: 21,
    days: [0, 1, 2, 3, 4, 5, 6],
  },
  heightCm: null,
  numberingSystem: 'latn',
  appearance: 'dark',
  hijriOffsetDays: 0,
  isSoundEnabled: true,
  isVoiceEnabled: false,
  // null until the first onboarding ends.
  installDate: null,
  // [{ effectiveDate, stepGoal }], oldest first.
  goalHistory: [],
  restDates: [],
  isEarlierHistoryCounted: false,
  // [{ hijriYear, startDate, endDate, stepGoal, startHour, endHour }]. A null stepGoal keeps the
  // usual goal; the hours are the reminder window.
  ramadanPeriods: [],
  // null while the defaults are untouched.
  updatedAt: null,
};

/** Returns null unless `text` is a valid walking-time goal. */
export function parseMinutesGoal(text) {
  return parseBoundedInteger(text, MINUTES_GOAL_LIMITS);
}

/** updatedAt always increases, so a change wins over a value from a phone whose clock is ahead. */
function getNextUpdatedAt({ updatedAt }, time) {
  const minimumMs = updatedAt === null ? 0 : Date.parse(updatedAt) + 1;
  return new Date(Math.max(time.getTime(), minimumMs)).toISOString();
}

/** Returns `settings` with `changes` applied at `time`. A new stepGoal applies from that date. */
export function applySettingsChanges(settings, changes, time) {
  const nextSettings = { ...settings, ...changes, updatedAt: getNextUpdatedAt(settings, time) };
  if (changes.stepGoal !== undefined) {
    nextSettings.goalHistory = recordGoalChange(settings.goalHistory, {
      effectiveDate: toLocalDate(time),
      stepGoal: changes.stepGoal,
    });
  }
  return nextSettings;
}
