export function createFakeLocationTracker() {
  return {};
}
