// iOS shows an alert for every switch. A null name is the primary icon, which is the green one.
import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { ICON_NAMES } from './iconNames';

export const appIcon = {
  switchesInBackground: false,

  async setIconColor(iconColor) {
    const iconName = iconColor === 'green' ? null : ICON_NAMES[iconColor];
    if (getAppIconName() !== iconName) await setAlternateAppIcon(iconName);
  },
};
