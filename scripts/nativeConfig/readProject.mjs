// Readers for the files that `expo prebuild` generates.
import { readFileSync } from 'node:fs';
import configPlugins from 'expo/config-plugins.js';
import plist from 'plist';

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

export function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

export const infoPlist = readPlist('ios/Mamsha/Info.plist');
export const entitlements = readPlist('ios/Mamsha/Mamsha.entitlements');
export const { manifest } = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(
  'android/app/src/main/AndroidManifest.xml',
);
export const [application] = manifest.application;

/** The permissions that the manifest requests, without the prefix 'android.permission.'. */
export const androidPermissions = manifest['uses-permission']
  .filter((permission) => permission.$['tools:node'] !== 'remove')
  .map((permission) => permission.$['android:name'].replace('android.permission.', ''));
