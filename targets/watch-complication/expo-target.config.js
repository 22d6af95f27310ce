// The complication, a WidgetKit extension of the watch app with the same entitlements.
const createWatchConfig = require('../watch/expo-target.config');

module.exports = (config) => {
  const { displayName, bundleIdentifier, deploymentTarget, entitlements } =
    createWatchConfig(config);
  return {
    type: 'watch-widget',
    name: 'MamshaComplication',
    displayName,
    bundleIdentifier: `${bundleIdentifier}.ring`,
    deploymentTarget,
    frameworks: ['HealthKit'],
    entitlements,
  };
};
