// The Settings document: defaults and the effects of a change.
import { toLocalDate } from './dates';
import { recordGoalChange } from './goals';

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

/** Returns `settings` with `changes` applied at `time`. A new stepGoal applies from that date. */
export function applySettingsChanges(settings, changes, time) {
  const nextSettings = { ...settings, ...changes, updatedAt: time.toISOString() };
  if (changes.stepGoal !== undefined) {
    nextSettings.goalHistory = recordGoalChange(settings.goalHistory, {
      effectiveDate: toLocalDate(time),
      stepGoal: changes.stepGoal,
    });
  }
  return nextSettings;
}
