import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { registerLocationTask } from '../locationTask';
import { locationTracker } from '../locationTracker';
import { logger } from '../logger';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const LOCATION = {
  timestamp: 1799854200000.4,
  coords: {
    latitude: 24.7,
    longitude: 46.7,
    accuracy: 4.5,
    altitude: 612,
    altitudeAccuracy: 3,
    heading: -1,
    speed: -1,
  },
};
const EXPECTED_FIX = {
  timeMs: 1799854200000,
  latitude: 24.7,
  longitude: 46.7,
  accuracyM: 4.5,
  altitudeM: 612,
  altitudeAccuracyM: 3,
  reportedSpeedMps: -1,
};

function runLocationTask(taskBody, loadAppServices) {
  registerLocationTask(loadAppServices);
  const [, executeTask] = defineTask.mock.calls.find(([name]) => name === 'walk-location');
  return executeTask(taskBody);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, ios: { scope: 'whenInUse', accuracy: 'full' } }, 'granted'],
  [{ granted: true, android: { accuracy: 'fine' } }, 'granted'],
  [{ granted: true, ios: { scope: 'whenInUse', accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: false, canAskAgain: true }, 'notRequested'],
  [{ granted: false, canAskAgain: false, ios: { scope: 'none', accuracy: 'reduced' } }, 'denied'],
])('maps the permission %j to %s', async (permission, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  expect(await locationTracker.getAccessState()).toBe(expected);
});

test('reports disabled location services', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  expect(await locationTracker.getAccessState()).toBe('servicesOff');
});

test('starts updates that continue with the screen locked', async () => {
  await locationTracker.startUpdates({ title: 'Title', body: 'Body' });
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('walk-location', {
    accuracy: 6,
    timeInterval: 2000,
    distanceInterval: 0,
    activityType: 3,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'Title', notificationBody: 'Body' },
  });
});

test.each([
  [true, [['walk-location']]],
  [false, []],
])('stops the task only if it has started: %p', async (hasStarted, expectedCalls) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);
  await locationTracker.stopUpdates();
  expect(Location.stopLocationUpdatesAsync.mock.calls).toEqual(expectedCalls);
});

test('watches the position until it is unsubscribed', async () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  Location.watchPositionAsync.mockImplementation(async (options, handleLocation) => {
    handleLocation(LOCATION);
    return { remove };
  });
  const unsubscribe = await locationTracker.watchPosition(listener);
  unsubscribe();
  expect(listener).toHaveBeenCalledWith(EXPECTED_FIX);
  expect(remove).toHaveBeenCalledTimes(1);
});

test('watches the position without the network location dialog', async () => {
  await locationTracker.watchPosition(jest.fn());
  expect(Location.watchPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

test('opens the location services page, which only Android exposes', async () => {
  await locationTracker.openLocationSettings();
  expect([Linking.sendIntent.mock.calls, Linking.openSettings.mock.calls]).toEqual(
    Platform.select({
      android: [[['android.settings.LOCATION_SOURCE_SETTINGS']], []],
      ios: [[], [[]]],
    }),
  );
});

test('the task delivers its batch to the listener that loading the services sets', async () => {
  const listener = jest.fn();
  await runLocationTask({ data: { locations: [LOCATION] }, error: null }, async () =>
    locationTracker.setFixListener(listener),
  );
  expect(listener).toHaveBeenCalledWith([EXPECTED_FIX]);
});

test('the task logs an error that arrives without data', async () => {
  const error = { code: 0, message: 'kCLErrorDomain error 0' };
  const logError = jest.spyOn(logger, 'logError').mockReturnValue();
  await runLocationTask({ data: null, error });
  expect(logError).toHaveBeenCalledWith('Task walk-location received an error', error);
});
