// A controllable foreground state.
import { createEmitter } from './createEmitter';
import { appendRecord } from './fakeState';

export function createFakeAppState({ fakeStore }) {
  const emitter = createEmitter();
  let isForeground = true;

  return {
    isForeground: () => isForeground,
    subscribe: emitter.subscribe,
    hideSplashScreen: () => fakeStore.setState({ isSplashScreenHidden: true }),
    reloadApp: async (reason) => appendRecord(fakeStore, 'reloadReasons', reason),

    setAppState(state) {
      isForeground = state === 'active';
      emitter.emitEvent(isForeground);
    },
  };
}
