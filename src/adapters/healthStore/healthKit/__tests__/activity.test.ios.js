import * as HealthKit from '@kingstinct/react-native-healthkit';
import { accessMethods } from '../access';
import { activityMethods } from '../activity';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  authorizationStatusFor: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const RANGE = { startDate: '2027-01-12', endDate: '2027-01-13' };

function createStatistics(startTime, quantity) {
  const sumQuantity = quantity && { unit: 'count', quantity };
  return { startDate: new Date(startTime), sumQuantity, sources: [] };
}

beforeEach(() => {
  HealthKit.isHealthDataAvailable.mockReturnValue(true);
  HealthKit.getRequestStatusForAuthorization.mockResolvedValue(2);
  HealthKit.authorizationStatusFor.mockReturnValue(2);
  HealthKit.queryQuantitySamples.mockResolvedValue([]);
  HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([]);
});

describe('reads', () => {
  test.each([
    ['steps', 'HKQuantityTypeIdentifierStepCount', 'count'],
    ['distanceM', 'HKQuantityTypeIdentifierDistanceWalkingRunning', 'm'],
    ['activeKcal', 'HKQuantityTypeIdentifierActiveEnergyBurned', 'kcal'],
    ['floors', 'HKQuantityTypeIdentifierFlightsClimbed', 'count'],
  ])('queries daily %s up to the next local midnight', async (metric, type, unit) => {
    await activityMethods.readDailyTotals(metric, RANGE);

    expect(HealthKit.queryStatisticsCollectionForQuantity).toHaveBeenLastCalledWith(
      type,
      ['cumulativeSum'],
      new Date('2024-01-15T00:00'),
      { day: 1 },
      {
        filter: {
          date: { startDate: new Date('2027-01-12T00:00'), endDate: new Date('2027-01-14T00:00') },
        },
        unit,
      },
    );
  });

  test('drops buckets without a sum or outside the range', async () => {
    HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([
      createStatistics('2027-01-11T00:00', 12),
      createStatistics('2027-01-12T00:00', undefined),
      createStatistics('2027-01-13T00:00', 4120.4),
    ]);

    expect(await activityMethods.readDailySteps(RANGE)).toEqual({ '2027-01-13': 4120.4 });
  });

  test('reads minute buckets', async () => {
    HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([
      createStatistics('2027-01-13T09:05', 88),
    ]);

    const buckets = await activityMethods.readStepBuckets('2027-01-13', 'minute');

    expect(HealthKit.queryStatisticsCollectionForQuantity.mock.lastCall[3]).toEqual({ minute: 1 });
    expect(buckets).toEqual([{ startTime: new Date('2027-01-13T09:05'), steps: 88 }]);
  });

  test('reads the earliest date from one ascending sample', async () => {
    HealthKit.queryQuantitySamples.mockResolvedValue([
      { startDate: new Date('2019-05-04T00:30'), quantity: 9 },
    ]);

    expect(await activityMethods.readEarliestStepDate()).toBe('2019-05-04');
    expect(HealthKit.queryQuantitySamples).toHaveBeenLastCalledWith(
      'HKQuantityTypeIdentifierStepCount',
      { limit: 1, ascending: true, unit: 'count' },
    );
  });
});

describe('getAccessState', () => {
  test('is providerMissing without health data', async () => {
    HealthKit.isHealthDataAvailable.mockReturnValue(false);

    expect(await accessMethods.getAccessState()).toBe('providerMissing');
  });

  test('is notRequested before the prompt', async () => {
    HealthKit.getRequestStatusForAuthorization.mockResolvedValue(1);

    expect(await accessMethods.getAccessState()).toBe('notRequested');
  });

  test('is granted when a step sample is readable, even with every write denied', async () => {
    HealthKit.queryQuantitySamples.mockResolvedValue([{ startDate: new Date('2019-05-04T00:30') }]);
    HealthKit.authorizationStatusFor.mockReturnValue(1);

    expect(await accessMethods.getAccessState()).toBe('granted');
  });

  test('is unverified without step samples', async () => {
    expect(await accessMethods.getAccessState()).toBe('unverified');
  });

  test('is denied without step samples when every write is denied', async () => {
    HealthKit.authorizationStatusFor.mockReturnValue(1);

    expect(await accessMethods.getAccessState()).toBe('denied');
  });

  test('rejects while the device is locked', async () => {
    HealthKit.queryQuantitySamples.mockRejectedValue(
      new Error('Error Domain=com.apple.healthkit Code=6'),
    );

    await expect(accessMethods.getAccessState()).rejects.toThrow('Code=6');
  });
});

test('requestAccess shares only weight, workouts and routes', async () => {
  await accessMethods.requestAccess();

  expect(HealthKit.requestAuthorization).toHaveBeenLastCalledWith({
    toRead: expect.arrayContaining([
      'HKQuantityTypeIdentifierStepCount',
      'HKCategoryTypeIdentifierSleepAnalysis',
    ]),
    toShare: [
      'HKQuantityTypeIdentifierBodyMass',
      'HKWorkoutTypeIdentifier',
      'HKWorkoutRouteTypeIdentifier',
    ],
  });
});
