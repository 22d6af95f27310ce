/**
 * Sleep, resting heart rate and weight in HealthKit. Times are Dates and results are unordered.
 *
 * - readSamples('sleep', range): [{ startTime, endTime, isAsleep }]. Intervals can overlap, and one
 *   that is not asleep is time in bed.
 * - readSamples('restingHeartRate', range): [{ time, bpm }]. Dates without data are absent.
 * - readSamples('weight', range): [{ id, time, kg, clientId, version, sourceName }]. clientId is
 *   null for a sample of another app, and sourceName is null when the store does not name the app.
 * - readLatestWeight(): the newest weight sample, or null.
 * - saveWeight({ clientId, version, time, kg }): inserts a sample, or atomically replaces the one
 *   with the same clientId and a lower version.
 * - deleteWeight(id): deletes one of this app's samples.
 *
 * A call without its permission rejects with HealthPermissionError, except for a HealthKit read,
 * which resolves with this app's own samples only.
 */
import {
  AuthorizationStatus,
  authorizationStatusFor,
  CategoryValueSleepAnalysis,
  currentAppSource,
  deleteObjects,
  queryCategorySamples,
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
  saveQuantitySample,
} from '@kingstinct/react-native-healthkit';
import { getDayStartTime } from '../../../domain/dates';
import { HealthPermissionError } from '../../../domain/health/HealthPermissionError';
import { createDateFilter, SAMPLE_TYPES } from './types';

const NO_LIMIT = 0;

async function readSleep(range) {
  const samples = await queryCategorySamples(SAMPLE_TYPES.sleep, {
    limit: NO_LIMIT,
    filter: createDateFilter(range),
  });
  return samples
    .filter(({ value }) => value !== CategoryValueSleepAnalysis.awake)
    .map(({ startDate, endDate, value }) => ({
      startTime: startDate,
      endTime: endDate,
      isAsleep: value !== CategoryValueSleepAnalysis.inBed,
    }));
}

async function readRestingHeartRates(range) {
  const buckets = await queryStatisticsCollectionForQuantity(
    SAMPLE_TYPES.restingHeartRate,
    ['discreteAverage'],
    getDayStartTime(range.startDate),
    { day: 1 },
    { filter: createDateFilter(range), unit: 'count/min' },
  );
  return buckets
    .filter(({ averageQuantity }) => averageQuantity)
    .map(({ startDate, averageQuantity }) => ({ time: startDate, bpm: averageQuantity.quantity }));
}

async function queryWeights(options) {
  const samples = await queryQuantitySamples(SAMPLE_TYPES.weight, { unit: 'kg', ...options });
  const { bundleIdentifier } = currentAppSource();
  return samples.map(({ uuid, startDate, quantity, metadata, sourceRevision: { source } }) => {
    const ownMetadata = source.bundleIdentifier === bundleIdentifier ? metadata : {};
    return {
      id: uuid,
      time: startDate,
      kg: quantity,
      clientId: ownMetadata.HKMetadataKeySyncIdentifier ?? null,
      version: ownMetadata.HKMetadataKeySyncVersion ?? 0,
      sourceName: source.name,
    };
  });
}

const SAMPLE_READERS = {
  sleep: readSleep,
  restingHeartRate: readRestingHeartRates,
  weight: (range) => queryWeights({ limit: NO_LIMIT, filter: createDateFilter(range) }),
};

function assertWeightIsWritable() {
  if (authorizationStatusFor(SAMPLE_TYPES.weight) !== AuthorizationStatus.sharingAuthorized) {
    throw new HealthPermissionError('write', 'weight');
  }
}

export const bodyMethods = {
  readSamples: (type, range) => SAMPLE_READERS[type](range),

  async readLatestWeight() {
    const [sample] = await queryWeights({ limit: 1, ascending: false });
    return sample ?? null;
  },

  async saveWeight({ clientId, version, time, kg }) {
    assertWeightIsWritable();
    const savedSample = await saveQuantitySample(SAMPLE_TYPES.weight, 'kg', kg, time, time, {
      HKMetadataKeySyncIdentifier: clientId,
      HKMetadataKeySyncVersion: version,
      HKWasUserEntered: true,
    });
    if (!savedSample)
      throw new Error(`HealthKit did not save the weight with clientId ${clientId}`);
  },

  async deleteWeight(id) {
    assertWeightIsWritable();
    await deleteObjects(SAMPLE_TYPES.weight, { uuid: id });
  },
};
