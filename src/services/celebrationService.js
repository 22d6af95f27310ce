// The queue of celebrations. They show one at a time, and not while a workout or walk suspends them.
import { createStore } from 'zustand/vanilla';

export function selectVisibleCelebration({ queue, suspensionCount }) {
  return suspensionCount === 0 ? queue[0] : undefined;
}

export function createCelebrationService() {
  const store = createStore(() => ({ queue: [], suspensionCount: 0 }));

  function addSuspensions(count) {
    store.setState(({ suspensionCount }) => ({ suspensionCount: suspensionCount + count }));
  }

  return {
    store,

    /** `celebration` is { type, ...details }. It replaces a queued one of the same type. */
    enqueueCelebration(celebration) {
      store.setState(({ queue }) => ({
        queue: queue.some(({ type }) => type === celebration.type)
          ? queue.map((queued) => (queued.type === celebration.type ? celebration : queued))
          : [...queue, celebration],
      }));
    },

    dismissCelebration(celebration) {
      store.setState(({ queue }) => ({ queue: queue.filter((queued) => queued !== celebration) }));
    },

    /** Hides celebrations until the returned function is called. */
    suspendCelebrations() {
      addSuspensions(1);
      return () => addSuspensions(-1);
    },

    load: () => store.setState({ queue: [] }),
  };
}
