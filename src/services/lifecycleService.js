// The current minute, the local date and the foreground state, for every other service.
import { startOfMinute } from 'date-fns/startOfMinute';
import { createStore } from 'zustand/vanilla';
import { toLocalDate } from '../domain/dates';
import { subscribeToValue } from './subscribeToValue';

export function createLifecycleService({ adapters }) {
  const { appState, clock, deviceLocale } = adapters;
  const launchTimeZone = deviceLocale.getTimeZone();

  function readClock() {
    const time = clock.getTime();
    return { today: toLocalDate(time), minuteStartMs: startOfMinute(time).getTime() };
  }

  const store = createStore(() => ({
    ...readClock(),
    isForeground: appState.isForeground(),
    foregroundCount: 0,
    hasTimeZoneChanged: false,
  }));

  function updateTime() {
    const { today, minuteStartMs } = readClock();
    const state = store.getState();
    if (today !== state.today || minuteStartMs !== state.minuteStartMs) {
      store.setState({ today, minuteStartMs });
    }
  }

  function handleAppStateChange(isForeground) {
    updateTime();
    store.setState(({ foregroundCount }) => ({
      isForeground,
      foregroundCount: isForeground ? foregroundCount + 1 : foregroundCount,
      hasTimeZoneChanged: deviceLocale.getTimeZone() !== launchTimeZone,
    }));
  }

  return {
    store,

    /** Returns the local date, after notifying subscribers if it has changed. */
    getToday() {
      updateTime();
      return store.getState().today;
    },

    subscribeToDate: (listener) => subscribeToValue(store, (state) => state.today, listener),
    subscribeToMinute: (listener) =>
      subscribeToValue(
        store,
        (state) => state.minuteStartMs,
        () => listener(),
      ),
    subscribeToForeground: (listener) =>
      subscribeToValue(
        store,
        (state) => state.foregroundCount,
        () => listener(),
      ),
    subscribeToBackground: (listener) =>
      subscribeToValue(
        store,
        (state) => state.isForeground,
        (isForeground) => {
          if (!isForeground) listener();
        },
      ),

    start() {
      // A background task can have created the services long before the user interface mounts.
      handleAppStateChange(appState.isForeground());
      return [clock.subscribe(updateTime), appState.subscribe(handleAppStateChange)];
    },

    refreshInBackground: updateTime,
  };
}
