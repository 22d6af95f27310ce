// Text about a challenge. `locale` is the result of useLocale.

/** The month appears once when both dates share it. */
export function formatChallengeDates({ startDate, endDate }, { t, formatDayMonth, formatDigits }) {
  if (startDate === endDate) return formatDayMonth(endDate, 'abbreviated');
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return t('challenges.dateRange', {
    startDate: isSameMonth
      ? formatDigits(Number(startDate.slice(8)))
      : formatDayMonth(startDate, 'abbreviated'),
    endDate: formatDayMonth(endDate, 'abbreviated'),
  });
}
