import * as HealthConnect from 'react-native-health-connect';
import { ROUTE_POINT, WALKING_WORKOUT } from '../../../../../test/healthWriteFixtures';
import { workoutMethods } from '../workouts';

jest.mock('react-native-health-connect', () => ({
  ExerciseType: { CALISTHENICS: 13, WALKING: 79 },
  getGrantedPermissions: jest.fn(async () => [
    { accessType: 'write', recordType: 'ExerciseSession' },
    { accessType: 'write', recordType: 'ExerciseRoute' },
  ]),
  initialize: jest.fn(async () => true),
  insertRecords: jest.fn(async () => ['record-1']),
  readRecords: jest.fn(),
}));

const SESSION = {
  recordType: 'ExerciseSession',
  exerciseType: 79,
  startTime: '2027-01-13T15:00:00.000Z',
  endTime: '2027-01-13T15:05:00.000Z',
  metadata: { clientRecordId: 'walk-1', clientRecordVersion: 1 },
};
const POSITION = { time: '2027-01-13T15:00:01.000Z', latitude: 24.7, longitude: 46.7 };

const getInsertedRecord = () => HealthConnect.insertRecords.mock.lastCall[0][0];

test('saves a walk and its route as one record with the higher version', async () => {
  await workoutMethods.saveWorkout(WALKING_WORKOUT, [{ ...ROUTE_POINT, altitudeM: 612 }]);
  expect(getInsertedRecord()).toEqual({
    ...SESSION,
    metadata: { clientRecordId: 'walk-1', clientRecordVersion: 2 },
    exerciseRoute: {
      route: [
        {
          ...POSITION,
          altitude: { value: 612, unit: 'meters' },
          horizontalAccuracy: { value: 5, unit: 'meters' },
          verticalAccuracy: { value: 0, unit: 'meters' },
        },
      ],
    },
  });
});

test('saves a strength workout as calisthenics', async () => {
  await workoutMethods.saveWorkout({ ...WALKING_WORKOUT, activityType: 'strength' }, []);
  expect(getInsertedRecord()).toEqual({ ...SESSION, exerciseType: 13 });
});

test('omits the points outside the session', async () => {
  const times = ['2027-01-13T14:59:59.999Z', SESSION.startTime, SESSION.endTime];
  const route = times.map((time) => ({ ...ROUTE_POINT, time }));
  await workoutMethods.saveWorkout(WALKING_WORKOUT, route);
  expect(getInsertedRecord().exerciseRoute.route).toMatchObject([{ time: SESSION.startTime }]);
});

test('saves the session and then rejects when the route permission is missing', async () => {
  const sessionOnly = [{ accessType: 'write', recordType: 'ExerciseSession' }];
  HealthConnect.getGrantedPermissions
    .mockResolvedValueOnce(sessionOnly)
    .mockResolvedValueOnce(sessionOnly);
  await expect(workoutMethods.saveWorkout(WALKING_WORKOUT, [ROUTE_POINT])).rejects.toMatchObject({
    name: 'HealthPermissionError',
  });
  expect(getInsertedRecord()).toEqual(SESSION);
});

test('reads the route of the session with the same clientRecordId', async () => {
  HealthConnect.readRecords.mockResolvedValue({
    records: [
      {
        metadata: { clientRecordId: null },
        exerciseRoute: { type: 'CONSENT_REQUIRED', route: [] },
      },
      {
        ...SESSION,
        exerciseRoute: { type: 'DATA', route: [{ ...POSITION, time: '2027-01-13T15:00:01Z' }] },
      },
    ],
  });
  expect(await workoutMethods.readWorkoutRoute(WALKING_WORKOUT)).toEqual([POSITION]);
  expect(HealthConnect.readRecords).toHaveBeenCalledWith('ExerciseSession', {
    timeRangeFilter: {
      operator: 'between',
      startTime: SESSION.startTime,
      endTime: SESSION.endTime,
    },
  });
});

test('reads an empty route for a deleted session', async () => {
  HealthConnect.readRecords.mockResolvedValue({ records: [] });
  expect(await workoutMethods.readWorkoutRoute(WALKING_WORKOUT)).toEqual([]);
});
