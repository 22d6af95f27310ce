export function createWalkService() {
  return {};
}
