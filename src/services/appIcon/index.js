export function createAppIconService() {
  return {};
}
