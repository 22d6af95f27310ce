import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import test from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import { Language, Parser } from 'web-tree-sitter';
import { application, entitlements, readPlist, readText } from './readProject.mjs';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const APP_GROUP = 'group.app.mamsha';
const ANDROID_MAIN = 'android/app/src/main';

const { getPbxproj, unquote } = configPlugins.IOSConfig.XcodeUtils;
const xcodeProject = getPbxproj('.');
const xcodeObjects = Object.assign({}, ...Object.values(xcodeProject.hash.project.objects));

function resolveReferences(references = []) {
  return references.map(({ value }) => xcodeObjects[value]);
}

function readBuildSetting(targetName, settingName) {
  const { buildConfigurationList } = xcodeProject.pbxTargetByName(targetName);
  const configurations = resolveReferences(
    xcodeObjects[buildConfigurationList].buildConfigurations,
  );
  return unquote(configurations.find(({ name }) => name === 'Release').buildSettings[settingName]);
}

/** Reads the property list whose path is the build setting called `settingName`. */
function readTargetPlist(targetName, settingName) {
  return readPlist(path.join('ios', readBuildSetting(targetName, settingName)));
}

function listEmbeddedProducts(targetName) {
  return resolveReferences(xcodeProject.pbxTargetByName(targetName).buildPhases)
    .filter(({ isa }) => isa === 'PBXCopyFilesBuildPhase')
    .flatMap(({ files }) => resolveReferences(files))
    .map(({ fileRef }) => unquote(xcodeObjects[fileRef].path))
    .sort();
}

function listSwiftFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.swift'))
    .map((fileName) => path.join(directory, fileName));
}

test('the phone app embeds the widget extension and the watch app', () => {
  assert.deepEqual(listEmbeddedProducts('Mamsha'), ['ExpoWidgetsTarget.appex', 'MamshaWatch.app']);
});

test('the watch app embeds the complication', () => {
  assert.deepEqual(listEmbeddedProducts('MamshaWatch'), ['MamshaComplication.appex']);
});

test('the watch app names the phone app as its companion', () => {
  assert.equal(
    readBuildSetting('MamshaWatch', 'INFOPLIST_KEY_WKCompanionAppBundleIdentifier'),
    'app.mamsha',
  );
});

test('the phone app has the app group', () => {
  assert.deepEqual(entitlements[APP_GROUPS_KEY], [APP_GROUP]);
});

for (const directory of ['ios/Mamsha', 'targets/watch', 'targets/watch-complication']) {
  test(`the privacy manifest in ${directory} declares the app group's UserDefaults`, () => {
    const [apiType] = readPlist(`${directory}/PrivacyInfo.xcprivacy`).NSPrivacyAccessedAPITypes;
    assert.equal(apiType.NSPrivacyAccessedAPIType, 'NSPrivacyAccessedAPICategoryUserDefaults');
    assert.ok(apiType.NSPrivacyAccessedAPITypeReasons.includes('1C8F.1'));
  });
}

test('the watch stores the snapshot in the app group', () => {
  assert.ok(
    readText('targets/_shared/SnapshotStorage.swift').includes(`suiteName: "${APP_GROUP}"`),
  );
});

for (const [targetName, bundleIdentifier] of Object.entries({
  ExpoWidgetsTarget: 'app.mamsha.widgets',
  MamshaWatch: 'app.mamsha.watchkitapp',
  MamshaComplication: 'app.mamsha.watchkitapp.ring',
})) {
  test(`the bundle identifier of ${targetName} extends that of its container`, () => {
    assert.equal(readBuildSetting(targetName, 'PRODUCT_BUNDLE_IDENTIFIER'), bundleIdentifier);
  });

  test(`${targetName} has the app group`, () => {
    assert.deepEqual(readTargetPlist(targetName, 'CODE_SIGN_ENTITLEMENTS')[APP_GROUPS_KEY], [
      APP_GROUP,
    ]);
  });
}

for (const [targetName, directory] of Object.entries({
  MamshaWatch: 'watch',
  MamshaComplication: 'watch-complication',
})) {
  test(`${targetName} compiles targets/${directory} and targets/_shared for watchOS`, () => {
    const groups = resolveReferences(
      xcodeProject.pbxTargetByName(targetName).fileSystemSynchronizedGroups,
    );

    assert.deepEqual(
      groups.map((group) => unquote(group.path)),
      [directory, '_shared'],
    );
    assert.equal(readBuildSetting(targetName, 'SDKROOT'), 'watchos');
  });

  test(`${targetName} can read HealthKit`, () => {
    const targetEntitlements = readTargetPlist(targetName, 'CODE_SIGN_ENTITLEMENTS');

    assert.equal(targetEntitlements['com.apple.developer.healthkit'], true);
    assert.match(
      readTargetPlist(targetName, 'INFOPLIST_FILE').NSHealthShareUsageDescription,
      /steps/,
    );
  });
}

test('every Swift file parses without a syntax error', async () => {
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(
    await Language.load('node_modules/tree-sitter-wasms/out/tree-sitter-swift.wasm'),
  );
  const hasSyntaxError = (source) => parser.parse(source).rootNode.hasError;
  const filePaths = ['targets', 'ios/ExpoWidgetsTarget'].flatMap(listSwiftFiles);

  assert.ok(hasSyntaxError('struct Unclosed {'));
  assert.ok(filePaths.includes('targets/watch/MamshaWatchApp.swift'));
  assert.deepEqual(
    filePaths.filter((filePath) => hasSyntaxError(readText(filePath))),
    [],
  );
});

for (const widgetName of ['SmallWidget', 'MediumWidget']) {
  const receiver = application.receiver.find(
    ({ $ }) => $['android:name'] === `.widget.${widgetName}`,
  );

  test(`Android updates the ${widgetName} receiver every 30 minutes`, () => {
    const providerResource = receiver['meta-data'][0].$['android:resource'].replace('@', '');

    assert.ok(existsSync(`${ANDROID_MAIN}/java/app/mamsha/widget/${widgetName}.java`));
    assert.match(
      readText(`${ANDROID_MAIN}/res/${providerResource}.xml`),
      /updatePeriodMillis="1800000"/,
    );
  });

  test(`the label of ${widgetName} exists in English and Arabic`, () => {
    const stringName = receiver.$['android:label'].replace('@string/', '');

    for (const directory of ['values', 'values-b+ar']) {
      assert.ok(
        readText(`${ANDROID_MAIN}/res/${directory}/widget_strings.xml`).includes(`"${stringName}"`),
      );
    }
  });
}

test('Android has the fonts that the widgets name', () => {
  assert.deepEqual(readdirSync(`${ANDROID_MAIN}/assets/fonts`), [
    'Vazirmatn_400Regular.ttf',
    'Vazirmatn_700Bold.ttf',
    'Vazirmatn_800ExtraBold.ttf',
  ]);
});
