// Distance, active calories and floors of one day. Estimates are labelled.
import { useLocale } from '../../context/LocaleContext';
import { useDaySummary } from '../../hooks/useActivity';
import { StatRow } from '../common';

const MISSING_VALUE = '–';

export default function DayTotals({ date }) {
  const { t, distanceUnit, formatDistanceValue, formatNumber } = useLocale();
  const day = useDaySummary(date);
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
}
