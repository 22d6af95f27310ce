// Progress toward locked badges. `totals` merges those of the step and event evaluations.
import { greatest } from 'd3-array';
import { listBadges } from './definitions';

// Their progress is a personal best or depends on the calendar, so it suggests no next step.
const NON_CUMULATIVE_KINDS = ['record', 'daySteps', 'seasonal'];

/**
 * Returns { value, target } in the unit of the badge's threshold. It returns null for a seasonal
 * badge, and for the record badge until a completed day reaches its threshold.
 */
export function getBadgeProgress({ kind, threshold }, totals) {
  switch (kind) {
    case 'seasonal':
      return null;
    case 'distance':
      return { value: totals.distanceM / 1000, target: threshold };
    case 'record':
      return totals.pastRecord >= threshold
        ? { value: totals.todaySteps, target: totals.pastRecord + 1 }
        : null;
    default:
      return { value: totals[kind] ?? 0, target: threshold };
  }
}

/** Returns 0 to 1. */
export function getProgressRatio(badge, totals) {
  const progress = getBadgeProgress(badge, totals);
  return progress ? Math.min(1, progress.value / progress.target) : 0;
}

/** Returns the started, locked badge with the highest progress, or undefined. */
export function findClosestBadge(awards, totals) {
  const earnedKeys = new Set(awards.map(({ badgeKey }) => badgeKey));
  const candidates = listBadges().filter(
    (badge) =>
      !earnedKeys.has(badge.key) &&
      !NON_CUMULATIVE_KINDS.includes(badge.kind) &&
      getProgressRatio(badge, totals) > 0,
  );
  return greatest(candidates, (badge) => getProgressRatio(badge, totals));
}
