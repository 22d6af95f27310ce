// Aggregates step samples as the real stores do: prorated over buckets, overlapping devices merged.
// A sample is { startTime, endTime, count, distanceM?, activeKcal?, floors?, device? }.
import { bisectRight, min, range as listNumbers } from 'd3-array';
import {
  getDayRange,
  getDayStartTime,
  listDates,
  toLocalDate,
  toTimeRange,
} from '../../../src/domain/dates';

const INTERVAL_MS = { hour: 3600000, minute: 60000 };

function parseSample({ startTime, endTime, ...values }) {
  const startMs = new Date(startTime).getTime();
  return { ...values, startMs, endMs: Math.max(startMs + 1, new Date(endTime).getTime()) };
}

/** A watch sample has priority over the phone samples that it overlaps. */
function deduplicateSamples(samples) {
  const watchSamples = samples.filter(({ device }) => device === 'watch');
  return samples.filter(
    ({ device, startMs, endMs }) =>
      device === 'watch' ||
      !watchSamples.some((watch) => watch.startMs < endMs && watch.endMs > startMs),
  );
}

/** Returns the total of `field` between each two consecutive `boundariesMs`. */
function sumIntoBuckets(samples, field, boundariesMs) {
  const totals = new Array(boundariesMs.length - 1).fill(0);
  for (const { startMs, endMs, [field]: value = 0 } of samples) {
    let index = Math.max(0, bisectRight(boundariesMs, startMs) - 1);
    for (; index < totals.length && boundariesMs[index] < endMs; index += 1) {
      const overlapMs =
        Math.min(endMs, boundariesMs[index + 1]) - Math.max(startMs, boundariesMs[index]);
      totals[index] += (value * overlapMs) / (endMs - startMs);
    }
  }
  return totals;
}

export function createActivityMethods({ scenario, fakeStore, simulateCall }) {
  let samples = [];

  function insertSamples(stepSamples) {
    samples = deduplicateSamples([...samples, ...stepSamples.map(parseSample)]);
  }

  // As on iOS, a denied read succeeds and finds nothing.
  async function readSamples() {
    return (await simulateCall()) ? samples : [];
  }

  async function readDailyTotals(field, range) {
    const dates = listDates(range);
    const boundariesMs = [...dates.map(getDayStartTime), toTimeRange(range).endTime].map(Number);
    const totals = sumIntoBuckets(await readSamples(), field, boundariesMs);
    return Object.fromEntries(
      dates.map((date, index) => [date, totals[index]]).filter(([, total]) => total > 0),
    );
  }

  insertSamples([...(scenario.stepSamples ?? []), ...fakeStore.getState().addedStepSamples]);

  return {
    readDailyTotals,
    readDailySteps: (range) => readDailyTotals('count', range),

    async readStepBuckets(date, interval) {
      const { startTime, endTime } = toTimeRange(getDayRange(date));
      const boundariesMs = listNumbers(
        startTime.getTime(),
        endTime.getTime() + 1,
        INTERVAL_MS[interval],
      );
      return sumIntoBuckets(await readSamples(), 'count', boundariesMs)
        .map((steps, index) => ({ startTime: new Date(boundariesMs[index]), steps }))
        .filter(({ steps }) => steps > 0);
    },

    async readEarliestStepDate() {
      const earliestMs = min(await readSamples(), ({ startMs }) => startMs);
      return earliestMs === undefined ? null : toLocalDate(new Date(earliestMs));
    },

    hasStepSamples: () => samples.length > 0,

    addStepSamples(stepSamples) {
      insertSamples(stepSamples);
      fakeStore.setState(({ addedStepSamples }) => ({
        addedStepSamples: [...addedStepSamples, ...stepSamples],
      }));
    },

    /** Replaces every sample until the next reload, to simulate deletions. */
    replaceStepSamples(stepSamples) {
      samples = [];
      insertSamples(stepSamples);
    },
  };
}
