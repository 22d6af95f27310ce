// Fake adapters for the preview and the tests. Methods that the real adapters lack are controls.
import { createStore } from 'zustand/vanilla';
import { createFakeAppState } from './fakeAppState';
import { createFakeClock } from './fakeClock';
import { createFakeCuePlayer } from './fakeCuePlayer';
import { createFakeNotifier } from './fakeNotifier';
import { createFakePedometer } from './fakePedometer';
import { appendRecord, createInitialFakeState } from './fakeState';
import { createFakeHealthStore } from './healthStore';

/**
 * `scenario` is described in docs/testing.md. `savedState` is the fakeStore state of an earlier
 * launch. Returns { adapters, fakeStore }.
 */
export function createFakeAdapters(scenario, { keyValueStore, openDatabase, savedState }) {
  const fakeStore = createStore(() => ({ ...createInitialFakeState(scenario), ...savedState }));
  const clock = createFakeClock(fakeStore);
  const context = { scenario, fakeStore, clock };

  const adapters = {
    appState: createFakeAppState(context),
    clock,
    cuePlayer: createFakeCuePlayer(context),
    deviceLocale: { getTimeZone: () => fakeStore.getState().timeZone, uses24HourClock: () => true },
    healthStore: createFakeHealthStore(context),
    keyValueStore,
    logger: {
      logError: (message, error) => appendRecord(fakeStore, 'loggedErrors', `${message}: ${error}`),
    },
    notifier: createFakeNotifier(context),
    openDatabase,
    pedometer: createFakePedometer(context),
    systemSettings: {
      openAppSettings: async () => appendRecord(fakeStore, 'openedPages', 'appSettings'),
    },
  };
  return { adapters, fakeStore };
}
