/**
 * The home screen icon, on expo-alternate-app-icons.
 *
 * - switchesInBackground: true where a switch can close the app, false where it needs the foreground.
 * - setIconColor(iconColor): 'green', 'blue', 'orange' or 'purple'. It does nothing when the icon
 *   is current or cannot be switched yet, so callers repeat it. Rejects on a native error.
 */
export { appIcon } from './platformIcon';
