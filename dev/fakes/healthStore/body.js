export function createBodyMethods() {
  return {};
}
