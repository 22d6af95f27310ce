// Calendar arithmetic. A `date` is a local 'YYYY-MM-DD' string, a `time` is a Date, and a `range`
// is { startDate, endDate } with both ends included.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

const SATURDAY = 6;
const TWO_DIGIT_NUMBERS = Array.from({ length: 32 }, (_, value) => String(value).padStart(2, '0'));

export function toLocalDate(time) {
  const month = TWO_DIGIT_NUMBERS[time.getMonth() + 1];
  return `${time.getFullYear()}-${month}-${TWO_DIGIT_NUMBERS[time.getDate()]}`;
}

/** Returns the first instant of `date`, which is 01:00 where daylight saving skips midnight. */
export function getDayStartTime(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day);
}

export function addDaysToDate(date, dayCount) {
  return toLocalDate(addDays(getDayStartTime(date), dayCount));
}

export function addMonthsToDate(date, monthCount) {
  return toLocalDate(addMonths(getDayStartTime(date), monthCount));
}

/** Returns 0 for equal dates and a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(getDayStartTime(endDate), getDayStartTime(startDate));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date) {
  return getDayStartTime(date).getDay();
}

export function getEarlierDate(firstDate, secondDate) {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

export function getDayRange(date) {
  return { startDate: date, endDate: date };
}

export function getWeekRange(date) {
  const startDate = toLocalDate(startOfWeek(getDayStartTime(date), { weekStartsOn: SATURDAY }));
  return { startDate, endDate: addDaysToDate(startDate, 6) };
}

export function getMonthRange(date) {
  const monthPrefix = date.slice(0, 8);
  return {
    startDate: `${monthPrefix}01`,
    endDate: `${monthPrefix}${getDaysInMonth(getDayStartTime(date))}`,
  };
}

export function getYearRange(date) {
  const year = date.slice(0, 4);
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function isDateInRange(date, { startDate, endDate }) {
  return date >= startDate && date <= endDate;
}

/** Returns the instants that bound a range. `endTime` is the next local midnight, excluded. */
export function toTimeRange({ startDate, endDate }) {
  return {
    startTime: getDayStartTime(startDate),
    endTime: getDayStartTime(addDaysToDate(endDate, 1)),
  };
}

/** Lists the dates of a range. It works a month at a time because a Date per day is slow on Hermes. */
export function listDates({ startDate, endDate }) {
  const dates = [];
  const monthStartTime = getDayStartTime(getMonthRange(startDate).startDate);
  while (toLocalDate(monthStartTime) <= endDate) {
    const monthPrefix = toLocalDate(monthStartTime).slice(0, 8);
    const dayCount = getDaysInMonth(monthStartTime);
    for (let day = 1; day <= dayCount; day += 1) {
      dates.push(monthPrefix + TWO_DIGIT_NUMBERS[day]);
    }
    monthStartTime.setMonth(monthStartTime.getMonth() + 1);
  }
  const startIndex = Number(startDate.slice(8)) - 1;
  return dates.slice(startIndex, startIndex + countDaysBetween(startDate, endDate) + 1);
}
