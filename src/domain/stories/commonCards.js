// Cards that both stories use. A builder returns { type, ...figures }, or null without data. Its
// `sources` are { report, days, settings, today, workoutLogs, walkLogs, awards, challenges }, where
// `days` is the whole history through today.
import { sort, sum } from 'd3-array';
import { getBadge } from '../badges/definitions';
import { isDateInRange } from '../dates';
import { calculateProgress } from '../progress';
import { findComparisonRoute } from './routeComparison';

const TIER_ORDER = ['diamond', 'platinum', 'gold', 'silver', 'bronze'];

function selectRowsInRange(rows, range) {
  return rows.filter(({ date }) => isDateInRange(date, range));
}

/** Returns the Progress as it was when the report's period ended, or as it is now. */
export function calculateClosingProgress({ report, days, settings, today }) {
  const elapsedDays = days.filter(({ date }) => date <= report.range.endDate);
  return calculateProgress(elapsedDays, { settings, today });
}

export function buildDistanceCard({ report }) {
  const { distanceM, isDistanceEstimated } = report.statistics;
  return {
    type: 'distance',
    distanceM,
    isDistanceEstimated,
    route: findComparisonRoute(distanceM),
  };
}

export function buildBestDayCard({ report }) {
  const { date, steps, stepGoal } = report.statistics.bestDay;
  return { type: 'bestDay', date, steps, goalPercent: Math.floor((steps * 100) / stepGoal) };
}

export function buildWorkoutsCard({ report, workoutLogs, walkLogs }) {
  const workouts = selectRowsInRange(workoutLogs, report.range);
  const walks = selectRowsInRange(walkLogs, report.range);
  const logs = [...workouts, ...walks];
  if (logs.length === 0) return null;
  return {
    type: 'workouts',
    counts: {
      workouts: workouts.length,
      walks: walks.length,
      minutes: Math.round(sum(logs, (log) => log.activeSec) / 60),
      kcal: Math.round(sum(logs, (log) => log.kcal)),
    },
  };
}

export function buildBadgesCard({ report, awards }) {
  const periodAwards = sort(selectRowsInRange(awards, report.range), ({ badgeKey }) =>
    TIER_ORDER.indexOf(getBadge(badgeKey).tier),
  );
  if (periodAwards.length === 0) return null;
  return periodAwards.length === 1
    ? { type: 'badge', award: periodAwards[0] }
    : { type: 'badges', awards: periodAwards };
}

export function buildSummaryCard({ report }) {
  return {
    type: 'summary',
    statistics: report.statistics,
    bucketSteps: report.buckets.map(({ statistics }) => statistics.totalSteps),
  };
}
