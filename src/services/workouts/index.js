export function createWorkoutService() {
  return {};
}
