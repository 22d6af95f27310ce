// The arguments of healthStore.saveWorkout for a walk of 400 m.
export const WALKING_WORKOUT = {
  id: 'walk-1',
  activityType: 'walking',
  startedAt: '2027-01-13T15:00:00.000Z',
  endedAt: '2027-01-13T15:05:00.000Z',
  kcal: 14,
  distanceM: 400,
};

export const ROUTE_POINT = {
  time: '2027-01-13T15:00:01.000Z',
  latitude: 24.7,
  longitude: 46.7,
  accuracyM: 5,
  altitudeM: null,
  altitudeAccuracyM: null,
};
