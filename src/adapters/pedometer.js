// The motion sensor's step counter, on expo-sensors.
import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { toPermissionState } from './permissionState';
import { trackSystemPrompt } from './systemPrompt';

// Android reports 1 for the first event of a subscription, before any step is taken.
const INITIAL_COUNT = Platform.OS === 'android' ? 1 : 0;

/** Resolves with a permission state, or 'unavailable' when the phone has no step sensor. */
async function getPermissionState() {
  if (!(await Pedometer.isAvailableAsync())) return 'unavailable';
  return toPermissionState(await Pedometer.getPermissionsAsync());
}

export const pedometer = {
  getPermissionState,

  async requestPermission() {
    if (!(await Pedometer.isAvailableAsync())) return;
    await trackSystemPrompt(Pedometer.requestPermissionsAsync());
  },

  /** Calls `listener` with the steps since subscribing. Returns the unsubscribe function. */
  subscribe(listener) {
    const subscription = Pedometer.watchStepCount(({ steps }) =>
      listener(Math.max(0, steps - INITIAL_COUNT)),
    );
    return () => subscription.remove();
  },

  /** Resolves with the steps in a time range of the last 7 days, or null if they are unreadable. */
  async readStepCount({ startTime, endTime }) {
    if (Platform.OS === 'android' || (await getPermissionState()) !== 'granted') return null;
    const { steps } = await Pedometer.getStepCountAsync(startTime, endTime);
    return steps;
  },
};
