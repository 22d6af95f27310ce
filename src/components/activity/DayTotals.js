// Distance, active calories and floors of one day. Estimates are labelled.
import { memo } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useDaySummary } from '../../hooks/useActivity';
import { StatRow } from '../common';
import { createDistanceStat, createEnergyStat } from './activityStats';

const MISSING_VALUE = '–';

const TotalsRow = memo(function TotalsRow(day) {
  const locale = useLocale();
  const { t, formatNumber } = locale;

  return (
    <StatRow
      stats={[
        createDistanceStat(locale, day),
        createEnergyStat(locale, day),
        {
          icon: 'trending-up',
          color: 'purple',
          value: day.floors === null ? MISSING_VALUE : formatNumber(day.floors),
          label: t('today.floorsUnit', { count: day.floors ?? 0 }),
        },
      ]}
    />
  );
});

export default function DayTotals({ date }) {
  const day = useDaySummary(date);

  return (
    <TotalsRow
      distanceM={day.distanceM}
      isDistanceEstimated={day.isDistanceEstimated}
      activeKcal={day.activeKcal}
      isActiveKcalEstimated={day.isActiveKcalEstimated}
      floors={day.floors}
    />
  );
}
