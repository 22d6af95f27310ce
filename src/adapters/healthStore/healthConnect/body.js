// Sleep, resting heart rate and weight in Health Connect.
import Constants from 'expo-constants';
import {
  aggregateGroupByPeriod,
  deleteRecordsByUuids,
  insertRecords,
  readRecords,
  RecordingMethod,
  SleepStageType,
} from 'react-native-health-connect';
import { getDayStartTime } from '../../../domain/dates';
import { assertPermission, createTimeRangeFilter } from './client';

const RECORD_TYPES = {
  sleep: 'SleepSession',
  restingHeartRate: 'RestingHeartRate',
  weight: 'Weight',
};

async function readAllPages(recordType, range) {
  const timeRangeFilter = createTimeRangeFilter(range);
  const records = [];
  let pageToken;
  // The last token is null, or '' on Android 13 and earlier.
  do {
    const page = await readRecords(recordType, { timeRangeFilter, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

function isAsleepStage({ stage }) {
  const { SLEEPING, LIGHT, DEEP, REM } = SleepStageType;
  return [SLEEPING, LIGHT, DEEP, REM].includes(stage);
}

function toSleepSample({ startTime, endTime }, isAsleep) {
  return { startTime: new Date(startTime), endTime: new Date(endTime), isAsleep };
}

/** A session without stages is all sleep. One with stages is time in bed around its asleep stages. */
async function readSleep(range) {
  const sessions = await readAllPages(RECORD_TYPES.sleep, range);
  return sessions.flatMap((session) => [
    toSleepSample(session, session.stages.length === 0),
    ...session.stages.filter(isAsleepStage).map((stage) => toSleepSample(stage, true)),
  ]);
}

/** A bucket's startTime is local and has no offset, and an empty bucket has an average of 0. */
async function readRestingHeartRates(range) {
  const buckets = await aggregateGroupByPeriod({
    recordType: RECORD_TYPES.restingHeartRate,
    timeRangeFilter: createTimeRangeFilter(range),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  return buckets
    .filter(({ result }) => result.BPM_AVG > 0)
    .map(({ startTime, result }) => ({
      time: getDayStartTime(startTime.slice(0, 10)),
      bpm: result.BPM_AVG,
    }));
}

function toWeightSample({ time, weight, metadata }) {
  const isOwnRecord = metadata.dataOrigin === Constants.expoConfig.android.package;
  return {
    id: metadata.id,
    time: new Date(time),
    kg: weight.inKilograms,
    clientId: isOwnRecord ? metadata.clientRecordId : null,
    version: metadata.clientRecordVersion,
    sourceName: null,
  };
}

const SAMPLE_READERS = {
  sleep: readSleep,
  restingHeartRate: readRestingHeartRates,
  weight: async (range) => (await readAllPages(RECORD_TYPES.weight, range)).map(toWeightSample),
};

export const bodyMethods = {
  async readSamples(type, range) {
    await assertPermission('read', RECORD_TYPES[type]);
    return SAMPLE_READERS[type](range);
  },

  async readLatestWeight() {
    await assertPermission('read', RECORD_TYPES.weight);
    const { records } = await readRecords(RECORD_TYPES.weight, {
      timeRangeFilter: { operator: 'before', endTime: new Date().toISOString() },
      ascendingOrder: false,
      pageSize: 1,
    });
    return records.length > 0 ? toWeightSample(records[0]) : null;
  },

  async saveWeight({ clientId, version, time, kg }) {
    await assertPermission('write', RECORD_TYPES.weight);
    await insertRecords([
      {
        recordType: RECORD_TYPES.weight,
        time: time.toISOString(),
        // The library reads an unknown unit, such as 'kg', as grams.
        weight: { value: kg, unit: 'kilograms' },
        metadata: {
          clientRecordId: clientId,
          clientRecordVersion: version,
          recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
        },
      },
    ]);
  },

  async deleteWeight(id) {
    await assertPermission('write', RECORD_TYPES.weight);
    await deleteRecordsByUuids(RECORD_TYPES.weight, [id], []);
  },
};
