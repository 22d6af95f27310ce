// The iOS and Android widgets, and the watchOS targets in targets/.
const { picker: arabicText } = require('../../src/i18n/ar/widgets.json');
const { picker: englishText } = require('../../src/i18n/en/widgets.json');

const APP_GROUP = 'group.app.mamsha';

// expo-widgets cannot localize its extension, so the widget gallery shows both languages.
function createIosWidget(name, iosOptions) {
  return {
    name,
    displayName: `${arabicText.stepsName} · ${englishText.stepsName}`,
    description: `${arabicText.stepsDescription}\n${englishText.stepsDescription}`,
    ios: iosOptions,
  };
}

// withWidgetStrings defines the string resources.
function createAndroidWidget({ textName, ...options }) {
  return {
    label: `@string/widget_${textName}Name`,
    description: `@string/widget_${textName}Description`,
    previewImage: `./assets/widgets/${options.name}.png`,
    minHeight: '110dp',
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    // The shortest period that Android allows.
    updatePeriodMillis: 30 * 60 * 1000,
    ...options,
  };
}

const IOS_OPTIONS = {
  bundleIdentifier: 'app.mamsha.widgets',
  groupIdentifier: APP_GROUP,
  widgets: [
    createIosWidget('HomeScreenWidget', {
      supportedFamilies: ['systemSmall', 'systemMedium'],
      contentMarginsDisabled: true,
    }),
    createIosWidget('LockScreenWidget', {
      supportedFamilies: ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'],
    }),
  ],
};

const ANDROID_OPTIONS = {
  fonts: ['400Regular', '700Bold', '800ExtraBold'].map(
    (weight) => `./node_modules/@expo-google-fonts/vazirmatn/${weight}/Vazirmatn_${weight}.ttf`,
  ),
  widgets: [
    { name: 'SmallWidget', textName: 'steps', minWidth: '110dp', targetCellWidth: 2 },
    { name: 'MediumWidget', textName: 'week', minWidth: '250dp', targetCellWidth: 4 },
  ].map(createAndroidWidget),
};

module.exports = {
  projectPlugins: ['./plugins/withWidgetStrings'],
  plugins: [
    ['expo-widgets', IOS_OPTIONS],
    ['react-native-android-widget', ANDROID_OPTIONS],
    '@bacons/apple-targets',
  ],
  entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
};
