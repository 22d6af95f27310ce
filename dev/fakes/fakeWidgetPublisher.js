export function createFakeWidgetPublisher() {
  return {};
}
