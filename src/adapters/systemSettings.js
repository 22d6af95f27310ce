// The system's settings page for this app, which has the motion, location and notification toggles.
import { Linking } from 'react-native';
import { trackSystemPrompt } from './systemPrompt';

export const systemSettings = {
  openAppSettings: () => trackSystemPrompt(Linking.openSettings()),
};
