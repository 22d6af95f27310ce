// The weights of a period as dots, with their smoothed trend and an optional target line.
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { isDateInRange } from '../../domain/dates';
import { getWeightUnitKg } from '../../domain/units';
import { downsampleDays, getWeightPeriodRange } from '../../domain/weight/weightHistory';
import { useToday } from '../../hooks/useClock';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useSettings } from '../../hooks/useSettings';
import { useWeightFormatters } from '../../hooks/useWeight';
import ChartLegend from '../charts/ChartLegend';
import LineChart from '../charts/LineChart';
import { AppText } from '../common';
import ChartReadout from '../health/ChartReadout';
import EmptyPeriodState from '../health/EmptyPeriodState';
import WeightChangeChip from './WeightChangeChip';

export default function WeightTrendChart({
  days,
  period,
  targetKg,
  height,
  readoutVariant,
  testID,
}) {
  const { t } = useLocale();
  const { formatRelativeDate } = useDateLabels();
  const { weightUnit, formatWeight, formatWeightValue } = useWeightFormatters();
  const unitKg = getWeightUnitKg(useSettings().units);
  const range = getWeightPeriodRange(period, days, useToday());
  const [selectedDate, setSelectedDate] = useState(null);
  const periodDays = days.filter(({ date }) => isDateInRange(date, range));
  if (periodDays.length === 0) return <EmptyPeriodState metric="weight" />;

  const chartDays = downsampleDays(periodDays);
  const [firstDay, lastDay] = [chartDays[0], chartDays.at(-1)];
  const shownDay = chartDays.find(({ date }) => date === selectedDate) ?? lastDay;
  const listPoints = (field) =>
    chartDays.map((day) => ({ date: day.date, value: day[field] / unitKg }));
  const legendItems = [
    { label: t('weight.chart.entries'), color: 'onSurfaceVariant', shape: 'dot' },
    { label: t('weight.chart.trend'), color: 'cyan', shape: 'line' },
    targetKg && { label: t('weight.chart.target'), color: 'onSurfaceVariant', shape: 'dashes' },
  ].filter(Boolean);

  return (
    <>
      <ChartReadout
        variant={readoutVariant}
        value={formatWeightValue(shownDay.kg)}
        unit={weightUnit}
        caption={formatRelativeDate(shownDay.date)}
        testID={`${testID}-readout`}
      >
        <WeightChangeChip previousKg={firstDay.kg} kg={lastDay.kg} sinceDate={firstDay.date} />
      </ChartReadout>
      <LineChart
        height={height}
        range={range}
        series={[
          { points: listPoints('kg'), color: 'onSurfaceVariant', hasLine: false, hasDots: true },
          { points: listPoints('trendKg'), color: 'cyan', hasArea: true },
        ]}
        markerColor="onSurface"
        referenceValue={targetKg && targetKg / unitKg}
        summary={t('weight.chart.summary', {
          firstWeight: formatWeight(firstDay.kg),
          firstDate: formatRelativeDate(firstDay.date),
          lastWeight: formatWeight(lastDay.kg),
          lastDate: formatRelativeDate(lastDay.date),
        })}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
        testID={`${testID}-chart`}
      />
      {days.length > 1 ? (
        <ChartLegend items={legendItems} />
      ) : (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t('weight.chart.firstEntryHint')}
        </AppText>
      )}
    </>
  );
}
