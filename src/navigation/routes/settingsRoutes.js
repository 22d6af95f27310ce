// Settings and the screens that it opens.

export const PRIVACY_ROUTE = {
  name: 'Privacy',
  getComponent: () => require('../../screens/Settings/PrivacyScreen').default,
};

export const SETTINGS_ROUTES = [
  {
    name: 'Settings',
    getComponent: () => require('../../screens/Settings/SettingsScreen').default,
  },
  {
    name: 'Reminders',
    getComponent: () => require('../../screens/Settings/RemindersScreen').default,
  },
  {
    name: 'Permissions',
    getComponent: () => require('../../screens/Settings/PermissionsScreen').default,
  },
  { name: 'Backup', getComponent: () => require('../../screens/Settings/BackupScreen').default },
  { name: 'About', getComponent: () => require('../../screens/Settings/AboutScreen').default },
  PRIVACY_ROUTE,
];
