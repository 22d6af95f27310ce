// The system's settings page for this app, which has the motion, location and notification toggles.
import { Linking } from 'react-native';

export const systemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
