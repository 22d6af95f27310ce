// Sleep per night over a week or a month.
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { isRecordedNight } from '../../domain/health/sleep';
import { useSleepNights } from '../../hooks/useHealth';
import { SegmentedControl } from '../common';
import MetricCard from './MetricCard';
import MetricContent from './MetricContent';
import NoSamplesState from './NoSamplesState';
import SleepChart from './SleepChart';

const NIGHT_COUNTS = { week: 7, month: 30 };

export default function SleepCard() {
  const { t } = useLocale();
  const query = useSleepNights();
  const [period, setPeriod] = useState('week');
  const options = Object.keys(NIGHT_COUNTS).map((value) => ({
    value,
    label: t(`health.sleep.periods.${value}`),
    testID: `sleep-period-${value}`,
  }));

  return (
    <MetricCard metric="sleep" testID="sleep-card">
      <MetricContent metric="sleep" query={query}>
        {(nights) =>
          nights.some(isRecordedNight) ? (
            <>
              <SegmentedControl options={options} value={period} onChange={setPeriod} />
              <SleepChart key={period} nights={nights.slice(-NIGHT_COUNTS[period])} />
            </>
          ) : (
            <NoSamplesState metric="sleep" />
          )
        }
      </MetricContent>
    </MetricCard>
  );
}
