// Limits Android's cloud backup to settings.json. A transfer between phones also carries the database.
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

// One include rule excludes every other file.
const SETTINGS_RULE = '<include domain="file" path="settings.json" />';

const XML_BY_RESOURCE_PATH = {
  // Android 8 has no requireFlags, so it cannot tell a transfer from a cloud backup.
  'xml/backup_rules.xml': `<full-backup-content>
  ${SETTINGS_RULE}
</full-backup-content>`,
  'xml-v28/backup_rules.xml': `<full-backup-content>
  ${SETTINGS_RULE}
  <include domain="file" path="SQLite" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>`,
  // Android 12 and later.
  'xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>
    ${SETTINGS_RULE}
  </cloud-backup>
  <device-transfer>
    ${SETTINGS_RULE}
    <include domain="file" path="SQLite" />
  </device-transfer>
</data-extraction-rules>`,
};

function withRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        modConfig.modRequest.projectRoot,
      );
      for (const [resourcePath, xml] of Object.entries(XML_BY_RESOURCE_PATH)) {
        const filePath = path.join(resourceDirectory, resourcePath);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return modConfig;
    },
  ]);
}

function withRuleAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return modConfig;
  });
}

module.exports = function withBackupRules(config) {
  return withPlugins(config, [withRuleFiles, withRuleAttributes]);
};
