// Workouts in fakeStore.workoutSamples. A sample is the saved workout with its `route`.
import { HealthPermissionError } from '../../../src/domain/health/HealthPermissionError';

export function createWorkoutMethods({ fakeStore, simulateCall }) {
  return {
    async saveWorkout(workout, route) {
      if (!(await simulateCall())) throw new HealthPermissionError('write', 'workout');
      fakeStore.setState(({ workoutSamples }) => ({
        workoutSamples: [
          ...workoutSamples.filter(({ id }) => id !== workout.id),
          { ...workout, route },
        ],
      }));
    },

    async readWorkoutRoute({ id }) {
      if (!(await simulateCall())) return [];
      return fakeStore.getState().workoutSamples.find((sample) => sample.id === id)?.route ?? [];
    },
  };
}
