// HealthKit type identifiers and the sample filter.
import { toTimeRange } from '../../../domain/dates';

export const SAMPLE_TYPES = {
  steps: 'HKQuantityTypeIdentifierStepCount',
  distanceM: 'HKQuantityTypeIdentifierDistanceWalkingRunning',
  activeKcal: 'HKQuantityTypeIdentifierActiveEnergyBurned',
  floors: 'HKQuantityTypeIdentifierFlightsClimbed',
  restingHeartRate: 'HKQuantityTypeIdentifierRestingHeartRate',
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
  weight: 'HKQuantityTypeIdentifierBodyMass',
  workout: 'HKWorkoutTypeIdentifier',
  workoutRoute: 'HKWorkoutRouteTypeIdentifier',
};

export function createDateFilter(range) {
  const { startTime, endTime } = toTimeRange(range);
  return { date: { startDate: startTime, endDate: endTime } };
}
