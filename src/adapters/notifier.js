// Local notifications, on expo-notifications.
import * as Notifications from 'expo-notifications';
import { toPermissionState } from './permissionState';

const CHANNEL_ID = 'reminders';

export const notifier = {
  permissionState: async () => toPermissionState(await Notifications.getPermissionsAsync()),

  /** Android shows the prompt only once a channel exists; `channelName` is its visible name. */
  async requestPermission({ channelName }) {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    return toPermissionState(await Notifications.requestPermissionsAsync());
  },
};
