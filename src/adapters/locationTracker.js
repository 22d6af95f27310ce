/**
 * Location fixes on expo-location, with the when-in-use permission only. A fix is described in
 * domain/walk/fixes.js and is passed on unfiltered. Every asynchronous method rejects on a native error.
 *
 * - getAccessState(): 'servicesOff', 'notRequested', 'denied', 'approximate' or 'granted'.
 * - requestPermission(), openLocationSettings(): the system prompt and the location services switch.
 * - watchPosition(listener): foreground fixes. Resolves with the unsubscribe function.
 * - startUpdates({ title, body }), stopUpdates(): fixes that continue with the screen locked. The
 *   texts are those of Android's notification. Both are idempotent; start only in the foreground.
 * - setFixListener(listener): the one receiver of those fixes. It takes an array, oldest first.
 */
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { toPermissionState } from './permissionState';
import { trackSystemPrompt } from './systemPrompt';

export const LOCATION_TASK_NAME = 'walk-location';

let fixListener;

// With a distanceInterval of 0 fixes also arrive at rest, so their absence means a lost signal.
function getUpdateOptions() {
  return { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 2000, distanceInterval: 0 };
}

function toFix({ timestamp, coords }) {
  return {
    timeMs: Math.round(timestamp),
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyM: coords.accuracy,
    altitudeM: coords.altitude,
    altitudeAccuracyM: coords.altitudeAccuracy,
    reportedSpeedMps: coords.speed,
  };
}

/** Passes a batch of the location task to the fix listener, and returns the listener's result. */
export function deliverLocations(locations) {
  return fixListener(locations.map(toFix));
}

export const locationTracker = {
  async getAccessState() {
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    const permission = await Location.getForegroundPermissionsAsync();
    const isApproximate =
      permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
    return permission.granted && isApproximate ? 'approximate' : toPermissionState(permission);
  },

  requestPermission: () => trackSystemPrompt(Location.requestForegroundPermissionsAsync()),

  // iOS has no public link to Location Services.
  openLocationSettings: () =>
    trackSystemPrompt(
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
    ),

  async watchPosition(listener) {
    // Android would ask to turn on network location, which GPS does not need, and reject a refusal.
    const options = { ...getUpdateOptions(), mayShowUserSettingsDialog: false };
    const subscription = await Location.watchPositionAsync(options, (location) =>
      listener(toFix(location)),
    );
    return () => subscription.remove();
  },

  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...getUpdateOptions(),
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  // Stopping a task that is not registered rejects.
  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },

  setFixListener(listener) {
    fixListener = listener;
  },
};
