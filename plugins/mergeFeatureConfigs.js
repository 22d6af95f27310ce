// Combines the files of plugins/features/ for app.config.js. Every field of a feature is optional.

function mergeFeatureConfigs(features) {
  const concatLists = (getList) => features.flatMap((feature) => getList(feature) ?? []);
  const mergeObjects = (getObject) => Object.assign({}, ...features.map(getObject));

  return {
    projectPlugins: concatLists((feature) => feature.projectPlugins),
    plugins: concatLists((feature) => feature.plugins),
    androidPermissions: concatLists((feature) => feature.androidPermissions),
    entitlements: mergeObjects((feature) => feature.entitlements),
    infoPlist: mergeObjects((feature) => feature.infoPlist),
    extra: mergeObjects((feature) => feature.extra),
    usageDescriptions: {
      ar: mergeObjects((feature) => feature.usageDescriptions?.ar),
      en: mergeObjects((feature) => feature.usageDescriptions?.en),
    },
  };
}

module.exports = { mergeFeatureConfigs };
