// The library enables the new activity alias and disables the component that launched the activity.
import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { isSystemPromptOpen } from '../systemPrompt';
import { ICON_NAMES } from './iconNames';

let disabledIconName = null;

export const appIcon = {
  switchesInBackground: true,

  async setIconColor(iconColor) {
    // A switch can close the activity that is waiting for the prompt's result.
    if (isSystemPromptOpen()) return;
    const launchIconName = getAppIconName();
    // null means that a link launched MainActivity itself, which must stay enabled.
    if (launchIconName === null || launchIconName === ICON_NAMES[iconColor]) return;
    // A second switch from the same activity would leave two aliases enabled.
    if (launchIconName === disabledIconName) return;
    await setAlternateAppIcon(ICON_NAMES[iconColor]);
    disabledIconName = launchIconName;
  },
};
