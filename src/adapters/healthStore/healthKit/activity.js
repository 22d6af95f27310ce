// Step, distance, energy and floor totals from HealthKit statistics, which merge all sources.
import {
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
} from '@kingstinct/react-native-healthkit';
import { getDayRange, getDayStartTime, isDateInRange, toLocalDate } from '../../../domain/dates';
import { createDateFilter, SAMPLE_TYPES } from './types';

// Without an explicit unit, HealthKit answers in the user's preferred unit.
const UNITS = { steps: 'count', distanceM: 'm', activeKcal: 'kcal', floors: 'count' };
// Buckets start at the anchor's clock time, so it is a date whose midnight no time zone skips.
const ANCHOR_DATE = '2024-01-15';

async function querySums(metric, range, interval) {
  const buckets = await queryStatisticsCollectionForQuantity(
    SAMPLE_TYPES[metric],
    ['cumulativeSum'],
    getDayStartTime(ANCHOR_DATE),
    { [interval]: 1 },
    { filter: createDateFilter(range), unit: UNITS[metric] },
  );
  // A sample that crosses an end of the range also produces a partial bucket outside it.
  return buckets.filter(
    ({ startDate, sumQuantity }) => sumQuantity && isDateInRange(toLocalDate(startDate), range),
  );
}

async function readDailyTotals(metric, range) {
  const buckets = await querySums(metric, range, 'day');
  return Object.fromEntries(
    buckets.map(({ startDate, sumQuantity }) => [toLocalDate(startDate), sumQuantity.quantity]),
  );
}

export const activityMethods = {
  readDailyTotals,
  readDailySteps: (range) => readDailyTotals('steps', range),

  async readStepBuckets(date, interval) {
    const buckets = await querySums('steps', getDayRange(date), interval);
    return buckets.map(({ startDate, sumQuantity }) => ({
      startTime: startDate,
      steps: sumQuantity.quantity,
    }));
  },

  async readEarliestStepDate() {
    const [sample] = await queryQuantitySamples(SAMPLE_TYPES.steps, {
      limit: 1,
      ascending: true,
      unit: UNITS.steps,
    });
    return sample ? toLocalDate(sample.startDate) : null;
  },
};
