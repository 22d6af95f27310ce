import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { CloudKVStorage } from 'react-native-cloud-storage';
import { appIcon } from '../appIcon';
import { settingsSync } from '../settingsSync';

jest.mock('expo-alternate-app-icons', () => ({
  getAppIconName: jest.fn(),
  setAlternateAppIcon: jest.fn(),
}));
jest.mock('react-native-cloud-storage', () => ({
  CloudKVStorage: {
    getItem: jest.fn(),
    removeItem: jest.fn(),
    setItem: jest.fn(),
    sync: jest.fn(async () => true),
  },
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [null, 'blue', [['Blue']]],
  ['Blue', 'green', [[null]]],
  ['Blue', 'blue', []],
  [null, 'green', []],
])(
  'a switch from the icon %s to %s makes the calls %j',
  async (iconName, iconColor, expectedCalls) => {
    getAppIconName.mockReturnValue(iconName);

    await appIcon.setIconColor(iconColor);

    expect(setAlternateAppIcon.mock.calls).toEqual(expectedCalls);
  },
);

test('pushes the settings as JSON under one key', async () => {
  await settingsSync.push({ stepGoal: 6000 });

  expect(CloudKVStorage.setItem).toHaveBeenCalledWith('settings', '{"stepGoal":6000}');
});

test.each([
  ['{"stepGoal":6000}', { stepGoal: 6000 }],
  [null, null],
])('pulls the stored value %s', async (storedValue, expectedValue) => {
  CloudKVStorage.getItem.mockResolvedValue(storedValue);

  expect(await settingsSync.pull()).toEqual(expectedValue);
});

test('clears the settings key', async () => {
  await settingsSync.clear();

  expect(CloudKVStorage.removeItem).toHaveBeenCalledWith('settings');
});
