// Which dates can be marked as rest days. Dates before yesterday are final.
import { addDaysToDate } from '../dates';

export const MAX_REST_DAY_COUNT = 30;
const MAX_DAYS_AHEAD = 365;

export function getEditableRestRange(today) {
  return { startDate: addDaysToDate(today, -1), endDate: addDaysToDate(today, MAX_DAYS_AHEAD) };
}

/** Returns the rest dates from yesterday on, which are those that count toward the limit. */
export function listEditableRestDates(restDates, today) {
  const { startDate } = getEditableRestRange(today);
  return restDates.filter((date) => date >= startDate);
}

/** Returns the new restDates, or null when they would exceed MAX_REST_DAY_COUNT. */
export function addRestDates(restDates, dates, today) {
  const nextDates = [...new Set([...restDates, ...listEditableRestDates(dates, today)])].sort();
  return listEditableRestDates(nextDates, today).length > MAX_REST_DAY_COUNT ? null : nextDates;
}

export function removeRestDates(restDates, dates, today) {
  const removableDates = listEditableRestDates(dates, today);
  return restDates.filter((date) => !removableDates.includes(date));
}
