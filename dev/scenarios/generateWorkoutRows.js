export function generateWorkoutRows() {
  return {};
}
