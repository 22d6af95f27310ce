// Writes the text of Android's widget picker as string resources named widget_<key>.
const path = require('node:path');
const { withDangerousMod, XML } = require('expo/config-plugins');

const TEXT_BY_RESOURCE_DIRECTORY = {
  values: require('../src/i18n/en/widgets.json').picker,
  'values-b+ar': require('../src/i18n/ar/widgets.json').picker,
};

module.exports = function withWidgetStrings(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceRoot = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res');
      for (const [directory, textByKey] of Object.entries(TEXT_BY_RESOURCE_DIRECTORY)) {
        const strings = Object.entries(textByKey).map(([key, text]) => ({
          $: { name: `widget_${key}` },
          _: text,
        }));
        await XML.writeXMLAsync({
          path: path.join(resourceRoot, directory, 'widget_strings.xml'),
          xml: { resources: { string: strings } },
        });
      }
      return modConfig;
    },
  ]);
};
