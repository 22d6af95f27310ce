import * as HealthKit from '@kingstinct/react-native-healthkit';
import { registerTaskAsync } from 'expo-background-task';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { AppState, PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createStore } from 'zustand/vanilla';
import { registerBackgroundRefresh } from '../backgroundRefresh';
import { fileSharing } from '../fileSharing';
import { notifier } from '../notifier';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  configureBackgroundTypes: jest.fn(async () => true),
  subscribeToChanges: jest.fn(),
  UpdateFrequency: { hourly: 2 },
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getAllScheduledNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: false })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('notifier', () => {
  const REMINDER = {
    id: 'reminder-1',
    time: new Date(1800000000000),
    title: 'Title',
    body: 'Body',
    channelName: 'Reminders',
  };

  test('schedules a one-shot date trigger on the channel', async () => {
    jest.setSystemTime(1799999000000);

    await notifier.schedule(REMINDER);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-1',
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: { type: 'date', date: 1800000000000, channelId: 'reminders' },
    });
  });

  test('delays a reminder that is due in under 2 seconds', async () => {
    jest.setSystemTime(1799999999900);

    await notifier.schedule(REMINDER);

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger.date).toBe(
      1800000001900,
    );
  });

  test('creates the channel on Android only', async () => {
    await notifier.requestPermission({ channelName: 'التذكير' });

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ ios: [], android: [['reminders', { name: 'التذكير', importance: 5 }]] }),
    );
  });

  test('reports a refusal as denied', async () => {
    expect(await notifier.requestPermission({ channelName: 'Reminders' })).toBe('denied');
  });

  test('lists the identifiers of pending requests', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'reminder-1', content: {}, trigger: {} },
    ]);

    expect(await notifier.listPendingIds()).toEqual(['reminder-1']);
  });
});

describe('fileSharing', () => {
  test('passes the type and title to the share sheet', async () => {
    await fileSharing.shareFile({
      uri: 'file:///a.png',
      mimeType: 'image/png',
      dialogTitle: 'Share',
    });

    expect(shareAsync).toHaveBeenCalledWith('file:///a.png', {
      mimeType: 'image/png',
      dialogTitle: 'Share',
    });
  });

  test('passes the image size in points on iOS and in pixels on Android', async () => {
    const viewRef = { current: 7 };
    const expectedSize = Platform.select({
      ios: { width: 360, height: 640 },
      android: { width: 1080, height: 1920 },
    });
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    await fileSharing.writeViewImage(viewRef, { width: 1080, height: 1920 });

    expect(captureRef).toHaveBeenCalledWith(viewRef, {
      format: 'png',
      result: 'tmpfile',
      ...expectedSize,
    });
  });

  test('overwrites an earlier export of the same name', async () => {
    await fileSharing.writeTextFile({ fileName: 'backup.json', text: '[1]' });

    const uri = await fileSharing.writeTextFile({ fileName: 'backup.json', text: '[2]' });

    expect(await new File(uri).text()).toBe('[2]');
  });

  test('deletes an export', async () => {
    const uri = await fileSharing.writeTextFile({ fileName: 'backup.json', text: '[1]' });

    await fileSharing.deleteTemporaryFiles();

    expect(new File(uri).exists).toBe(false);
  });

  test('returns the size and text of the picked file', async () => {
    const file = new File(Paths.cache, 'picked.json');
    file.write('{"a":1}');
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: file.uri, name: 'picked.json' }],
    });

    const { sizeBytes, readText } = await fileSharing.pickTextFile();

    expect([sizeBytes, await readText()]).toEqual([7, '{"a":1}']);
  });

  test('returns null after a cancellation', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileSharing.pickTextFile()).toBeNull();
  });
});

describe('backgroundRefresh', () => {
  async function registerWithAccess(accessState) {
    const services = {
      activity: { statusStore: createStore(() => ({ accessState })) },
      refreshAllInBackground: jest.fn(async () => {}),
    };
    registerBackgroundRefresh(async () => services);
    await jest.advanceTimersByTimeAsync(0);
    return services;
  }

  test('registers the task with the shortest interval', async () => {
    await registerWithAccess('granted');

    expect(registerTaskAsync).toHaveBeenCalledWith('background-refresh', { minimumInterval: 15 });
  });

  test('the task refreshes the services', async () => {
    const services = await registerWithAccess('granted');

    await defineTask.mock.lastCall[1]();

    expect(services.refreshAllInBackground).toHaveBeenCalledTimes(1);
  });

  test('overlapping runs of the task share one refresh', async () => {
    const services = await registerWithAccess('granted');
    const [, runTask] = defineTask.mock.lastCall;

    await Promise.all([runTask(), runTask()]);

    expect(services.refreshAllInBackground).toHaveBeenCalledTimes(1);
  });

  test('does not observe HealthKit before access is granted', async () => {
    await registerWithAccess('notRequested');

    expect(HealthKit.configureBackgroundTypes).not.toHaveBeenCalled();
  });

  test('observes steps on iOS once access is granted', async () => {
    const services = await registerWithAccess('notRequested');

    services.activity.statusStore.setState({ accessState: 'granted' });
    await jest.advanceTimersByTimeAsync(0);

    expect(HealthKit.configureBackgroundTypes.mock.calls).toEqual(
      Platform.select({ ios: [[['HKQuantityTypeIdentifierStepCount'], 2]], android: [] }),
    );
  });

  test.each([
    ['background', Platform.select({ ios: 1, android: 0 })],
    ['active', 0],
  ])('HealthKit deliveries in the %s state cause %i refreshes', async (state, expectedCount) => {
    const services = await registerWithAccess('granted');
    AppState.currentState = state;

    for (const [, listener] of HealthKit.subscribeToChanges.mock.calls) listener({});
    await jest.advanceTimersByTimeAsync(0);

    expect(services.refreshAllInBackground).toHaveBeenCalledTimes(expectedCount);
  });
});
