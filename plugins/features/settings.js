// Alternate app icons, cloud settings, the periodic task and the privacy link.
const ICON_NAMES = ['Green', 'Blue', 'Orange', 'Purple'];

function createAlternateIcon(name) {
  const pathPrefix = `./assets/icons/${name.toLowerCase()}`;
  return {
    name,
    ios: `${pathPrefix}.png`,
    android: {
      foregroundImage: './assets/icons/foreground.png',
      backgroundImage: `${pathPrefix}-background.png`,
      monochromeImage: './assets/icons/monochrome.png',
    },
  };
}

module.exports = {
  projectPlugins: [
    './plugins/withBackupRules',
    './plugins/withLauncherAlias',
    './plugins/withPrivacyIntents',
  ],
  plugins: [
    ['expo-alternate-app-icons', ICON_NAMES.map(createAlternateIcon)],
    'expo-background-task',
  ],
  // The plugin of react-native-cloud-storage would also add a public iCloud Drive container.
  entitlements: {
    'com.apple.developer.ubiquity-kvstore-identifier':
      '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
  },
};
