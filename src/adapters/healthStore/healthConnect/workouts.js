// Exercise sessions and their routes. A session has no distance or energy field, and separate
// Distance or ActiveCaloriesBurned records would change the daily totals that the app reads.
import { ExerciseType, insertRecords, readRecords } from 'react-native-health-connect';
import { HealthPermissionError } from '../../../domain/health/HealthPermissionError';
import { assertPermission, hasPermission, initializeClient } from './client';

// A record replaces the one with the same clientRecordId and a lower version.
const VERSION_WITHOUT_ROUTE = 1;
const VERSION_WITH_ROUTE = 2;

// The library rejects a location that lacks one of its three lengths.
function toLength(lengthM) {
  return { value: lengthM ?? 0, unit: 'meters' };
}

function toLocation({ time, latitude, longitude, accuracyM, altitudeM, altitudeAccuracyM }) {
  return {
    time,
    latitude,
    longitude,
    altitude: toLength(altitudeM),
    horizontalAccuracy: toLength(accuracyM),
    verticalAccuracy: toLength(altitudeAccuracyM),
  };
}

function toSessionRecord({ id, activityType, startedAt, endedAt }, route) {
  // Health Connect rejects a route with a time outside [startTime, endTime).
  const locations = route.filter(({ time }) => time >= startedAt && time < endedAt).map(toLocation);
  const hasRoute = locations.length > 0;
  return {
    recordType: 'ExerciseSession',
    exerciseType: activityType === 'walking' ? ExerciseType.WALKING : ExerciseType.CALISTHENICS,
    startTime: startedAt,
    endTime: endedAt,
    ...(hasRoute && { exerciseRoute: { route: locations } }),
    metadata: {
      clientRecordId: id,
      clientRecordVersion: hasRoute ? VERSION_WITH_ROUTE : VERSION_WITHOUT_ROUTE,
    },
  };
}

export const workoutMethods = {
  async saveWorkout(workout, route) {
    await assertPermission('write', 'ExerciseSession');
    const canWriteRoute = await hasPermission('write', 'ExerciseRoute');
    await insertRecords([toSessionRecord(workout, canWriteRoute ? route : [])]);
    if (route.length > 0 && !canWriteRoute) {
      throw new HealthPermissionError('write', 'ExerciseRoute');
    }
  },

  // The app that wrote a session receives its route with the session, without a consent dialog.
  async readWorkoutRoute({ id, startedAt, endedAt }) {
    await initializeClient();
    const { records } = await readRecords('ExerciseSession', {
      timeRangeFilter: { operator: 'between', startTime: startedAt, endTime: endedAt },
    });
    const session = records.find(({ metadata }) => metadata.clientRecordId === id);
    return (session?.exerciseRoute.route ?? []).map(({ time, latitude, longitude }) => ({
      time: new Date(time).toISOString(),
      latitude,
      longitude,
    }));
  },
};
