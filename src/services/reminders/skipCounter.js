// Counts the steps in the interval before the next slot, from the pedometer and the health store.
import { sum } from 'd3-array';
import { listDates, toLocalDate } from '../../domain/dates';
import { SKIP_MIN_STEPS, sumStepsSince } from '../../domain/reminders/slots';
import { isAccessLocked } from '../activity/healthAccess';

const CACHE_NAME = 'reminders:skipCounter';

export function createSkipCounter({ adapters, cache, activity }) {
  // { startMs, endMs, steps }, or null without a next slot.
  let counter = null;

  function isCounting() {
    return (
      counter !== null &&
      counter.steps < SKIP_MIN_STEPS &&
      adapters.clock.getTime().getTime() >= counter.startMs
    );
  }

  return {
    /** `interval` is { startMs, endMs } or null. An unchanged interval keeps its count. */
    selectInterval(interval) {
      const isUnchanged =
        interval?.startMs === counter?.startMs && interval?.endMs === counter?.endMs;
      if (!isUnchanged) counter = interval && { ...interval, steps: 0 };
    },

    isSlotSkipped: (slotMs) => counter?.endMs === slotMs && counter.steps >= SKIP_MIN_STEPS,
    hasIntervalEnded: () => counter !== null && adapters.clock.getTime().getTime() >= counter.endMs,

    /** Returns true when `stepCount` makes the total reach SKIP_MIN_STEPS. */
    addLiveSteps(stepCount) {
      if (!isCounting()) return false;
      counter.steps += stepCount;
      return counter.steps >= SKIP_MIN_STEPS;
    },

    /** Resolves with true when the health store's total reaches SKIP_MIN_STEPS. */
    async readStoredSteps() {
      if (!isCounting() || isAccessLocked(activity.statusStore.getState().accessState))
        return false;
      const readCounter = counter;
      const dates = listDates({
        startDate: toLocalDate(new Date(readCounter.startMs)),
        endDate: toLocalDate(adapters.clock.getTime()),
      });
      const bucketLists = await Promise.all(
        dates.map((date) => adapters.healthStore.readStepBuckets(date, 'minute')),
      );
      const storedSteps = sum(bucketLists, (buckets) =>
        sumStepsSince(buckets, readCounter.startMs),
      );
      // The store receives the pedometer's steps later, so a sum would count them twice.
      readCounter.steps = Math.max(readCounter.steps, storedSteps);
      return storedSteps >= SKIP_MIN_STEPS;
    },

    /** Caches the count, so that a new process does not schedule a skipped slot again. */
    async saveCounter() {
      if (counter?.steps > 0) await cache.writeValues({ [CACHE_NAME]: counter });
    },

    async loadCounter() {
      counter = (await cache.readValues(CACHE_NAME))[CACHE_NAME] ?? null;
    },
  };
}
