// Moves the launcher entry from MainActivity to the green alias. An icon switch disables the
// component that launched the app, and a disabled MainActivity would break every deep link.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const DEFAULT_ALIAS_NAME = '.MainActivityGreen';

function isLauncherFilter({ category = [] }) {
  return category.some(({ $ }) => $['android:name'] === 'android.intent.category.LAUNCHER');
}

module.exports = function withLauncherAlias(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const defaultAlias = application['activity-alias'].find(
      ({ $ }) => $['android:name'] === DEFAULT_ALIAS_NAME,
    );
    defaultAlias.$['android:enabled'] = 'true';
    mainActivity['intent-filter'] = mainActivity['intent-filter'].filter(
      (filter) => !isLauncherFilter(filter),
    );
    return modConfig;
  });
};
