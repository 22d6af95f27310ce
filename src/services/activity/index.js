// Steps and everything derived from them. The stores are:
// - statusStore: health access and sync state (healthSync.js).
// - sensorStore: { permissionState, totalSteps } of the pedometer.
// - historyStore: { today, storedDays, pastDays, pastProgress, hasStepSource, getPastDaySummary }.
// - todayStore: { summary, progress }, including live steps. It is updated after every historyStore
//   update, so a service that needs both subscribes to todayStore.
import { sum } from 'd3-array';
import { calculateHourlySteps, isWholeDayRecord } from '../../domain/stepBuckets';
import { readActivityCache } from '../../storage/activityCache';
import { readMetGoals } from '../../storage/metDateRepository';
import { readPedometerTotals } from '../../storage/pedometerTotalRepository';
import { subscribeToValue } from '../subscribeToValue';
import { createHealthReader } from './healthReader';
import { createHealthSync } from './healthSync';
import { createLiveSteps } from './liveSteps';
import { createSummaries } from './summaries';

export function createActivityService(services) {
  const { adapters, database, cache, lifecycle, settings } = services;
  const reader = createHealthReader(services);
  const healthSync = createHealthSync(services, reader);
  const liveSteps = createLiveSteps(services, reader);
  const summaries = createSummaries(services, { reader, healthSync, liveSteps });

  // Derived state also stays current in a background task, where start() is not called.
  reader.store.subscribe(summaries.updateHistory);
  lifecycle.subscribeToDate(summaries.updateHistory);
  subscribeToValue(healthSync.store, (state) => state.syncDate, summaries.updateHistory);
  subscribeToValue(liveSteps.sensorStore, (state) => state.totalSteps, summaries.updateToday);
  settings.store.subscribe(({ isOnboardingComplete }) => {
    if (isOnboardingComplete) summaries.updateHistory();
  });

  async function refreshActivity() {
    await Promise.all([liveSteps.updateSensorSubscription(), healthSync.syncHealthStore()]);
  }

  return {
    statusStore: healthSync.store,
    sensorStore: liveSteps.sensorStore,
    historyStore: summaries.historyStore,
    todayStore: summaries.todayStore,
    refreshActivity,

    /** Stores the pedometer steps that are waiting for the next periodic write. */
    flushLiveSteps: liveSteps.persistTotals,

    /** Returns the DaySummary of any date. Today's includes live steps. */
    getDaySummary(date) {
      const { summary } = summaries.todayStore.getState();
      return date === summary.date
        ? summary
        : summaries.historyStore.getState().getPastDaySummary(date);
    },

    async requestHealthAccess() {
      await adapters.healthStore.requestAccess();
      await refreshActivity();
    },

    async requestMotionAccess() {
      await adapters.pedometer.requestPermission();
      await liveSteps.updateSensorSubscription();
    },

    /**
     * Resolves with 24 hourly totals, or null when the store has no timing for `date`. It also
     * measures the walking minutes of `date`.
     */
    async readHourlySteps(date) {
      const [hourBuckets, measurements] = await Promise.all([
        adapters.healthStore.readStepBuckets(date, 'hour'),
        reader.measureWalkingMinutes([date]),
      ]);
      await reader.storeChanges(measurements);
      const hourlySteps = calculateHourlySteps(hourBuckets);
      return sum(hourlySteps) === 0 || isWholeDayRecord(hourBuckets) ? null : hourlySteps;
    },

    async load() {
      const [{ storedDays, status, counter }, metGoals, pedometerTotals] = await Promise.all([
        readActivityCache(cache),
        readMetGoals(database),
        readPedometerTotals(database),
      ]);
      healthSync.resetStatus(status);
      summaries.resetMetGoals(metGoals);
      liveSteps.resetTotals(pedometerTotals, counter);
      reader.store.setState({ storedDays });
    },

    start() {
      refreshActivity();
      return [
        lifecycle.subscribeToForeground(refreshActivity),
        lifecycle.subscribeToBackground(liveSteps.stopSensor),
        lifecycle.subscribeToDate(healthSync.syncHealthStore),
        lifecycle.subscribeToMinute(healthSync.pollHealthStore),
        subscribeToValue(settings.store, (state) => state.isOnboardingComplete, refreshActivity),
        liveSteps.stopSensor,
      ];
    },

    refreshInBackground: healthSync.syncHealthStore,
  };
}
