// The app-wide pedometer subscription and today's displayed total.
import { createStore } from 'zustand/vanilla';
import { calculateStepDelta, reconcileCounter } from '../../domain/liveCounter';
import { writeCachedCounter } from '../../storage/activityCache';
import { writePedometerTotals } from '../../storage/pedometerTotalRepository';

const PERSIST_DELAY_MS = 10000;

export function createLiveSteps(
  { adapters, database, cache, runLogged, lifecycle, settings },
  reader,
) {
  // totalSteps counts every pedometer step since launch and never resets.
  const sensorStore = createStore(() => ({ permissionState: null, totalSteps: 0 }));
  const unsavedDates = new Set();
  let counter;
  let pedometerTotals = {};
  let persistTimer = null;
  let unsubscribeFromSensor = null;

  async function persistTotals() {
    clearTimeout(persistTimer);
    persistTimer = null;
    const rows = [...unsavedDates].map((date) => ({ date, steps: pedometerTotals[date] }));
    if (rows.length === 0) return;
    writeCachedCounter(cache, counter);
    await runLogged('Storing pedometer totals', async () => {
      await writePedometerTotals(database, rows);
      for (const { date, steps } of rows) {
        if (pedometerTotals[date] === steps) unsavedDates.delete(date);
      }
    });
  }

  /** Starts a new counter when the date has changed, then applies the cached store total. */
  function updateCounter(today) {
    if (counter?.date !== today) {
      counter = { date: today, displayedSteps: pedometerTotals[today] ?? 0, storedSteps: 0 };
    }
    counter = reconcileCounter(counter, reader.getStoredDays()[today]?.steps ?? 0);
  }

  function addSteps(stepCount) {
    const today = lifecycle.getToday();
    pedometerTotals[today] = (pedometerTotals[today] ?? 0) + stepCount;
    unsavedDates.add(today);
    persistTimer ??= setTimeout(persistTotals, PERSIST_DELAY_MS);
    counter.displayedSteps += stepCount;
    sensorStore.setState(({ totalSteps }) => ({ totalSteps: totalSteps + stepCount }));
  }

  function stopSensor() {
    unsubscribeFromSensor?.();
    unsubscribeFromSensor = null;
    persistTotals();
  }

  // The subscription ends in the background: iOS would report those steps again on return.
  function updateSensorSubscription() {
    return runLogged('Subscribing to the pedometer', async () => {
      const permissionState = await adapters.pedometer.getPermissionState();
      sensorStore.setState({ permissionState });
      const shouldSubscribe =
        permissionState === 'granted' &&
        lifecycle.store.getState().isForeground &&
        settings.store.getState().isOnboardingComplete;
      if (!shouldSubscribe) return stopSensor();

      let previousCount = 0;
      unsubscribeFromSensor ??= adapters.pedometer.subscribe((count) => {
        const stepCount = calculateStepDelta(previousCount, count);
        previousCount = count;
        if (stepCount > 0) addSteps(stepCount);
      });
    });
  }

  function resetTotals(storedPedometerTotals, cachedCounter) {
    unsavedDates.clear();
    pedometerTotals = storedPedometerTotals;
    counter = cachedCounter;
  }

  return {
    sensorStore,
    getDisplayedSteps: () => counter.displayedSteps,
    getPedometerTotals: () => pedometerTotals,
    persistTotals,
    updateCounter,
    updateSensorSubscription,
    stopSensor,
    resetTotals,
  };
}
