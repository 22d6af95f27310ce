import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { appIcon } from '../appIcon';
import { fileSharing } from '../fileSharing';
import { healthStore } from '../healthStore';
import { locationTracker } from '../locationTracker';
import { settingsSync } from '../settingsSync';
import { systemSettings } from '../systemSettings';

jest.mock('expo-alternate-app-icons', () => ({
  getAppIconName: jest.fn(),
  setAlternateAppIcon: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-location', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: async () => {} }));
jest.mock('react-native-health-connect', () => ({ openHealthConnectSettings() {} }));

beforeEach(() => {
  jest.clearAllMocks();
  // Ends the transition of a prompt that an earlier test opened.
  jest.advanceTimersByTime(3000);
});

test('switches the icon once per launch alias', async () => {
  getAppIconName.mockReturnValue('Green');

  await appIcon.setIconColor('blue');
  await appIcon.setIconColor('purple');

  expect(setAlternateAppIcon.mock.calls).toEqual([['Blue']]);
});

test('returns to green through its alias', async () => {
  getAppIconName.mockReturnValue('Orange');

  await appIcon.setIconColor('green');

  expect(setAlternateAppIcon).toHaveBeenCalledWith('Green');
});

test('does not switch when MainActivity itself was launched', async () => {
  getAppIconName.mockReturnValue(null);

  await appIcon.setIconColor('blue');

  expect(setAlternateAppIcon).not.toHaveBeenCalled();
});

test('switches only after the document picker has closed', async () => {
  getAppIconName.mockReturnValue('Purple');
  getDocumentAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 1000, { canceled: true })),
  );
  fileSharing.pickTextFile();

  await appIcon.setIconColor('blue');
  await jest.advanceTimersByTimeAsync(4000);
  await appIcon.setIconColor('orange');

  expect(setAlternateAppIcon.mock.calls).toEqual([['Orange']]);
});

test.each([
  ['the app settings', systemSettings.openAppSettings],
  ['the location settings', locationTracker.openLocationSettings],
  ['the Health Connect settings', healthStore.openSettings],
  ['the Health Connect listing', healthStore.openProviderListing],
  ['a share target', () => fileSharing.shareFile({ uri: 'file:///card.png' })],
])('does not switch when the app is left for %s', async (_, openPage) => {
  getAppIconName.mockReturnValue('Blue');
  await openPage();
  await jest.advanceTimersByTimeAsync(500);

  await appIcon.setIconColor('orange');

  expect(setAlternateAppIcon).not.toHaveBeenCalled();
});

test('pushes to the file that Auto Backup includes', async () => {
  await settingsSync.push({ stepGoal: 6000 });

  expect(await new File(Paths.document, 'settings.json').text()).toBe('{"stepGoal":6000}');
});

test('pulls a restored file', async () => {
  new File(Paths.document, 'settings.json').write('{"stepGoal":7000}');

  expect(await settingsSync.pull()).toEqual({ stepGoal: 7000 });
});

test('pulls null after a clear', async () => {
  await settingsSync.push({ stepGoal: 6000 });

  await settingsSync.clear();

  expect(await settingsSync.pull()).toBeNull();
});

test('a clear leaves a file that replaces the previous backup', async () => {
  await settingsSync.clear();

  expect(await new File(Paths.document, 'settings.json').text()).toBe('null');
});
