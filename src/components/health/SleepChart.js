// Hours of sleep per night against the 6-hour line, with naps apart from the bars.
import { mean, sum } from 'd3-array';
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { getWeekday } from '../../domain/dates';
import { isRecordedNight, isShortNight, SHORT_NIGHT_MINUTES } from '../../domain/health/sleep';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import BarChart from '../charts/BarChart';
import ChartLegend from '../charts/ChartLegend';
import { Chip, Divider, StatRow } from '../common';
import ChartReadout from './ChartReadout';
import EmptyPeriodState from './EmptyPeriodState';

const WEEK_NIGHT_COUNT = 7;
const MONTH_AXIS_INDEXES = [3, 14, 25];

function formatSleepDuration(t, durationMinutes) {
  const totalMinutes = Math.round(durationMinutes);
  const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  if (parts.hours === 0) return t('health.sleep.minutes', parts);
  return t(parts.minutes === 0 ? 'health.sleep.hours' : 'health.sleep.hoursAndMinutes', parts);
}

function formatNight(t, { minutes, isInBedOnly }) {
  if (minutes === null) return t('health.sleep.noRecord');
  const duration = formatSleepDuration(t, minutes);
  return isInBedOnly ? t('health.sleep.inBed', { duration }) : duration;
}

function NightReadout({ night }) {
  const { t, formatTimeOfDay } = useLocale();
  const date = useDateLabels().formatRelativeDate(night.date);
  const caption =
    night.minutes === null
      ? date
      : t('health.sleep.period', {
          date,
          start: formatTimeOfDay(night.startTime),
          end: formatTimeOfDay(night.endTime),
        });

  return (
    <ChartReadout value={formatNight(t, night)} caption={caption} testID="sleep-readout">
      {night.napMinutes > 0 && (
        <Chip
          icon="partly-sunny"
          color="amber"
          label={t('health.sleep.nap', { duration: formatSleepDuration(t, night.napMinutes) })}
        />
      )}
    </ChartReadout>
  );
}

export default function SleepChart({ days: nights }) {
  const { t, formatDayMonth, formatDigits, formatWeekday } = useLocale();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const weekdayWidth = useIsNarrowScreen() ? 'narrow' : 'abbreviated';
  const recordedNights = nights.filter(isRecordedNight);
  if (recordedNights.length === 0) return <EmptyPeriodState metric="sleep" />;

  const averageMinutes = mean(recordedNights, ({ minutes }) => minutes);
  const average = formatSleepDuration(t, averageMinutes);
  const napMinutes = sum(nights, (night) => night.napMinutes);
  const stats = [
    { value: average, label: t('health.sleep.nightAverage') },
    {
      value: napMinutes > 0 ? formatSleepDuration(t, napMinutes) : '–',
      label: t('health.sleep.napTotal'),
    },
  ];

  function getAxisLabel(date, index) {
    if (nights.length === WEEK_NIGHT_COUNT) return formatWeekday(getWeekday(date), weekdayWidth);
    return MONTH_AXIS_INDEXES.includes(index) && formatDayMonth(date, 'abbreviated');
  }

  return (
    <>
      <NightReadout night={nights[selectedIndex] ?? recordedNights.at(-1)} />
      <BarChart
        height={132}
        color="indigo"
        referenceValue={SHORT_NIGHT_MINUTES / 60}
        bars={nights.map((night, index) => ({
          value: night.minutes && night.minutes / 60,
          label: t('common.labelledValue', {
            label: formatDayMonth(night.date),
            value: formatNight(t, night),
          }),
          axisLabel: getAxisLabel(night.date, index),
          isDimmed: isShortNight(night),
        }))}
        summary={formatDigits(
          t('health.sleep.summary', {
            average,
            recordedCount: recordedNights.length,
            shortCount: nights.filter(isShortNight).length,
          }),
        )}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <ChartLegend
        items={[
          {
            label: formatDigits(t('health.sleep.legend')),
            color: 'onSurfaceVariant',
            shape: 'dashes',
          },
        ]}
      />
      <Divider />
      <StatRow stats={stats} />
    </>
  );
}
