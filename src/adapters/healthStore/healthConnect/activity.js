// Step, distance, energy and floor totals from Health Connect aggregates, which merge all sources.
import {
  aggregateGroupByDuration,
  aggregateGroupByPeriod,
  readRecords,
} from 'react-native-health-connect';
import { getDayRange, toLocalDate } from '../../../domain/dates';
import { createTimeRangeFilter, hasPermission, initializeClient } from './client';

const AGGREGATES = {
  steps: { recordType: 'Steps', getTotal: (result) => result.COUNT_TOTAL },
  distanceM: { recordType: 'Distance', getTotal: (result) => result.DISTANCE.inMeters },
  activeKcal: {
    recordType: 'ActiveCaloriesBurned',
    getTotal: (result) => result.ACTIVE_CALORIES_TOTAL.inKilocalories,
  },
  floors: { recordType: 'FloorsClimbed', getTotal: (result) => result.FLOORS_CLIMBED_TOTAL },
};
const DURATIONS = { hour: 'HOURS', minute: 'MINUTES' };
const HISTORY_START_DATE = '2010-01-01';

/** Resolves with [date, total] pairs. A period bucket's startTime is local and has no offset. */
async function aggregateByPeriod(metric, range, period) {
  const { recordType, getTotal } = AGGREGATES[metric];
  await initializeClient();
  const buckets = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: createTimeRangeFilter(range),
    timeRangeSlicer: { period, length: 1 },
  });
  return buckets.map(({ startTime, result }) => [startTime.slice(0, 10), getTotal(result)]);
}

export const activityMethods = {
  readDailySteps: async (range) =>
    Object.fromEntries(await aggregateByPeriod('steps', range, 'DAYS')),

  async readDailyTotals(metric, range) {
    if (!(await hasPermission('read', AGGREGATES[metric].recordType))) return {};
    return Object.fromEntries(await aggregateByPeriod(metric, range, 'DAYS'));
  },

  async readStepBuckets(date, interval) {
    await initializeClient();
    const buckets = await aggregateGroupByDuration({
      recordType: 'Steps',
      timeRangeFilter: createTimeRangeFilter(getDayRange(date)),
      timeRangeSlicer: { duration: DURATIONS[interval], length: 1 },
    });
    return buckets.map(({ startTime, result }) => ({
      startTime: new Date(startTime),
      steps: result.COUNT_TOTAL,
    }));
  },

  async readEarliestStepDate() {
    const range = { startDate: HISTORY_START_DATE, endDate: toLocalDate(new Date()) };
    await initializeClient();
    try {
      const { records } = await readRecords('Steps', {
        timeRangeFilter: createTimeRangeFilter(range),
        ascendingOrder: true,
        pageSize: 1,
      });
      return records.length > 0 ? toLocalDate(new Date(records[0].startTime)) : null;
    } catch (error) {
      // A zero-length record from another app fails raw reads but not aggregates.
      if (error.code !== 'ARGUMENT_VALIDATION_ERROR') throw error;
      const monthlyTotals = await aggregateByPeriod('steps', range, 'MONTHS');
      return monthlyTotals.find(([, steps]) => steps > 0)?.[0] ?? null;
    }
  },
};
