export function createStoryService() {
  return {};
}
