export function createSessionService() {
  return {};
}
