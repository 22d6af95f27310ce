// Workouts in fakeStore.workoutSamples. A sample is the saved workout with its `route`.

export function createWorkoutMethods({ fakeStore, simulateCall }) {
  return {
    async saveWorkout(workout, route) {
      if (!(await simulateCall())) {
        const error = new Error('permissions.health must be granted to save a workout');
        throw Object.assign(error, { code: 'PERMISSION_ERROR' });
      }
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
