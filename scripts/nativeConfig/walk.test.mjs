import assert from 'node:assert/strict';
import test from 'node:test';
import appConfig from '../../app.config.js';
import { androidPermissions, application, infoPlist } from './readProject.mjs';

test('iOS continues location updates in the background', () => {
  assert.ok(infoPlist.UIBackgroundModes.includes('location'));
});

test('iOS asks for location only while the app is in use', () => {
  assert.deepEqual(
    Object.keys(infoPlist).filter((key) => key.startsWith('NSLocation')),
    ['NSLocationWhenInUseUsageDescription'],
  );
});

test('Android uses a foreground service instead of background location', () => {
  assert.deepEqual(androidPermissions.filter((name) => name.includes('LOCATION')).sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE_LOCATION',
  ]);
});

test('Android can persist the jobs that deliver fixes', () => {
  assert.ok(androidPermissions.includes('RECEIVE_BOOT_COMPLETED'));
});

test('Android can read the sessions that hold the routes', () => {
  assert.ok(androidPermissions.includes('health.READ_EXERCISE'));
});

test('hasGoogleMapsKey matches the Android manifest', () => {
  const names = application['meta-data'].map((entry) => entry.$['android:name']);
  assert.equal(appConfig.extra.hasGoogleMapsKey, names.includes('com.google.android.geo.API_KEY'));
});
