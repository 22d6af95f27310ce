// Daily resting heart rates.
import { mean, rollup } from 'd3-array';
import { listDates, toLocalDate } from '../dates';

export function hasHeartRate({ bpm }) {
  return bpm > 0;
}

/** Ignores entries whose bpm is null. Returns undefined when no entry has a value. */
export function calculateAverageBpm(entries) {
  return mean(entries, ({ bpm }) => bpm);
}

/** Returns { date, bpm } for each date of `range`. A date without a sample has a null bpm. */
export function buildHeartRateDays(samples, range) {
  const bpmByDate = rollup(samples.filter(hasHeartRate), calculateAverageBpm, ({ time }) =>
    toLocalDate(time),
  );
  return listDates(range).map((date) => ({ date, bpm: bpmByDate.get(date) ?? null }));
}
