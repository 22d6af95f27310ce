export const workoutMethods = {};
