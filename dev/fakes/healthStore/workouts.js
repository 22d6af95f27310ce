export function createWorkoutMethods() {
  return {};
}
