// Native configuration. Each feature's part is a file in plugins/features/.
const { mergeFeatureConfigs } = require('./plugins/mergeFeatureConfigs');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.mamsha';
const BACKGROUND_COLOR = '#0B0F14';

const features = mergeFeatureConfigs([
  require('./plugins/features/notifications'),
  require('./plugins/features/activity'),
  require('./plugins/features/cues'),
  require('./plugins/features/walk'),
  require('./plugins/features/settings'),
  require('./plugins/features/widgets'),
]);

function createLocale(language, appName) {
  return {
    ios: { CFBundleDisplayName: appName, ...features.usageDescriptions[language] },
    android: { app_name: appName },
  };
}

module.exports = {
  name: 'Mamsha',
  slug: 'mamsha',
  scheme: 'mamsha',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icons/green.png',
  locales: { ar: createLocale('ar', 'ممشى'), en: createLocale('en', 'Mamsha') },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: features.entitlements,
    // The HealthKit library and expo-widgets use UserDefaults without declaring it. The reasons are
    // data of the app itself and data of its app group.
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      ...features.infoPlist,
      ...features.usageDescriptions.en,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icons/foreground.png',
      backgroundImage: './assets/icons/green-background.png',
      monochromeImage: './assets/icons/monochrome.png',
    },
    permissions: features.androidPermissions,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: features.extra,
  plugins: [
    // Mods run in reverse order, so the project's plugins come first and see the final files.
    './plugins/withBackgroundLaunch',
    ...features.projectPlugins,
    ...features.plugins,
    // An app built with Xcode 27 fails at launch without the scene life cycle.
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
    ],
    // The layout direction follows settings.language, so the system must not mirror views itself.
    ['expo-localization', { supportsRTL: false, supportedLocales: ['ar', 'en'] }],
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};
