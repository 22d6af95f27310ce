// Keeps records that derive from steps (awards, challenges) in SQLite and in a store.
import { createStore } from 'zustand/vanilla';
import { createCoalescedTask } from './createCoalescedTask';
import { subscribeToValue } from './subscribeToValue';

/** True once a sync has left nothing unread today. Partial history would give wrong records. */
export function isHistoryComplete({ statusStore, historyStore }) {
  const { syncDate, isImporting } = statusStore.getState();
  return syncDate === historyStore.getState().today && !isImporting;
}

/**
 * An update runs `writeChanges(transaction)`, which resolves with { records, ...otherState } for
 * the store. `records` is null until the first update. A failed update sets hasError and is
 * retried each minute.
 */
export function createDerivedRecords(services, recordName, writeChanges) {
  const { adapters, database, lifecycle, settings } = services;
  const store = createStore(() => ({ records: null, hasError: false }));
  const requestUpdate = createCoalescedTask(runUpdate);

  async function runUpdate() {
    try {
      // The flag is read inside the transaction, which can be queued behind a deletion of all data.
      const state = await database.runTransaction(async (transaction) =>
        settings.store.getState().isOnboardingComplete ? writeChanges(transaction) : {},
      );
      store.setState({ ...state, hasError: false });
    } catch (error) {
      adapters.logger.logError(`Updating ${recordName} failed`, error);
      store.setState({ hasError: true });
    }
  }

  function updateIfStale() {
    const { records, hasError } = store.getState();
    const isStale = records === null || hasError;
    if (isStale && settings.store.getState().isOnboardingComplete) requestUpdate();
  }

  return {
    store,
    requestUpdate,
    resetRecords: () => store.setState({ records: null }),

    /** Returns the unsubscribe functions. */
    startUpdates() {
      updateIfStale();
      return [
        subscribeToValue(store, (state) => state.records === null, updateIfStale),
        subscribeToValue(settings.store, (state) => state.isOnboardingComplete, updateIfStale),
        lifecycle.subscribeToMinute(updateIfStale),
        lifecycle.subscribeToForeground(updateIfStale),
      ];
    },
  };
}
