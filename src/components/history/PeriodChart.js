// The bars of a period, above a row that opens the selected bar or else the best day.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { getWeekday } from '../../domain/dates';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import BarChart from '../charts/BarChart';
import { AppText, Divider, ListRow } from '../common';

export default function PeriodChart({ period, report, stepGoal, onOpenMonth }) {
  const locale = useLocale();
  const { t, formatMonthYear, formatNumber } = locale;
  const navigation = useNavigation();
  const weekdayWidth = useIsNarrowScreen() ? 'narrow' : 'abbreviated';
  const [selectedIndex, setSelectedIndex] = useState(null);
  const { bestDay, totalSteps } = report.statistics;
  const formatSteps = (steps) => t('common.steps', { count: Math.round(steps) });
  const openDay = (date) => navigation.navigate('DayDetail', { date });

  function formatAxisLabel(date, index) {
    if (period === 'week') return locale.formatWeekday(getWeekday(date), weekdayWidth);
    if (period === 'month') return index % 7 === 0 && locale.formatDigits(index + 1);
    return index % 3 === 1 && locale.formatMonth(date, 'abbreviated');
  }

  function getBucketRowProps({ range: { startDate }, statistics }) {
    const value = formatSteps(statistics.totalSteps);
    if (period === 'year') {
      return {
        title: formatMonthYear(startDate),
        subtitle: t('common.labelledValue', {
          label: t('history.dailyAverage'),
          value: statistics.averageSteps,
        }),
        value,
        onPress: () => onOpenMonth(startDate),
      };
    }
    return {
      title: locale.formatWeekdayDate(startDate),
      subtitle: t(statistics.goalDayCount > 0 ? 'today.goalMet' : 'today.dayDetail.title'),
      value,
      onPress: () => openDay(startDate),
    };
  }

  const bars = report.buckets.map((bucket, index) => {
    const { averageSteps, goalDayCount } = bucket.statistics;
    const { title, value } = getBucketRowProps(bucket);
    return {
      value: averageSteps,
      label: t('common.labelledValue', { label: title, value }),
      axisLabel: formatAxisLabel(bucket.range.startDate, index),
      isDimmed: period === 'year' ? averageSteps < stepGoal : goalDayCount === 0,
    };
  });

  const rowProps =
    selectedIndex === null
      ? {
          icon: 'flash',
          title: t('history.bestDay'),
          subtitle: locale.formatWeekdayDate(bestDay.date),
          value: formatSteps(bestDay.steps),
          onPress: () => openDay(bestDay.date),
        }
      : { icon: 'calendar-clear', ...getBucketRowProps(report.buckets[selectedIndex]) };

  // A bucket without days lies in the future or before the first record, so it has nothing to open.
  function handleSelect(index) {
    setSelectedIndex(report.buckets[index]?.statistics.dayCount > 0 ? index : null);
  }

  function formatTick(steps) {
    const isWholeThousands = steps > 0 && steps % 1000 === 0;
    return isWholeThousands ? t('common.thousands', { count: steps / 1000 }) : formatNumber(steps);
  }

  return (
    <>
      <BarChart
        height={150}
        bars={bars}
        referenceValue={stepGoal}
        formatTick={formatTick}
        summary={t('history.chartSummary', { steps: formatSteps(totalSteps) })}
        selectedIndex={selectedIndex}
        onSelect={handleSelect}
      />
      <AppText variant="label" weight="regular" color="onSurfaceVariant" align="center">
        {t(period === 'year' ? 'history.yearLegend' : 'history.goalLegend', { goal: stepGoal })}
      </AppText>
      <Divider />
      <ListRow aria-live="polite" testID="history-readout" {...rowProps} />
    </>
  );
}
