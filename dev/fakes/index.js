// Fake adapters for the preview and the tests. Methods that the real adapters lack are controls.
import { createStore } from 'zustand/vanilla';
import { createFakeAppIcon } from './fakeAppIcon';
import { createFakeAppState } from './fakeAppState';
import { createFakeClock } from './fakeClock';
import { createFakeCuePlayer } from './fakeCuePlayer';
import { createFakeFileSharing } from './fakeFileSharing';
import { createFakeLocationTracker } from './fakeLocationTracker';
import FakeMapView from './FakeMapView';
import { createFakeNotifier } from './fakeNotifier';
import { createFakePedometer } from './fakePedometer';
import { createFakeSettingsSync } from './fakeSettingsSync';
import { appendRecord, createInitialFakeState } from './fakeState';
import { createFakeWatchConnectivity } from './fakeWatchConnectivity';
import { createFakeWidgetPublisher } from './fakeWidgetPublisher';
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
    appIcon: createFakeAppIcon(context),
    appState: createFakeAppState(context),
    clock,
    cuePlayer: createFakeCuePlayer(context),
    deviceLocale: { getTimeZone: () => fakeStore.getState().timeZone, uses24HourClock: () => true },
    fileSharing: createFakeFileSharing(context),
    healthStore: createFakeHealthStore(context),
    keyValueStore,
    locationTracker: createFakeLocationTracker(context),
    logger: {
      logError: (message, error) => appendRecord(fakeStore, 'loggedErrors', `${message}: ${error}`),
    },
    MapView: FakeMapView,
    notifier: createFakeNotifier(context),
    openDatabase,
    pedometer: createFakePedometer(context),
    settingsSync: createFakeSettingsSync(context),
    systemSettings: {
      openAppSettings: async () => appendRecord(fakeStore, 'openedPages', 'appSettings'),
    },
    watchConnectivity: createFakeWatchConnectivity(context),
    widgetPublisher: createFakeWidgetPublisher(context),
  };
  return { adapters, fakeStore };
}
