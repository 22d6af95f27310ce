// Sleep, resting heart rate and weight in HealthKit.
import {
  CategoryValueSleepAnalysis,
  currentAppSource,
  deleteObjects,
  queryCategorySamples,
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
  saveQuantitySample,
} from '@kingstinct/react-native-healthkit';
import { getDayStartTime } from '../../../domain/dates';
import { createDateFilter, SAMPLE_TYPES } from './types';
import { assertWritePermission } from './writePermission';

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

export const bodyMethods = {
  readSamples: (type, range) => SAMPLE_READERS[type](range),

  async readLatestWeight() {
    const [sample] = await queryWeights({ limit: 1, ascending: false });
    return sample ?? null;
  },

  async saveWeight({ clientId, version, time, kg }) {
    assertWritePermission(SAMPLE_TYPES.weight);
    const savedSample = await saveQuantitySample(SAMPLE_TYPES.weight, 'kg', kg, time, time, {
      HKMetadataKeySyncIdentifier: clientId,
      HKMetadataKeySyncVersion: version,
      HKWasUserEntered: true,
    });
    if (!savedSample)
      throw new Error(`HealthKit did not save the weight with clientId ${clientId}`);
  },

  async deleteWeight(id) {
    assertWritePermission(SAMPLE_TYPES.weight);
    await deleteObjects(SAMPLE_TYPES.weight, { uuid: id });
  },
};
