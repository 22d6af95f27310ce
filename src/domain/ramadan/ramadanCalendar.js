// When Ramadan is. A `ramadan` is { hijriYear, startDate, endDate }.
import { addDaysToDate, isDateInRange } from '../dates';
import { getHijriDate, getHijriMonthRange } from '../hijri';

const RAMADAN_MONTH = 9;
const OFFER_LEAD_DAY_COUNT = 7;

export function getRamadan(hijriYear, offsetDays) {
  return { hijriYear, ...getHijriMonthRange(hijriYear, RAMADAN_MONTH, offsetDays) };
}

/** Returns the Ramadan that contains `date`, or else the next one. */
export function getUpcomingRamadan(date, offsetDays) {
  const { year, month } = getHijriDate(date, offsetDays);
  return getRamadan(month > RAMADAN_MONTH ? year + 1 : year, offsetDays);
}

/** Returns the one or two Ramadans that overlap the Gregorian `yearRange`. */
export function listRamadansOfYear(yearRange, offsetDays) {
  const firstRamadan = getUpcomingRamadan(yearRange.startDate, offsetDays);
  return [firstRamadan, getRamadan(firstRamadan.hijriYear + 1, offsetDays)].filter(
    ({ startDate }) => startDate <= yearRange.endDate,
  );
}

/** The season runs from a week before Ramadan through its last day. */
export function isRamadanSeason({ startDate, endDate }, date) {
  return isDateInRange(date, {
    startDate: addDaysToDate(startDate, -OFFER_LEAD_DAY_COUNT),
    endDate,
  });
}
