// Names of date ranges and the wording of a change between periods. `locale` comes from getLocale.

/** Names the month once when both ends share it. */
export function formatDateRange(
  { t, formatDayMonth, formatDigits },
  { startDate, endDate },
  monthWidth,
) {
  if (startDate === endDate) return formatDayMonth(startDate, monthWidth);
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return t('history.dateRange', {
    start: isSameMonth
      ? formatDigits(Number(startDate.slice(8)))
      : formatDayMonth(startDate, monthWidth),
    end: formatDayMonth(endDate, monthWidth),
  });
}

export function formatPeriodName(locale, period, range) {
  if (period === 'year') return locale.formatYear(range.startDate);
  if (period === 'month') return locale.formatMonthYear(range.startDate);
  return formatDateRange(locale, range);
}

/** `change` is that of a period report. */
export function formatPeriodChange({ t, formatPercent }, period, { percent, isPartial }) {
  const baseline = t(`history.${period}.${isPartial ? 'partialBaseline' : 'baseline'}`);
  if (percent === 0) return t('history.change.equal', { baseline });
  return t(percent > 0 ? 'history.change.more' : 'history.change.less', {
    baseline,
    percent: formatPercent(Math.abs(percent)),
  });
}
