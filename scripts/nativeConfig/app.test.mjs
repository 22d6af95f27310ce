import assert from 'node:assert/strict';
import test from 'node:test';
import { androidPermissions, entitlements, infoPlist, readText } from './readProject.mjs';

const usageDescriptionKeys = Object.keys(infoPlist).filter((key) =>
  key.endsWith('UsageDescription'),
);
// expo-dev-client adds this key and removes it from release builds.
const DEVELOPMENT_KEY = 'NSLocalNetworkUsageDescription';

test('iOS has the HealthKit entitlement', () => {
  assert.equal(entitlements['com.apple.developer.healthkit'], true);
});

test('iOS has no push entitlement', () => {
  assert.equal(entitlements['aps-environment'], undefined);
});

test('every iOS usage description has an Arabic translation', () => {
  const arabicStrings = readText('ios/Mamsha/Supporting/ar.lproj/InfoPlist.strings');

  assert.deepEqual(
    usageDescriptionKeys.filter((key) => key !== DEVELOPMENT_KEY && !arabicStrings.includes(key)),
    [],
  );
});

test('the app name is translated on both platforms', () => {
  assert.match(
    readText('ios/Mamsha/Supporting/ar.lproj/InfoPlist.strings'),
    /CFBundleDisplayName"? = "ممشى"/,
  );
  assert.match(readText('android/app/src/main/res/values-b+ar/strings.xml'), /app_name">"?ممشى/);
});

test('Android writes only weight, exercise and routes to Health Connect', () => {
  assert.deepEqual(androidPermissions.filter((name) => name.startsWith('health.WRITE')).sort(), [
    'health.WRITE_EXERCISE',
    'health.WRITE_EXERCISE_ROUTE',
    'health.WRITE_WEIGHT',
  ]);
});

test('Android can read steps from Health Connect and the sensor', () => {
  assert.ok(androidPermissions.includes('health.READ_STEPS'));
  assert.ok(androidPermissions.includes('ACTIVITY_RECOGNITION'));
});

test('Android requests no storage, overlay or microphone permission', () => {
  assert.deepEqual(
    androidPermissions.filter((name) => /STORAGE|SYSTEM_ALERT_WINDOW|RECORD_AUDIO/.test(name)),
    [],
  );
});

test('Android has the minSdkVersion that Health Connect needs', () => {
  assert.match(readText('android/gradle.properties'), /android\.minSdkVersion=26/);
});

test('iOS adopts the scene life cycle', () => {
  assert.ok(infoPlist.UIApplicationSceneManifest);
});

test('iOS starts the JavaScript runtime without a scene', () => {
  assert.match(readText('ios/Mamsha/AppDelegate.swift'), /rootViewFactory\.initializeReactHost\(/);
});
