export function generateWalks() {
  return { walkLogs: [], workoutSamples: [] };
}
