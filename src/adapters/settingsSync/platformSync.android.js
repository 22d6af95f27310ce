// The one file that plugins/withBackupRules.js includes in Auto Backup.
import { File, Paths } from 'expo-file-system';

function getSettingsFile() {
  return new File(Paths.document, 'settings.json');
}

export const settingsSync = {
  provider: 'androidBackup',

  async pull() {
    const file = getSettingsFile();
    return file.exists ? JSON.parse(await file.text()) : null;
  },

  push: async (settings) => getSettingsFile().write(JSON.stringify(settings)),

  // Android can decline a backup without files, which would keep the previous one in the cloud.
  clear: async () => getSettingsFile().write('null'),

  // Auto Backup restores the file before the first launch and never changes it afterwards.
  subscribe: () => () => {},
};
