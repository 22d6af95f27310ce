export function createHealthWriteService() {
  return {};
}
