// The watchOS app. It shares the snapshot with its complication through the app group.
const APP_GROUPS_KEY = 'com.apple.security.application-groups';

module.exports = (config) => ({
  type: 'watch',
  name: 'MamshaWatch',
  displayName: config.name,
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icons/green.png',
  frameworks: ['HealthKit', 'WatchConnectivity', 'WidgetKit'],
  entitlements: {
    'com.apple.developer.healthkit': true,
    [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY],
  },
});
