// The automation interface: globalThis.previewControls in the browser, `controls` in Jest.
import { setPermission } from './fakes/fakeState';

export function createControls({ adapters, fakeStore }) {
  return {
    setTime: adapters.clock.setTime,
    setAppState: adapters.appState.setAppState,
    emitSteps: adapters.pedometer.emitSteps,
    addStepSamples: adapters.healthStore.addStepSamples,
    emitLocations: adapters.locationTracker.emitLocations,
    setPermission: (name, permissionState) => setPermission(fakeStore, name, permissionState),
    setHealthStoreMode: (healthStoreMode) => fakeStore.setState({ healthStoreMode }),
    getState: fakeStore.getState,

    /** Leaves the app and returns to it, which makes it read the health store again. */
    reopenApp() {
      adapters.appState.setAppState('background');
      adapters.appState.setAppState('active');
    },
  };
}
