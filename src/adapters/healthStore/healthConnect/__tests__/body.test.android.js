import * as HealthConnect from 'react-native-health-connect';
import { HealthPermissionError } from '../../../../domain/health/HealthPermissionError';
import { bodyMethods } from '../body';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.mamsha' } } }));
jest.mock('react-native-health-connect', () => ({
  RecordingMethod: { RECORDING_METHOD_MANUAL_ENTRY: 3 },
  SleepStageType: { UNKNOWN: 0, AWAKE: 1, SLEEPING: 2, OUT_OF_BED: 3, LIGHT: 4, DEEP: 5, REM: 6 },
  aggregateGroupByPeriod: jest.fn(async () => []),
  deleteRecordsByUuids: jest.fn(async () => {}),
  getGrantedPermissions: jest.fn(async () => [
    { accessType: 'read', recordType: 'SleepSession' },
    { accessType: 'read', recordType: 'RestingHeartRate' },
    { accessType: 'read', recordType: 'Weight' },
    { accessType: 'write', recordType: 'Weight' },
  ]),
  initialize: jest.fn(async () => true),
  insertRecords: jest.fn(async () => ['a1']),
  readRecords: jest.fn(async () => ({ records: [], pageToken: null })),
}));

const RANGE = { startDate: '2027-01-12', endDate: '2027-01-13' };
const RANGE_FILTER = {
  operator: 'between',
  startTime: new Date('2027-01-12T00:00').toISOString(),
  endTime: new Date('2027-01-14T00:00').toISOString(),
};
const WEIGHT = { clientId: 'entry-1', version: 3, time: new Date('2027-01-12T04:00Z'), kg: 72.5 };

function createWeightRecord(dataOrigin = 'app.mamsha') {
  return {
    time: '2027-01-12T04:00:00Z',
    weight: { inGrams: 72500, inKilograms: 72.5 },
    metadata: { id: 'a1', dataOrigin, clientRecordId: 'entry-1', clientRecordVersion: 3 },
  };
}

function mockPage(records, pageToken = null) {
  HealthConnect.readRecords.mockResolvedValueOnce({ records, pageToken });
}

beforeEach(() => jest.clearAllMocks());

describe('sleep', () => {
  const createInterval = (startHour, endHour) => ({
    startTime: `2027-01-13T0${startHour}:00:00Z`,
    endTime: `2027-01-13T0${endHour}:00:00Z`,
  });

  async function readHourIntervals(stages) {
    mockPage([{ ...createInterval(0, 7), stages }]);
    const samples = await bodyMethods.readSamples('sleep', RANGE);
    return samples.map(({ startTime, endTime, isAsleep }) => [
      startTime.getUTCHours(),
      endTime.getUTCHours(),
      isAsleep,
    ]);
  }

  test('counts a session without stages as sleep', async () => {
    expect(await readHourIntervals([])).toEqual([[0, 7, true]]);
  });

  test('counts only the stages 2, 4, 5 and 6 as sleep', async () => {
    const stages = [0, 1, 2, 3, 4, 5, 6].map((stage) => ({
      ...createInterval(stage, stage + 1),
      stage,
    }));

    expect(await readHourIntervals(stages)).toEqual([
      [0, 7, false],
      [2, 3, true],
      [4, 5, true],
      [5, 6, true],
      [6, 7, true],
    ]);
  });

  test('requests pages until the token is empty', async () => {
    mockPage([], 'second');
    mockPage([], '');

    await bodyMethods.readSamples('sleep', RANGE);

    expect(HealthConnect.readRecords.mock.calls).toEqual([
      ['SleepSession', { timeRangeFilter: RANGE_FILTER }],
      ['SleepSession', { timeRangeFilter: RANGE_FILTER, pageToken: 'second' }],
    ]);
  });
});

describe('resting heart rate', () => {
  test('aggregates by day', async () => {
    await bodyMethods.readSamples('restingHeartRate', RANGE);

    expect(HealthConnect.aggregateGroupByPeriod).toHaveBeenCalledWith({
      recordType: 'RestingHeartRate',
      timeRangeFilter: RANGE_FILTER,
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    });
  });

  test('discards the average of 0 that an empty bucket has', async () => {
    HealthConnect.aggregateGroupByPeriod.mockResolvedValueOnce([
      { startTime: '2027-01-12T00:00', result: { BPM_AVG: 0 } },
      { startTime: '2027-01-13T00:00', result: { BPM_AVG: 62 } },
    ]);

    expect(await bodyMethods.readSamples('restingHeartRate', RANGE)).toEqual([
      { time: new Date('2027-01-13T00:00'), bpm: 62 },
    ]);
  });
});

describe('weight', () => {
  test('returns the records of every page', async () => {
    mockPage(new Array(1000).fill(createWeightRecord()), 'second');
    mockPage([createWeightRecord()]);

    expect(await bodyMethods.readSamples('weight', RANGE)).toHaveLength(1001);
  });

  test('returns the client record id and version of its own record', async () => {
    mockPage([createWeightRecord()]);

    expect(await bodyMethods.readSamples('weight', RANGE)).toEqual([
      { ...WEIGHT, id: 'a1', sourceName: null },
    ]);
  });

  test('returns no clientId for the record of another app', async () => {
    mockPage([createWeightRecord('com.example.scale')]);

    expect(await bodyMethods.readLatestWeight()).toMatchObject({ kg: 72.5, clientId: null });
  });

  test('requests only the newest record for the latest weight', async () => {
    jest.setSystemTime(new Date('2027-01-13T15:30Z'));

    await bodyMethods.readLatestWeight();

    expect(HealthConnect.readRecords).toHaveBeenCalledWith('Weight', {
      timeRangeFilter: { operator: 'before', endTime: '2027-01-13T15:30:00.000Z' },
      ascendingOrder: false,
      pageSize: 1,
    });
  });

  test('has no latest weight in an empty store', async () => {
    expect(await bodyMethods.readLatestWeight()).toBeNull();
  });

  test('saves a manual entry in kilograms with its client record id', async () => {
    await bodyMethods.saveWeight(WEIGHT);

    expect(HealthConnect.insertRecords).toHaveBeenCalledWith([
      {
        recordType: 'Weight',
        time: '2027-01-12T04:00:00.000Z',
        weight: { value: 72.5, unit: 'kilograms' },
        metadata: { clientRecordId: 'entry-1', clientRecordVersion: 3, recordingMethod: 3 },
      },
    ]);
  });

  test('deletes by record id', async () => {
    await bodyMethods.deleteWeight('a1');

    expect(HealthConnect.deleteRecordsByUuids).toHaveBeenCalledWith('Weight', ['a1'], []);
  });
});

test.each([
  ['readSamples', ['sleep', RANGE]],
  ['saveWeight', [WEIGHT]],
  ['deleteWeight', ['a1']],
])('%s rejects when only reading Weight is granted', async (methodName, args) => {
  HealthConnect.getGrantedPermissions.mockResolvedValueOnce([
    { accessType: 'read', recordType: 'Weight' },
  ]);

  await expect(bodyMethods[methodName](...args)).rejects.toBeInstanceOf(HealthPermissionError);
});
