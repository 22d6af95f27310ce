export function createChallengeService() {
  return {};
}
