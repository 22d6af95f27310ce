// Starts the JavaScript runtime from the iOS app delegate. With enableSceneSupport, Expo starts it
// only when a scene connects, and a launch for HealthKit or a background task can have no scene.
// Linking.getInitialURL() is then null on iOS, whose widgets link only to Today, the initial screen.
const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// In a debug build, the dev client selects the bundle and starts the runtime.
const START_RUNTIME_SOURCE = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration.default())
#endif`;

module.exports = function withBackgroundLaunch(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'background-launch',
      src: modConfig.modResults.contents,
      newSrc: START_RUNTIME_SOURCE,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
