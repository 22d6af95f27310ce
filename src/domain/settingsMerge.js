// Combines the local Settings document with one from the cloud or from a backup.
import { sort, union } from 'd3-array';
import { recordGoalChange } from './goals';
import { applySettingsChanges, DEFAULT_SETTINGS } from './settings';

const ONBOARDING_SETTING_NAMES = ['language', 'sex', 'stepGoal'];

function mergeGoalHistories(earlierHistory, laterHistory) {
  if (laterHistory.length === 0) return earlierHistory;
  const [{ effectiveDate, stepGoal }, ...laterChanges] = laterHistory;
  const replacedEntry = earlierHistory.findLast((entry) => entry.effectiveDate <= effectiveDate);
  // A higher goal chosen in the second onboarding must not break the streak of the first install.
  const onboardingEntry = {
    effectiveDate,
    stepGoal: Math.min(stepGoal, replacedEntry?.stepGoal ?? stepGoal),
  };
  const entries = [...earlierHistory, onboardingEntry, ...laterChanges];
  return sort(entries, (entry) => entry.effectiveDate).reduce(recordGoalChange, []);
}

/** Returns the preferences of `winner` with the history of both. Its goal applies from `time`. */
function mergeHistories(winner, loser, time) {
  // d3's sort puts a null installDate last.
  const [earlier, later] = sort([winner, loser], (settings) => settings.installDate);
  const winnerYears = winner.ramadanPeriods.map((period) => period.hijriYear);
  const ramadanPeriods = [
    ...loser.ramadanPeriods.filter((period) => !winnerYears.includes(period.hijriYear)),
    ...winner.ramadanPeriods,
  ];
  const mergedSettings = {
    ...winner,
    installDate: earlier.installDate,
    goalHistory: mergeGoalHistories(earlier.goalHistory, later.goalHistory),
    restDates: sort(union(winner.restDates, loser.restDates)),
    ramadanPeriods: sort(ramadanPeriods, (period) => period.hijriYear),
    isEarlierHistoryCounted: winner.isEarlierHistoryCounted || loser.isEarlierHistoryCounted,
    heightCm: winner.heightCm ?? loser.heightCm,
    updatedAt: loser.updatedAt > winner.updatedAt ? loser.updatedAt : winner.updatedAt,
  };
  return applySettingsChanges(mergedSettings, { stepGoal: winner.stepGoal }, time);
}

/** Returns true when the unvalidated `cloudValue` is an earlier state of `localSettings`. */
export function isOutdatedCopy(cloudValue, localSettings) {
  return (
    cloudValue.installDate === localSettings.installDate &&
    Date.parse(cloudValue.updatedAt) < Date.parse(localSettings.updatedAt)
  );
}

/**
 * The latest updatedAt wins. Documents with different installDate values come from installs that
 * have not synced yet, so their histories are combined.
 */
export function mergeCloudSettings(localSettings, cloudSettings, time) {
  if (localSettings.updatedAt === null) return cloudSettings;
  if (localSettings.installDate === null) {
    // Onboarding is in progress, so only the answers given so far override the cloud.
    const answers = ONBOARDING_SETTING_NAMES.filter(
      (name) => localSettings[name] !== DEFAULT_SETTINGS[name],
    ).map((name) => [name, localSettings[name]]);
    return mergeHistories(
      { ...cloudSettings, ...Object.fromEntries(answers) },
      localSettings,
      time,
    );
  }
  const [loser, winner] = sort([cloudSettings, localSettings], (settings) => settings.updatedAt);
  return winner.installDate === loser.installDate ? winner : mergeHistories(winner, loser, time);
}

/** An import is an explicit request, so the backup's preferences win whatever their updatedAt. */
export function mergeBackupSettings(localSettings, backupSettings, time) {
  return mergeHistories(backupSettings, localSettings, time);
}
