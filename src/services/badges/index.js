export function createBadgeService() {
  return {};
}
