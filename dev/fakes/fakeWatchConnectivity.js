export function createFakeWatchConnectivity() {
  return {};
}
