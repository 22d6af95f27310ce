// Workouts and their routes in HealthKit.
import {
  queryWorkoutSamples,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { SAMPLE_TYPES } from './types';
import { assertWritePermission } from './writePermission';

// Core Location treats a negative course, speed or accuracy as unknown.
const UNKNOWN_VALUE = -1;

async function findWorkoutSample(id) {
  const [sample] = await queryWorkoutSamples({
    limit: 1,
    filter: { metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: id } },
  });
  return sample;
}

// The quantities stay empty because they would inherit the workout's sync identifier.
function insertWorkoutSample({ id, activityType, startedAt, endedAt, kcal, distanceM }) {
  const { walking, functionalStrengthTraining } = WorkoutActivityType;
  return saveWorkoutSample(
    activityType === 'walking' ? walking : functionalStrengthTraining,
    [],
    new Date(startedAt),
    new Date(endedAt),
    { distance: distanceM ?? undefined, energyBurned: kcal },
    { HKMetadataKeySyncIdentifier: id, HKMetadataKeySyncVersion: 1 },
  );
}

function toLocation({ time, latitude, longitude, accuracyM, altitudeM, altitudeAccuracyM }) {
  return {
    date: new Date(time),
    latitude,
    longitude,
    altitude: altitudeM ?? 0,
    horizontalAccuracy: accuracyM,
    verticalAccuracy: altitudeAccuracyM ?? UNKNOWN_VALUE,
    course: UNKNOWN_VALUE,
    speed: UNKNOWN_VALUE,
  };
}

export const workoutMethods = {
  async saveWorkout(workout, route) {
    assertWritePermission(SAMPLE_TYPES.workout);
    const sample = (await findWorkoutSample(workout.id)) ?? (await insertWorkoutSample(workout));
    // A route has no sync identifier, so saving it again would duplicate it.
    if (route.length === 0 || (await sample.getWorkoutRoutes()).length > 0) return;
    assertWritePermission(SAMPLE_TYPES.workoutRoute);
    await sample.saveWorkoutRoute(route.map(toLocation));
  },

  async readWorkoutRoute({ id }) {
    const sample = await findWorkoutSample(id);
    const [route] = sample ? await sample.getWorkoutRoutes() : [];
    return (route?.locations ?? []).map(({ date, latitude, longitude }) => ({
      time: date.toISOString(),
      latitude,
      longitude,
    }));
  },
};
