// Notifier: local notifications, on expo-notifications. Every method rejects on a native error.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { toPermissionState } from './permissionState';
import { trackSystemPrompt } from './systemPrompt';

const CHANNEL_ID = 'reminders';
// iOS converts a date to a delay in whole seconds and rejects a delay of 0.
const MIN_DELAY_MS = 2000;

let currentChannelName = null;

// Without a handler, a notification that is due while the app is open stays hidden.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates or renames the Android channel. `channelName` is shown in the system settings. */
async function updateChannel(channelName) {
  if (Platform.OS !== 'android' || channelName === currentChannelName) return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  currentChannelName = channelName;
}

export const notifier = {
  /** How late the system can deliver a notification. Android's inexact alarms allow an hour. */
  maxDelayMin: Platform.OS === 'android' ? 60 : 0,

  permissionState: async () => toPermissionState(await Notifications.getPermissionsAsync()),

  /** Android shows the prompt only once a channel exists. */
  async requestPermission({ channelName }) {
    await updateChannel(channelName);
    return toPermissionState(await trackSystemPrompt(Notifications.requestPermissionsAsync()));
  },

  /** Schedules one notification at the Date `time`. It replaces a pending one with the same `id`. */
  async schedule({ id, time, title, body, channelName }) {
    await updateChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(time.getTime(), Date.now() + MIN_DELAY_MS),
        channelId: CHANNEL_ID,
      },
    });
  },

  /** Resolves with the ids of the notifications that are not delivered yet. */
  async listPendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

  /** Calls `listener` when the user taps a notification. Returns the unsubscribe function. */
  subscribeToTaps(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
    return () => subscription.remove();
  },
};
