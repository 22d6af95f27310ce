import assert from 'node:assert/strict';
import test from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import { application, entitlements, infoPlist, manifest, readText } from './readProject.mjs';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';

const launcherComponents = [...application.activity, ...application['activity-alias']].filter(
  (component) => JSON.stringify(component).includes('android.intent.category.LAUNCHER'),
);

function listIncludedPaths(resourcePath, elementName) {
  const xml = readText(`${RESOURCE_DIRECTORY}/${resourcePath}`);
  const [element] = xml.match(new RegExp(`<${elementName}>.*</${elementName}>`, 's'));
  return [...element.matchAll(/<include domain="file" path="(.+?)"/g)].map(([, path]) => path);
}

test('iOS has the iCloud key-value entitlement', () => {
  assert.equal(
    entitlements['com.apple.developer.ubiquity-kvstore-identifier'],
    '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
  );
});

test('iOS has no iCloud Drive container', () => {
  assert.equal(entitlements['com.apple.developer.icloud-container-identifiers'], undefined);
});

test('iOS can run the periodic task', () => {
  assert.ok(infoPlist.UIBackgroundModes.includes('processing'));
});

test('iOS can receive HealthKit deliveries', () => {
  assert.equal(entitlements['com.apple.developer.healthkit.background-delivery'], true);
});

test('iOS declares the alternate icons', () => {
  assert.match(
    readText('ios/Mamsha.xcodeproj/project.pbxproj'),
    /ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES = [^;]*Blue[^;]*Orange[^;]*Purple/,
  );
});

test('Expo CLI finds the activity to launch behind the aliases', () => {
  const activity = configPlugins.AndroidConfig.Manifest.getRunnableActivity({ manifest });
  assert.equal(activity.$['android:name'], '.MainActivity');
});

test('Android launches through four aliases, of which only the green one is enabled', () => {
  assert.deepEqual(
    launcherComponents.map(({ $ }) => [$['android:name'], $['android:enabled']]),
    [
      ['.MainActivityGreen', 'true'],
      ['.MainActivityBlue', 'false'],
      ['.MainActivityOrange', 'false'],
      ['.MainActivityPurple', 'false'],
    ],
  );
});

test('Android enables backup with both rule files', () => {
  assert.equal(application.$['android:allowBackup'], 'true');
  assert.equal(application.$['android:fullBackupContent'], '@xml/backup_rules');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
});

test('Android uploads only settings.json', () => {
  assert.deepEqual(listIncludedPaths('xml/data_extraction_rules.xml', 'cloud-backup'), [
    'settings.json',
  ]);
  assert.deepEqual(listIncludedPaths('xml/backup_rules.xml', 'full-backup-content'), [
    'settings.json',
  ]);
});

test('an Android device transfer also carries the database', () => {
  assert.deepEqual(listIncludedPaths('xml/data_extraction_rules.xml', 'device-transfer'), [
    'settings.json',
    'SQLite',
  ]);
});

test('MainActivity rewrites the privacy intents at launch and while it runs', () => {
  const source = readText('android/app/src/main/java/app/mamsha/MainActivity.kt');

  assert.match(source, /fun onCreate.*rewritePrivacyIntent\(intent\).*super\.onCreate/s);
  assert.match(source, /rewritePrivacyIntent\(intent\)\s+super\.onNewIntent/);
});
