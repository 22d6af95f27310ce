// Date and time formatting. Gregorian names come from date-fns and Hijri names from the catalogs.
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { getDayStartTime, getWeekday } from '../domain/dates';
import { isolateLtr } from './bidi';
import { padTwoDigits } from './numberFormatters';

export function createDateFormatters({ t, language, is24HourClock, formatDigits }) {
  const { localize } = language === 'ar' ? ar : enUS;

  /** `width` is 'wide', 'abbreviated' or 'narrow'. */
  function formatMonth(date, width = 'wide') {
    return localize.month(getDayStartTime(date).getMonth(), { width });
  }

  /** `weekday` is 0 for Sunday to 6 for Saturday. */
  function formatWeekday(weekday, width = 'wide') {
    return localize.day(weekday, { width });
  }

  function formatYear(date) {
    return formatDigits(date.slice(0, 4));
  }

  function formatDayMonth(date, width) {
    return `${formatDigits(getDayStartTime(date).getDate())} ${formatMonth(date, width)}`;
  }

  function formatHour(hour, minute = 0) {
    const hourText = is24HourClock ? padTwoDigits(hour) : hour % 12 || 12;
    const time = isolateLtr(formatDigits(`${hourText}:${padTwoDigits(minute)}`));
    if (is24HourClock) return time;
    return t(hour % 24 < 12 ? 'common.timeAm' : 'common.timePm', { time });
  }

  return {
    formatMonth,
    formatYear,
    formatDayMonth,
    formatHour,
    formatWeekday,
    formatWeekdayDate: (date) => `${formatWeekday(getWeekday(date))} ${formatDayMonth(date)}`,
    formatMonthYear: (date) => `${formatMonth(date)} ${formatYear(date)}`,
    formatFullDate: (date) => `${formatDayMonth(date)} ${formatYear(date)}`,
    formatTimeOfDay: (time) => formatHour(time.getHours(), time.getMinutes()),
    formatHijriDayMonth: ({ day, month }) =>
      `${formatDigits(day)}\u00A0${t(`common.hijriMonths.${month}`)}`,
  };
}
