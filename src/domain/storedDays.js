// The cached copy of the health store's daily totals: an object keyed by date, with values
// { steps, distanceM, activeKcal, floors, walkingMinutes?, measuredSteps? }. measuredSteps is the
// step total at the time walkingMinutes was measured.
import { listDates } from './dates';

const DAILY_METRICS = ['steps', 'distanceM', 'activeKcal', 'floors'];

/**
 * Returns the entries of `range` that differ from `storedDays`. `totalsByMetric` maps each metric
 * to { [date]: total }, where a missing date means 0.
 */
export function findChangedDays(storedDays, range, totalsByMetric) {
  const changedDays = {};
  for (const date of listDates(range)) {
    const storedDay = storedDays[date];
    const totals = {};
    for (const metric of DAILY_METRICS) {
      totals[metric] = Math.round(totalsByMetric[metric][date] ?? 0);
    }
    if (DAILY_METRICS.some((metric) => totals[metric] !== (storedDay?.[metric] ?? 0))) {
      changedDays[date] = { ...storedDay, ...totals };
    }
  }
  return changedDays;
}

export function needsMinuteMeasurement(storedDay) {
  return storedDay !== undefined && storedDay.measuredSteps !== storedDay.steps;
}

export function hasMetricSource(storedDays, metric) {
  return Object.values(storedDays).some((storedDay) => storedDay[metric] > 0);
}
