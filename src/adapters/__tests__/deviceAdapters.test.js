import * as Audio from 'expo-audio';
import { Pedometer } from 'expo-sensors';
import * as Speech from 'expo-speech';
import { AppState, Platform } from 'react-native';
import { appState } from '../appState';
import { clock } from '../clock';
import { createCuePlayer } from '../cuePlayer';
import { pedometer } from '../pedometer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('expo-sensors', () => ({
  Pedometer: {
    getPermissionsAsync: jest.fn(),
    getStepCountAsync: jest.fn(),
    isAvailableAsync: jest.fn(),
    watchStepCount: jest.fn(),
  },
}));

beforeEach(() => jest.clearAllMocks());

describe('pedometer', () => {
  beforeEach(() => Pedometer.isAvailableAsync.mockResolvedValue(true));

  test('subtracts the initial count that Android reports', () => {
    const listener = jest.fn();
    pedometer.subscribe(listener);

    Pedometer.watchStepCount.mock.lastCall[0]({ steps: 11 });

    expect(listener).toHaveBeenCalledWith(Platform.select({ ios: 11, android: 10 }));
  });

  test('removes the native subscription on unsubscribe', () => {
    const subscription = { remove: jest.fn() };
    Pedometer.watchStepCount.mockReturnValue(subscription);

    pedometer.subscribe(jest.fn())();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'notRequested'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps %j to %s', async (response, expectedState) => {
    Pedometer.getPermissionsAsync.mockResolvedValue(response);

    expect(await pedometer.getPermissionState()).toBe(expectedState);
  });

  test('is unavailable without a step sensor', async () => {
    Pedometer.isAvailableAsync.mockResolvedValue(false);

    expect(await pedometer.getPermissionState()).toBe('unavailable');
  });

  test('reads earlier steps on iOS only', async () => {
    Pedometer.getPermissionsAsync.mockResolvedValue({ granted: true });
    Pedometer.getStepCountAsync.mockResolvedValue({ steps: 900 });

    const stepCount = await pedometer.readStepCount({
      startTime: new Date(0),
      endTime: new Date(1),
    });

    expect(stepCount).toBe(Platform.select({ ios: 900, android: null }));
  });
});

describe('cuePlayer', () => {
  test('ducks other audio for a tone', async () => {
    Audio.createAudioPlayer.mockReturnValue({ seekTo: jest.fn(), play: jest.fn() });

    await createCuePlayer().playTone('tick');

    expect(Audio.setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
  });

  test('speaks with the bare language code', async () => {
    Speech.getAvailableVoicesAsync.mockResolvedValue([{ language: 'ar-001' }]);

    await createCuePlayer().speakText('راحة', 'ar');

    expect(Speech.speak).toHaveBeenCalledWith('راحة', {
      language: 'ar',
      useApplicationAudioSession: false,
    });
  });

  test('stays silent without a voice for the language', async () => {
    Speech.getAvailableVoicesAsync.mockResolvedValue([{ language: 'en-US' }]);

    await createCuePlayer().speakText('راحة', 'ar');

    expect(Speech.speak).not.toHaveBeenCalled();
  });
});

test('appState ignores the inactive state of a system prompt', () => {
  const listener = jest.fn();
  appState.subscribe(listener);

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(
    AppState.addEventListener.mock.lastCall[1],
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('clock ticks at the start of each minute', () => {
  jest.setSystemTime(new Date('2027-01-13T23:59:45Z'));
  const tickTimes = [];
  const unsubscribe = clock.subscribe(() => tickTimes.push(clock.getTime().toISOString()));

  jest.advanceTimersByTime(80000);
  unsubscribe();

  expect(tickTimes).toEqual(['2027-01-14T00:00:00.000Z', '2027-01-14T00:01:00.000Z']);
});
