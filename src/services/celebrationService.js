// The queue of celebrations. They show one at a time, in the foreground, and not while a workout or
// walk suspends them.
import { createStore } from 'zustand/vanilla';
import { subscribeToValue } from './subscribeToValue';

export function selectVisibleCelebration({ queue, suspensionCount, isForeground }) {
  return isForeground && suspensionCount === 0 ? queue[0] : undefined;
}

export function createCelebrationService({ lifecycle }) {
  // isForeground stays false in a background task, where start() is not called.
  const store = createStore(() => ({ queue: [], suspensionCount: 0, isForeground: false }));

  function updateForeground() {
    store.setState({ isForeground: lifecycle.store.getState().isForeground });
  }

  function addSuspensions(count) {
    store.setState(({ suspensionCount }) => ({ suspensionCount: suspensionCount + count }));
  }

  return {
    store,

    findCelebration: (type) => store.getState().queue.find((queued) => queued.type === type),

    /**
     * `celebration` is { type, onShow?, ...details }. It replaces a queued one of the same type, and
     * onShow is called when it becomes visible.
     */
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

    start() {
      const unsubscribeFunctions = [
        subscribeToValue(store, selectVisibleCelebration, (celebration) => celebration?.onShow?.()),
        subscribeToValue(lifecycle.store, (state) => state.isForeground, updateForeground),
      ];
      updateForeground();
      return unsubscribeFunctions;
    },
  };
}
