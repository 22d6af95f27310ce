// Decides when and what to read from the health store, and tracks the outcome.
import { createStore } from 'zustand/vanilla';
import { addDaysToDate, countDaysBetween, getDayRange, listDates } from '../../domain/dates';
import { hasMetricSource } from '../../domain/storedDays';
import { writeCachedStatus } from '../../storage/activityCache';
import { isAccessLocked, resolveAccessState } from './healthAccess';

const RECENT_DAY_COUNT = 30;
const MEASURED_DAY_COUNT = 7;
const IMPORT_INTERVAL_DAYS = 7;
const MAX_POLL_DELAY_MINUTES = 16;

const INITIAL_STATUS = {
  // null until known, then 'notRequested', 'denied', 'providerMissing' or 'granted'.
  accessState: null,
  hasTotals: false,
  hasSyncError: false,
  isImporting: false,
  // The dates of the last complete history import and of the last sync that left nothing unread.
  importDate: null,
  syncDate: null,
};

export function createHealthSync({ adapters, cache, lifecycle, settings }, reader) {
  const store = createStore(() => INITIAL_STATUS);
  let abortController = new AbortController();
  let latestSync;
  let failureCount = 0;
  let minutesSinceRead = 0;

  function updateCachedStatus(changes) {
    store.setState(changes);
    const { accessState, hasTotals, importDate, syncDate } = store.getState();
    return writeCachedStatus(cache, { accessState, hasTotals, importDate, syncDate });
  }

  function handleReadError(error) {
    adapters.logger.logError('Health store read failed', error);
    failureCount += 1;
    store.setState({ hasSyncError: true, isImporting: false });
  }

  async function syncAccessState(today, signal) {
    const hasCachedSteps = hasMetricSource(reader.getStoredDays(), 'steps');
    const accessState = await resolveAccessState(adapters, { today, hasCachedSteps });
    if (!signal.aborted) await updateCachedStatus({ accessState });
  }

  async function syncRecentDays(today, signal) {
    const startDate = addDaysToDate(today, 1 - RECENT_DAY_COUNT);
    const changedDays = await reader.readChangedDays({ startDate, endDate: today });
    const todayTotals = changedDays[today] ?? reader.getStoredDays()[today];
    const todayMinutes = await reader.measureWalkingMinutes([today], { [today]: todayTotals });
    if (signal.aborted) return;
    await reader.storeChanges(changedDays, todayMinutes);
    await updateCachedStatus({ hasTotals: true });
  }

  async function syncWalkingMinutes(today, signal) {
    const startDate = addDaysToDate(today, 1 - MEASURED_DAY_COUNT);
    const dates = listDates({ startDate, endDate: addDaysToDate(today, -1) });
    const measurements = await reader.measureWalkingMinutes(dates);
    if (!signal.aborted) await reader.storeChanges(measurements);
  }

  async function syncHistory(today, signal) {
    let { importDate } = store.getState();
    if (!importDate || Math.abs(countDaysBetween(importDate, today)) >= IMPORT_INTERVAL_DAYS) {
      store.setState({ isImporting: true });
      await reader.importHistory(addDaysToDate(today, -RECENT_DAY_COUNT), signal);
      importDate = today;
    }
    if (signal.aborted) return;
    await updateCachedStatus({ isImporting: false, importDate, syncDate: today });
  }

  async function runSync() {
    const today = lifecycle.getToday();
    abortController.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    // Totals wait for onboarding, because their summaries depend on its goal and installDate.
    const stages = settings.store.getState().isOnboardingComplete
      ? [syncAccessState, syncRecentDays, syncWalkingMinutes, syncHistory]
      : [syncAccessState];
    minutesSinceRead = 0;
    store.setState({ hasSyncError: false, isImporting: false });
    try {
      for (const runStage of stages) {
        await runStage(today, signal);
        if (signal.aborted || isAccessLocked(store.getState().accessState)) return;
      }
      failureCount = 0;
    } catch (error) {
      if (!signal.aborted) handleReadError(error);
    }
  }

  /**
   * Brings the cache up to date; a failure sets hasSyncError. It cancels a sync in progress, whose
   * caller then waits for this one.
   */
  async function syncHealthStore() {
    latestSync = runSync();
    let awaitedSync;
    while (awaitedSync !== latestSync) {
      awaitedSync = latestSync;
      await awaitedSync;
    }
  }

  /** Called each minute. One query detects a change; failures double the delay. */
  async function pollHealthStore() {
    const { accessState, hasSyncError, syncDate } = store.getState();
    const { today, isForeground } = lifecycle.store.getState();
    minutesSinceRead += 1;
    const isDue = minutesSinceRead >= Math.min(2 ** failureCount, MAX_POLL_DELAY_MINUTES);
    if (!isForeground || !isDue || isAccessLocked(accessState)) return;
    if (hasSyncError) return syncHealthStore();
    if (syncDate !== today) return;
    minutesSinceRead = 0;
    try {
      const stepsByDate = await adapters.healthStore.readDailySteps(getDayRange(today));
      const cachedSteps = reader.getStoredDays()[today]?.steps ?? 0;
      if (Math.round(stepsByDate[today] ?? 0) !== cachedSteps) await syncHealthStore();
    } catch (error) {
      handleReadError(error);
    }
  }

  function resetStatus(cachedStatus) {
    abortController.abort();
    store.setState({ ...INITIAL_STATUS, ...cachedStatus });
  }

  return { store, syncHealthStore, pollHealthStore, resetStatus };
}
