export function createRamadanService() {
  return {};
}
