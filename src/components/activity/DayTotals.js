// Distance, active calories and floors of one day. Estimates are labelled.
import { memo } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useDaySummary } from '../../hooks/useActivity';
import { StatRow } from '../common';

const MISSING_VALUE = '–';

const TotalsRow = memo(function TotalsRow(day) {
  const { t, distanceUnit, formatDistanceValue, formatNumber } = useLocale();
  const labelEstimate = (label, isEstimated) =>
    isEstimated ? t('common.estimated', { label }) : label;

  return (
    <StatRow
      stats={[
        {
          icon: 'navigate',
          color: 'blue',
          value: formatDistanceValue(day.distanceM),
          label: labelEstimate(distanceUnit, day.isDistanceEstimated),
        },
        {
          icon: 'flame',
          color: 'orange',
          value: formatNumber(day.activeKcal),
          label: labelEstimate(t('common.kcalUnit'), day.isActiveKcalEstimated),
        },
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
