// Changes to settings.ramadanPeriods. None of them alters a date before `today`, so a change in
// the middle of the month ends one period and starts another.
import { addDaysToDate, getEarlierDate, getLaterDate } from '../dates';
import { getRamadan } from './ramadanCalendar';

export const DEFAULT_RAMADAN_OPTIONS = { stepGoal: null, startHour: 20, endHour: 23 };
// Any start hour precedes any end hour, so every combination is a valid window.
export const REMINDER_START_HOURS = [16, 17, 18, 19, 20, 21, 22];
export const REMINDER_END_HOURS = [23, 0, 1, 2, 3, 4];

/** Returns the period that has not ended. Ramadan mode is on exactly when there is one. */
export function findOpenPeriod(periods, today) {
  return periods.findLast(({ endDate }) => endDate >= today);
}

/** Turns the mode off from `today`. */
export function closeOpenPeriod(periods, today) {
  const yesterday = addDaysToDate(today, -1);
  return periods
    .filter(({ startDate }) => startDate < today)
    .map((period) => ({ ...period, endDate: getEarlierDate(period.endDate, yesterday) }));
}

export function hasSameOptions(firstOptions, secondOptions) {
  return Object.keys(DEFAULT_RAMADAN_OPTIONS).every(
    (name) => firstOptions[name] === secondOptions[name],
  );
}

/** Applies the options { stepGoal, startHour, endHour } to the days of `ramadan` from `today`. */
export function setOpenPeriod(periods, { ramadan, options, today }) {
  const pastPeriods = closeOpenPeriod(periods, today);
  if (ramadan.endDate < today) return pastPeriods;

  const startDate = getLaterDate(ramadan.startDate, today);
  const lastPeriod = pastPeriods.at(-1);
  if (lastPeriod?.endDate === addDaysToDate(startDate, -1) && hasSameOptions(lastPeriod, options)) {
    return [...pastPeriods.slice(0, -1), { ...lastPeriod, endDate: ramadan.endDate }];
  }
  const { stepGoal, startHour, endHour } = options;
  return [...pastPeriods, { ...ramadan, startDate, stepGoal, startHour, endHour }];
}

/** Moves the open period to the dates of hijriOffsetDays. Returns the same array if it has them. */
export function alignOpenPeriod({ ramadanPeriods, hijriOffsetDays }, today) {
  const period = findOpenPeriod(ramadanPeriods, today);
  if (!period) return ramadanPeriods;
  const ramadan = getRamadan(period.hijriYear, hijriOffsetDays);
  const isAligned =
    period.endDate === ramadan.endDate &&
    getLaterDate(period.startDate, today) === getLaterDate(ramadan.startDate, today);
  return isAligned
    ? ramadanPeriods
    : setOpenPeriod(ramadanPeriods, { ramadan, options: period, today });
}
