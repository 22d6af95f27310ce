import * as HealthKit from '@kingstinct/react-native-healthkit';
import { HealthPermissionError } from '../../../../domain/health/HealthPermissionError';
import { bodyMethods } from '../body';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  CategoryValueSleepAnalysis: { inBed: 0, awake: 2 },
  authorizationStatusFor: jest.fn(),
  currentAppSource: () => ({ name: 'Mamsha', bundleIdentifier: 'app.mamsha' }),
  deleteObjects: jest.fn(async () => 1),
  queryCategorySamples: jest.fn(async () => []),
  queryQuantitySamples: jest.fn(async () => []),
  queryStatisticsCollectionForQuantity: jest.fn(async () => []),
  saveQuantitySample: jest.fn(async () => ({ uuid: 'A1' })),
}));

const BODY_MASS = 'HKQuantityTypeIdentifierBodyMass';
const RANGE = { startDate: '2027-01-12', endDate: '2027-01-13' };
const START_TIME = new Date('2027-01-12T00:00');
const FILTER = { date: { startDate: START_TIME, endDate: new Date('2027-01-14T00:00') } };
const TIME = new Date('2027-01-12T07:00');
const WEIGHT = { clientId: 'entry-1', version: 3, time: TIME, kg: 72.5 };

function createWeightSample(name, bundleIdentifier) {
  return {
    uuid: 'A1',
    quantity: 72.5,
    unit: 'kg',
    startDate: TIME,
    endDate: TIME,
    metadata: { HKMetadataKeySyncIdentifier: 'entry-1', HKMetadataKeySyncVersion: 3 },
    sourceRevision: { source: { name, bundleIdentifier } },
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  HealthKit.authorizationStatusFor.mockReturnValue(2);
});

describe('sleep', () => {
  test('queries the range without a limit', async () => {
    await bodyMethods.readSamples('sleep', RANGE);

    expect(HealthKit.queryCategorySamples).toHaveBeenCalledWith(
      'HKCategoryTypeIdentifierSleepAnalysis',
      { limit: 0, filter: FILTER },
    );
  });

  test.each([
    [0, [false]],
    [1, [true]],
    [2, []],
    [3, [true]],
    [4, [true]],
    [5, [true]],
  ])('maps the category value %p to the isAsleep values %p', async (value, expectedFlags) => {
    HealthKit.queryCategorySamples.mockResolvedValueOnce([
      { value, startDate: START_TIME, endDate: TIME },
    ]);

    expect(await bodyMethods.readSamples('sleep', RANGE)).toEqual(
      expectedFlags.map((isAsleep) => ({ startTime: START_TIME, endTime: TIME, isAsleep })),
    );
  });
});

describe('resting heart rate', () => {
  test('queries daily averages in count/min', async () => {
    await bodyMethods.readSamples('restingHeartRate', RANGE);

    expect(HealthKit.queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
      'HKQuantityTypeIdentifierRestingHeartRate',
      ['discreteAverage'],
      START_TIME,
      { day: 1 },
      { filter: FILTER, unit: 'count/min' },
    );
  });

  test('omits a bucket without an average', async () => {
    HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValueOnce([
      { startDate: START_TIME, averageQuantity: { unit: 'count/min', quantity: 61.5 } },
      { startDate: new Date('2027-01-13T00:00') },
    ]);

    expect(await bodyMethods.readSamples('restingHeartRate', RANGE)).toEqual([
      { time: START_TIME, bpm: 61.5 },
    ]);
  });
});

describe('weight', () => {
  test('queries the range in kilograms without a limit', async () => {
    await bodyMethods.readSamples('weight', RANGE);

    expect(HealthKit.queryQuantitySamples).toHaveBeenCalledWith(BODY_MASS, {
      unit: 'kg',
      limit: 0,
      filter: FILTER,
    });
  });

  test('returns the sync identifier and version of its own sample', async () => {
    HealthKit.queryQuantitySamples.mockResolvedValueOnce([
      createWeightSample('Mamsha', 'app.mamsha'),
    ]);

    expect(await bodyMethods.readSamples('weight', RANGE)).toEqual([
      { ...WEIGHT, id: 'A1', sourceName: 'Mamsha' },
    ]);
  });

  test('returns no clientId for the sample of another app', async () => {
    HealthKit.queryQuantitySamples.mockResolvedValueOnce([
      createWeightSample('Scale', 'com.example.scale'),
    ]);

    expect(await bodyMethods.readLatestWeight()).toMatchObject({
      clientId: null,
      sourceName: 'Scale',
    });
  });

  test('queries only the newest sample for the latest weight', async () => {
    await bodyMethods.readLatestWeight();

    expect(HealthKit.queryQuantitySamples).toHaveBeenCalledWith(BODY_MASS, {
      unit: 'kg',
      limit: 1,
      ascending: false,
    });
  });

  test('has no latest weight in an empty store', async () => {
    expect(await bodyMethods.readLatestWeight()).toBeNull();
  });

  test('saves with the long sync metadata keys', async () => {
    await bodyMethods.saveWeight(WEIGHT);

    expect(HealthKit.saveQuantitySample).toHaveBeenCalledWith(BODY_MASS, 'kg', 72.5, TIME, TIME, {
      HKMetadataKeySyncIdentifier: 'entry-1',
      HKMetadataKeySyncVersion: 3,
      HKWasUserEntered: true,
    });
  });

  test('rejects when the library returns no saved sample', async () => {
    HealthKit.saveQuantitySample.mockResolvedValueOnce(undefined);

    await expect(bodyMethods.saveWeight(WEIGHT)).rejects.toThrow('did not save');
  });

  test('deletes by uuid', async () => {
    await bodyMethods.deleteWeight('A1');

    expect(HealthKit.deleteObjects).toHaveBeenCalledWith(BODY_MASS, { uuid: 'A1' });
  });

  test.each([
    ['saveWeight', WEIGHT],
    ['deleteWeight', 'A1'],
  ])('%s rejects when sharing is denied', async (methodName, argument) => {
    HealthKit.authorizationStatusFor.mockReturnValue(1);

    await expect(bodyMethods[methodName](argument)).rejects.toBeInstanceOf(HealthPermissionError);
  });
});
