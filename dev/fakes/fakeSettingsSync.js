// Cloud storage as one JSON string. It can be unreachable or hang.
import { createEmitter } from './createEmitter';

export function createFakeSettingsSync({ scenario, fakeStore }) {
  const emitter = createEmitter();

  async function simulateCall() {
    const { cloudMode } = fakeStore.getState();
    if (cloudMode === 'failing') throw new Error('cloudMode is failing');
    if (cloudMode === 'hanging') await new Promise(() => {});
  }

  async function writeJson(cloudJson) {
    await simulateCall();
    fakeStore.setState({ cloudJson });
  }

  fakeStore.setState((state) => ({
    // 'normal', 'failing' or 'hanging'.
    cloudMode: scenario.cloudMode ?? 'normal',
    cloudJson: scenario.cloudSettings ? JSON.stringify(scenario.cloudSettings) : null,
    ...state,
  }));

  return {
    provider: scenario.provider === 'healthConnect' ? 'androidBackup' : 'iCloud',

    async pull() {
      await simulateCall();
      return JSON.parse(fakeStore.getState().cloudJson);
    },

    push: (settings) => writeJson(JSON.stringify(settings)),
    clear: () => writeJson(null),
    subscribe: emitter.subscribe,

    /** Simulates a write by another phone. */
    emitExternalChange(cloudJson) {
      fakeStore.setState({ cloudJson });
      emitter.emitEvent();
    },
  };
}
