// Turns overlapping sleep samples into one night and its naps per date.
import { greatest, group, sort, sum } from 'd3-array';
import { listDates, toLocalDate } from '../dates';

export const SHORT_NIGHT_MINUTES = 360;
const MINUTE_MS = 60000;
const PERIOD_GAP_MS = 180 * MINUTE_MS;

/** Joins samples less than PERIOD_GAP_MS apart. durationMs is their union, without the gaps. */
function mergeIntoPeriods(samples) {
  const periods = [];
  for (const { startTime, endTime, isAsleep } of sort(samples, (sample) => sample.startTime)) {
    const period = periods.at(-1);
    if (!period || startTime - period.endTime >= PERIOD_GAP_MS) {
      periods.push({ startTime, endTime, isAsleep, durationMs: endTime - startTime });
    } else if (endTime > period.endTime) {
      period.durationMs += endTime - Math.max(startTime, period.endTime);
      period.endTime = endTime;
    }
  }
  return periods;
}

/** Time in bed counts only where no source measured sleep during it. */
function listSleepPeriods(samples) {
  const asleepPeriods = mergeIntoPeriods(samples.filter(({ isAsleep }) => isAsleep));
  const inBedPeriods = mergeIntoPeriods(samples.filter(({ isAsleep }) => !isAsleep)).filter(
    ({ startTime, endTime }) =>
      !asleepPeriods.some((period) => period.startTime < endTime && period.endTime > startTime),
  );
  return [...asleepPeriods, ...inBedPeriods].filter(({ durationMs }) => durationMs >= MINUTE_MS);
}

/**
 * Returns { date, minutes, napMinutes, startTime, endTime, isInBedOnly } for each date of `range`.
 * The night is the longest period that ends on the date. Without one, `minutes` is null.
 */
export function buildSleepNights(samples, range) {
  const periodsByDate = group(listSleepPeriods(samples), ({ endTime }) => toLocalDate(endTime));
  return listDates(range).map((date) => {
    const periods = periodsByDate.get(date);
    if (!periods) return { date, minutes: null, napMinutes: 0 };
    const night = greatest(periods, ({ durationMs }) => durationMs);
    const naps = periods.filter((period) => period !== night && period.isAsleep);
    return {
      date,
      minutes: Math.floor(night.durationMs / MINUTE_MS),
      napMinutes: Math.floor(sum(naps, ({ durationMs }) => durationMs) / MINUTE_MS),
      startTime: night.startTime,
      endTime: night.endTime,
      isInBedOnly: !night.isAsleep,
    };
  });
}

export function isRecordedNight({ minutes }) {
  return minutes !== null;
}

export function isShortNight(night) {
  return isRecordedNight(night) && night.minutes < SHORT_NIGHT_MINUTES;
}
