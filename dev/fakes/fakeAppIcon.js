export function createFakeAppIcon() {
  return {};
}
