// A clock that runs at normal speed from a settable time.
import { createEmitter } from './createEmitter';

const TICK_INTERVAL_MS = 1000;

export function createFakeClock(fakeStore) {
  const emitter = createEmitter();

  return {
    getTime: () => new Date(Date.now() + fakeStore.getState().clockOffsetMs),

    subscribe(listener) {
      const timer = setInterval(listener, TICK_INTERVAL_MS);
      const unsubscribe = emitter.subscribe(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },

    setTime(time) {
      fakeStore.setState({ clockOffsetMs: new Date(time).getTime() - Date.now() });
      emitter.emitEvent();
    },
  };
}
