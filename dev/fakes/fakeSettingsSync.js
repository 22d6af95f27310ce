export function createFakeSettingsSync() {
  return {};
}
