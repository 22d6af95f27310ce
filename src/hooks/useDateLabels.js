// Dates worded relative to today, for chart axes, readouts and weight entries.
import { useLocale } from '../context/LocaleContext';
import { addDaysToDate, countDaysBetween } from '../domain/dates';
import { useToday } from './useClock';

// Beyond this distance from today, a day and month alone are ambiguous.
const YEARLESS_DAY_COUNT = 300;

export function useDateLabels() {
  const { t, formatDayMonth, formatFullDate, formatMonth, formatYear } = useLocale();
  const today = useToday();
  const isDistant = (date) => Math.abs(countDaysBetween(date, today)) > YEARLESS_DAY_COUNT;
  const formatDate = (date) => (isDistant(date) ? formatFullDate(date) : formatDayMonth(date));

  return {
    formatDate,

    formatRelativeDate(date) {
      if (date === today) return t('health.today');
      if (date === addDaysToDate(today, -1)) return t('health.yesterday');
      return formatDate(date);
    },

    /** Returns the timeLabels of ChartFrame for the start, middle and end of a range. */
    listAxisLabels({ startDate, endDate }) {
      const dayCount = countDaysBetween(startDate, endDate);
      const hasYears = isDistant(startDate) || isDistant(endDate);
      const positions = dayCount < 2 ? [0, 1] : [0, 0.5, 1];

      function formatAxisDate(date) {
        if (date === today) return t('health.today');
        if (hasYears) return `${formatMonth(date, 'abbreviated')} ${formatYear(date)}`;
        return formatDayMonth(date, 'abbreviated');
      }

      return positions.map((position) => ({
        position,
        label: formatAxisDate(addDaysToDate(startDate, Math.round(dayCount * position))),
      }));
    },
  };
}
