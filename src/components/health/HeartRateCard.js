// Resting heart rate over 7, 30 or 90 days.
import { extent } from 'd3-array';
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { calculateAverageBpm, hasHeartRate } from '../../domain/health/heartRate';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useHeartRateDays } from '../../hooks/useHealth';
import LineChart from '../charts/LineChart';
import { Chip } from '../common';
import ChartReadout from './ChartReadout';
import DailyMetricCard from './DailyMetricCard';
import EmptyPeriodState from './EmptyPeriodState';

const DAY_COUNTS = [7, 30, 90];
const MIN_AXIS_SPAN_BPM = 12;

function HeartRateChart({ days }) {
  const { t, formatNumber } = useLocale();
  const { formatRelativeDate } = useDateLabels();
  const [selectedDate, setSelectedDate] = useState(null);
  const shownDay = days.find(({ date }) => date === selectedDate) ?? days.findLast(hasHeartRate);
  if (!shownDay) return <EmptyPeriodState metric="heartRate" />;

  const average = calculateAverageBpm(days);
  const [min, max] = extent(days, ({ bpm }) => bpm);

  return (
    <>
      <ChartReadout
        value={formatNumber(shownDay.bpm)}
        unit={t('health.heartRate.unit')}
        caption={formatRelativeDate(shownDay.date)}
        testID="heart-rate-readout"
      >
        <Chip label={t('health.average', { value: average })} />
      </ChartReadout>
      <LineChart
        height={120}
        minValueSpan={MIN_AXIS_SPAN_BPM}
        range={{ startDate: days[0].date, endDate: days.at(-1).date }}
        series={[
          {
            points: days.map(({ date, bpm }) => ({ date, value: bpm })),
            color: 'red',
            hasArea: true,
            hasDots: days.length === DAY_COUNTS[0],
          },
        ]}
        summary={t('health.heartRate.summary', { average, min, max })}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
        testID="heart-rate-chart"
      />
    </>
  );
}

export default function HeartRateCard() {
  const query = useHeartRateDays();

  return (
    <DailyMetricCard
      metric="heartRate"
      query={query}
      hasValue={hasHeartRate}
      dayCounts={DAY_COUNTS}
      initialDayCount={30}
      Chart={HeartRateChart}
      testIDPrefix="heart-rate"
    />
  );
}
