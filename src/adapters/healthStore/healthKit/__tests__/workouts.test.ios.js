import * as HealthKit from '@kingstinct/react-native-healthkit';
import { ROUTE_POINT, WALKING_WORKOUT } from '../../../../../test/healthWriteFixtures';
import { workoutMethods } from '../workouts';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  WorkoutActivityType: { functionalStrengthTraining: 20, walking: 52 },
  authorizationStatusFor: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));

const LOCATION = {
  date: new Date('2027-01-13T15:00:01Z'),
  latitude: 24.7,
  longitude: 46.7,
  altitude: 0,
  horizontalAccuracy: 5,
  verticalAccuracy: -1,
  course: -1,
  speed: -1,
};
const workoutProxy = { getWorkoutRoutes: jest.fn(), saveWorkoutRoute: jest.fn() };
const saveWalk = () => workoutMethods.saveWorkout(WALKING_WORKOUT, [ROUTE_POINT]);

function mockStoredWorkout(routes) {
  HealthKit.queryWorkoutSamples.mockResolvedValue([workoutProxy]);
  workoutProxy.getWorkoutRoutes.mockResolvedValue(routes);
}

beforeEach(() => {
  jest.clearAllMocks();
  HealthKit.authorizationStatusFor.mockReturnValue(2);
  HealthKit.queryWorkoutSamples.mockResolvedValue([]);
  HealthKit.saveWorkoutSample.mockResolvedValue(workoutProxy);
  workoutProxy.getWorkoutRoutes.mockResolvedValue([]);
});

test('saves a walk with its totals and sync identifier', async () => {
  await saveWalk();
  expect(HealthKit.saveWorkoutSample).toHaveBeenCalledWith(
    52,
    [],
    new Date('2027-01-13T15:00:00Z'),
    new Date('2027-01-13T15:05:00Z'),
    { distance: 400, energyBurned: 14 },
    { HKMetadataKeySyncIdentifier: 'walk-1', HKMetadataKeySyncVersion: 1 },
  );
});

test('saves the route without null fields', async () => {
  await saveWalk();
  expect(workoutProxy.saveWorkoutRoute).toHaveBeenCalledWith([LOCATION]);
});

test('saves a strength workout without a distance or a route', async () => {
  const workout = { ...WALKING_WORKOUT, activityType: 'strength', distanceM: null };
  await workoutMethods.saveWorkout(workout, []);
  const [activityType, , , , totals] = HealthKit.saveWorkoutSample.mock.lastCall;
  expect([activityType, totals]).toEqual([20, { energyBurned: 14 }]);
  expect(workoutProxy.saveWorkoutRoute).not.toHaveBeenCalled();
});

test('adds only the route to a workout that was saved without it', async () => {
  mockStoredWorkout([]);
  await saveWalk();
  expect(HealthKit.saveWorkoutSample).not.toHaveBeenCalled();
  expect(workoutProxy.saveWorkoutRoute).toHaveBeenCalledTimes(1);
});

test('does not save a second route', async () => {
  mockStoredWorkout([{ locations: [LOCATION] }]);
  await saveWalk();
  expect(workoutProxy.saveWorkoutRoute).not.toHaveBeenCalled();
});

test.each(['HKWorkoutTypeIdentifier', 'HKWorkoutRouteTypeIdentifier'])(
  'rejects with HealthPermissionError when sharing %s is denied',
  async (deniedType) => {
    HealthKit.authorizationStatusFor.mockImplementation((type) => (type === deniedType ? 1 : 2));
    await expect(saveWalk()).rejects.toMatchObject({ name: 'HealthPermissionError' });
  },
);

test('reads a route by the sync identifier of its workout', async () => {
  mockStoredWorkout([{ locations: [LOCATION] }]);
  expect(await workoutMethods.readWorkoutRoute(WALKING_WORKOUT)).toEqual([
    { time: '2027-01-13T15:00:01.000Z', latitude: 24.7, longitude: 46.7 },
  ]);
  expect(HealthKit.queryWorkoutSamples).toHaveBeenCalledWith({
    limit: 1,
    filter: { metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: 'walk-1' } },
  });
});

test('reads an empty route for a deleted workout', async () => {
  expect(await workoutMethods.readWorkoutRoute(WALKING_WORKOUT)).toEqual([]);
});
