// When reminders are due. A slot is the time of one reminder, in epoch milliseconds.
import { range as listNumbers, sum } from 'd3-array';
import { addDaysToDate, getDayStartTime, getWeekday, listDates, toLocalDate } from '../dates';
import { findRamadanPeriod } from '../goals';
import { isWholeDayRecord } from '../stepBuckets';

// iOS keeps at most 64 pending notifications.
const MAX_SLOT_COUNT = 60;
const HORIZON_DAY_COUNT = 60;
const MINUTE_MS = 60000;

export const SKIP_MIN_STEPS = 250;

/** Returns { startHour, endHour } of the window that starts on `date`. */
export function getActiveHours(settings, date) {
  const { startHour, endHour } = findRamadanPeriod(settings, date) ?? settings.reminder;
  return { startHour, endHour };
}

/**
 * Returns the slots of the window that starts on `date`. An endHour that is not after startHour is
 * on the next date. A slot delivered `maxDelayMin` late is still inside the window.
 */
export function listWindowSlots(date, { startHour, endHour, intervalMin }, maxDelayMin) {
  const endDate = endHour > startHour ? date : addDaysToDate(date, 1);
  const startMs = getDayStartTime(date).setHours(startHour, 0);
  const endMs = getDayStartTime(endDate).setHours(endHour, 0);
  return listNumbers(startMs, endMs, intervalMin * MINUTE_MS).filter(
    (slotMs) => slotMs + maxDelayMin * MINUTE_MS <= endMs,
  );
}

/** Returns the next slots after `time`, in ascending order. */
export function listUpcomingSlots(settings, time, maxDelayMin) {
  const { reminder, restDates } = settings;
  if (!reminder.enabled) return [];
  const today = toLocalDate(time);
  // Yesterday's window can still be open after midnight.
  const dates = listDates({
    startDate: addDaysToDate(today, -1),
    endDate: addDaysToDate(today, HORIZON_DAY_COUNT),
  });

  const slots = [];
  for (const date of dates) {
    if (!reminder.days.includes(getWeekday(date)) || restDates.includes(date)) continue;
    const schedule = { ...reminder, ...getActiveHours(settings, date) };
    for (const slotMs of listWindowSlots(date, schedule, maxDelayMin)) {
      const isAfterPreviousSlot = slotMs > (slots.at(-1) ?? time.getTime());
      const isOnRestDate = restDates.includes(toLocalDate(new Date(slotMs)));
      if (isAfterPreviousSlot && !isOnRestDate) slots.push(slotMs);
      if (slots.length === MAX_SLOT_COUNT) return slots;
    }
  }
  return slots;
}

/** Returns the interval whose steps decide whether the slot at `slotMs` is skipped. */
export function getSkipInterval(slotMs, intervalMin) {
  return { startMs: slotMs - intervalMin * MINUTE_MS, endMs: slotMs };
}

/** Sums one date's `minuteBuckets` from `startMs`. A source without timing counts as 0. */
export function sumStepsSince(minuteBuckets, startMs) {
  if (isWholeDayRecord(minuteBuckets)) return 0;
  const buckets = minuteBuckets.filter(({ startTime }) => startTime.getTime() >= startMs);
  return Math.round(sum(buckets, ({ steps }) => steps));
}
