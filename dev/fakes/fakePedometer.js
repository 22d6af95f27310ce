// A pedometer whose count is cumulative per subscription. While isWalking, it steps by itself.
import { createEmitter } from './createEmitter';
import { answerPrompt } from './fakeState';

const WALKING_INTERVAL_MS = 1000;
const STEPS_PER_INTERVAL = 2;

export function createFakePedometer({ scenario, fakeStore }) {
  // An event is a function from a subscription's count to its next count.
  const emitter = createEmitter();

  function emitSteps(stepCount) {
    emitter.emitEvent((count) => count + stepCount);
  }

  return {
    getPermissionState: async () => fakeStore.getState().permissions.motion,
    requestPermission: async () => answerPrompt(fakeStore, 'motion'),
    readStepCount: async () => scenario.earlierPedometerSteps ?? null,

    subscribe(listener) {
      let count = 0;
      const unsubscribe = emitter.subscribe((getNextCount) => {
        count = getNextCount(count);
        listener(count);
      });
      const timer = setInterval(() => {
        if (fakeStore.getState().isWalking) emitSteps(STEPS_PER_INTERVAL);
      }, WALKING_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },

    emitSteps,
    emitReading: (count) => emitter.emitEvent(() => count),
  };
}
