export function generateBodySamples() {
  return {};
}
