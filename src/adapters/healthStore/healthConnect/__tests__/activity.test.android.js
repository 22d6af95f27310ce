import AsyncStorage from '@react-native-async-storage/async-storage';
import * as HealthConnect from 'react-native-health-connect';
import { accessMethods } from '../access';
import { activityMethods } from '../activity';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: {
    SDK_UNAVAILABLE: 1,
    SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
    SDK_AVAILABLE: 3,
  },
  aggregateGroupByDuration: jest.fn(),
  aggregateGroupByPeriod: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(async () => true),
  readRecords: jest.fn(),
  requestPermission: jest.fn(async () => []),
}));

const RANGE = { startDate: '2027-01-13', endDate: '2027-01-13' };
const TIME_RANGE_FILTER = {
  operator: 'between',
  startTime: new Date('2027-01-13T00:00').toISOString(),
  endTime: new Date('2027-01-14T00:00').toISOString(),
};

function grantReads(...recordTypes) {
  HealthConnect.getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  HealthConnect.getSdkStatus.mockResolvedValue(3);
  grantReads();
});

describe('reads', () => {
  test.each([
    ['steps', 'Steps', { COUNT_TOTAL: 42 }],
    ['distanceM', 'Distance', { DISTANCE: { inMeters: 42, inKilometers: 0.042 } }],
    [
      'activeKcal',
      'ActiveCaloriesBurned',
      { ACTIVE_CALORIES_TOTAL: { inKilocalories: 42, inCalories: 42000 } },
    ],
    ['floors', 'FloorsClimbed', { FLOORS_CLIMBED_TOTAL: 42 }],
  ])('aggregates daily %s up to the next local midnight', async (metric, recordType, result) => {
    grantReads(recordType);
    HealthConnect.aggregateGroupByPeriod.mockResolvedValue([
      { startTime: '2027-01-13T00:00', result },
    ]);

    expect(await activityMethods.readDailyTotals(metric, RANGE)).toEqual({ '2027-01-13': 42 });
    expect(HealthConnect.aggregateGroupByPeriod).toHaveBeenCalledWith({
      recordType,
      timeRangeFilter: TIME_RANGE_FILTER,
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    });
  });

  test('returns no totals for a metric that the user did not share', async () => {
    grantReads('Steps');

    expect(await activityMethods.readDailyTotals('floors', RANGE)).toEqual({});
  });

  test('rejects when the step aggregate fails', async () => {
    HealthConnect.aggregateGroupByPeriod.mockRejectedValue({ code: 'SERVICE_UNAVAILABLE' });

    await expect(activityMethods.readDailySteps(RANGE)).rejects.toEqual({
      code: 'SERVICE_UNAVAILABLE',
    });
  });

  test('reads hour buckets as instants', async () => {
    HealthConnect.aggregateGroupByDuration.mockResolvedValue([
      { startTime: '2027-01-13T06:00:00Z', zoneOffset: '+03:00', result: { COUNT_TOTAL: 500 } },
    ]);

    expect(await activityMethods.readStepBuckets('2027-01-13', 'hour')).toEqual([
      { startTime: new Date('2027-01-13T06:00:00Z'), steps: 500 },
    ]);
    expect(HealthConnect.aggregateGroupByDuration).toHaveBeenCalledWith({
      recordType: 'Steps',
      timeRangeFilter: TIME_RANGE_FILTER,
      timeRangeSlicer: { duration: 'HOURS', length: 1 },
    });
  });

  test('reads the earliest date from the first record', async () => {
    HealthConnect.readRecords.mockResolvedValue({
      records: [{ startTime: '2024-03-02T12:00:00Z', count: 7 }],
    });

    expect(await activityMethods.readEarliestStepDate()).toBe('2024-03-02');
  });

  test('finds the earliest month from aggregates when a record is invalid', async () => {
    HealthConnect.readRecords.mockRejectedValue({ code: 'ARGUMENT_VALIDATION_ERROR' });
    HealthConnect.aggregateGroupByPeriod.mockResolvedValue([
      { startTime: '2024-02-01T00:00', result: { COUNT_TOTAL: 0 } },
      { startTime: '2024-03-01T00:00', result: { COUNT_TOTAL: 9000 } },
    ]);

    expect(await activityMethods.readEarliestStepDate()).toBe('2024-03-01');
  });
});

describe('access', () => {
  test.each([1, 2])('is providerMissing for SDK status %i', async (sdkStatus) => {
    HealthConnect.getSdkStatus.mockResolvedValue(sdkStatus);

    expect(await accessMethods.getAccessState()).toBe('providerMissing');
  });

  test('is notRequested before the prompt', async () => {
    expect(await accessMethods.getAccessState()).toBe('notRequested');
  });

  test('is denied after a prompt that did not grant Steps', async () => {
    await accessMethods.requestAccess();

    expect(await accessMethods.getAccessState()).toBe('denied');
  });

  test('is granted with the Steps permission', async () => {
    grantReads('Steps');

    expect(await accessMethods.getAccessState()).toBe('granted');
  });

  test('requests history and background access in a second prompt', async () => {
    grantReads('Steps');

    await accessMethods.requestAccess();

    expect(HealthConnect.requestPermission).toHaveBeenNthCalledWith(2, [
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    ]);
  });
});
