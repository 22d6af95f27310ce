// Copies daily totals and walking minutes from the health store into the day summary cache.
import { createStore } from 'zustand/vanilla';
import { addDaysToDate, getLaterDate } from '../../domain/dates';
import { countWalkingMinutes } from '../../domain/stepBuckets';
import { findChangedDays, needsMinuteMeasurement } from '../../domain/storedDays';
import { writeCachedDays } from '../../storage/activityCache';

const IMPORT_BATCH_DAY_COUNT = 730;

export function createHealthReader({ adapters, cache, runLogged }) {
  const { healthStore } = adapters;
  const store = createStore(() => ({ storedDays: {} }));

  function getStoredDays() {
    return store.getState().storedDays;
  }

  /** Resolves with the days of `range` that differ from the cache. Rejects if any query fails. */
  async function readChangedDays(range) {
    const [steps, distanceM, activeKcal, floors] = await Promise.all([
      healthStore.readDailySteps(range),
      healthStore.readDailyTotals('distanceM', range),
      healthStore.readDailyTotals('activeKcal', range),
      healthStore.readDailyTotals('floors', range),
    ]);
    return findChangedDays(getStoredDays(), range, { steps, distanceM, activeKcal, floors });
  }

  /** Resolves with { [date]: { walkingMinutes, measuredSteps } } for the `dates` that need it. */
  async function measureWalkingMinutes(dates, storedDays = getStoredDays()) {
    const measurements = {};
    for (const date of dates.filter((candidate) => needsMinuteMeasurement(storedDays[candidate]))) {
      await runLogged(`Measuring walking minutes of ${date}`, async () => {
        const minuteBuckets = await healthStore.readStepBuckets(date, 'minute');
        measurements[date] = {
          walkingMinutes: countWalkingMinutes(minuteBuckets),
          measuredSteps: storedDays[date].steps,
        };
      });
    }
    return measurements;
  }

  /** Merges each of `changeSets`, { [date]: changedFields }, into the cache as one update. */
  async function storeChanges(...changeSets) {
    const changes = changeSets.flatMap((changeSet) => Object.entries(changeSet));
    if (changes.length === 0) return;
    const storedDays = { ...getStoredDays() };
    for (const [date, fields] of changes) storedDays[date] = { ...storedDays[date], ...fields };
    store.setState({ storedDays });
    await writeCachedDays(
      cache,
      storedDays,
      changes.map(([date]) => date),
    );
  }

  /** Reads all readable history up to `lastDate`, newest first. Earlier cached days are kept. */
  async function importHistory(lastDate, signal) {
    const earliestDate = await healthStore.readEarliestStepDate();
    let endDate = lastDate;
    while (earliestDate !== null && endDate >= earliestDate) {
      const batchStartDate = addDaysToDate(endDate, 1 - IMPORT_BATCH_DAY_COUNT);
      const startDate = getLaterDate(earliestDate, batchStartDate);
      const changedDays = await readChangedDays({ startDate, endDate });
      if (signal.aborted) return;
      await storeChanges(changedDays);
      endDate = addDaysToDate(startDate, -1);
    }
  }

  return {
    store,
    getStoredDays,
    readChangedDays,
    measureWalkingMinutes,
    storeChanges,
    importHistory,
  };
}
