// One JSON value in the iCloud key-value store.
import { CloudKVStorage } from 'react-native-cloud-storage';

const SETTINGS_KEY = 'settings';

export const settingsSync = {
  provider: 'iCloud',

  async pull() {
    await CloudKVStorage.sync();
    return JSON.parse(await CloudKVStorage.getItem(SETTINGS_KEY));
  },

  push: (settings) => CloudKVStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)),
  clear: () => CloudKVStorage.removeItem(SETTINGS_KEY),

  subscribe(listener) {
    CloudKVStorage.subscribeToExternalChanges(listener);
    return () => CloudKVStorage.unsubscribeFromExternalChanges(listener);
  },
};
