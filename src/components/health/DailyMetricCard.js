// The card of a metric that has one value a day, with a choice of how many days its chart shows.
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { SegmentedControl } from '../common';
import MetricCard from './MetricCard';
import MetricContent from './MetricContent';
import NoSamplesState from './NoSamplesState';

/**
 * `query` resolves with the days, oldest first, and `Chart` receives the selected ones as `days`.
 * Test IDs are `<testIDPrefix>-card` and `<testIDPrefix>-period-<dayCount>`.
 */
export default function DailyMetricCard({
  metric,
  query,
  hasValue,
  dayCounts,
  initialDayCount,
  Chart,
  testIDPrefix,
}) {
  const { t } = useLocale();
  const [dayCount, setDayCount] = useState(initialDayCount);
  const options = dayCounts.map((count) => ({
    value: count,
    label: t('common.days', { count }),
    testID: `${testIDPrefix}-period-${count}`,
  }));

  return (
    <MetricCard metric={metric} testID={`${testIDPrefix}-card`}>
      <MetricContent metric={metric} query={query}>
        {(days) =>
          days.some(hasValue) ? (
            <>
              <SegmentedControl options={options} value={dayCount} onChange={setDayCount} />
              <Chart key={dayCount} days={days.slice(-dayCount)} />
            </>
          ) : (
            <NoSamplesState metric={metric} />
          )
        }
      </MetricContent>
    </MetricCard>
  );
}
