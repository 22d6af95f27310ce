// Goal days, distance, calories and measured walking time of a period. Estimates are labelled.
import { useLocale } from '../../context/LocaleContext';
import { AppText, Card, CardHeader, Divider, ProgressBar, StatRow } from '../common';

export default function PeriodTotalsCard({ statistics }) {
  const { t, distanceUnit, formatDistanceValue, formatNumber } = useLocale();
  const { dayCount, goalDayCount, unmeasuredDayCount } = statistics;
  const hasMinutes = statistics.walkingMinutes > 0;
  const formatUnit = (label, isEstimated) =>
    isEstimated ? t('common.estimated', { label }) : label;

  const stats = [
    {
      icon: 'navigate',
      color: 'blue',
      value: formatDistanceValue(statistics.distanceM),
      label: formatUnit(distanceUnit, statistics.isDistanceEstimated),
    },
    {
      icon: 'flame',
      color: 'orange',
      value: formatNumber(statistics.activeKcal),
      label: formatUnit(t('common.kcalUnit'), statistics.isActiveKcalEstimated),
    },
    hasMinutes && {
      icon: 'time',
      color: 'minutes',
      value: formatNumber(statistics.walkingMinutes),
      label: t('history.walkingMinutes'),
    },
  ];

  return (
    <Card>
      <CardHeader icon="checkmark-circle" title={t('history.goalDays')}>
        <AppText weight="bold" color="onSurfaceVariant">
          {t('common.fraction', { value: goalDayCount, target: dayCount })}
        </AppText>
      </CardHeader>
      <ProgressBar progress={goalDayCount / dayCount} />
      <Divider />
      <StatRow stats={stats.filter(Boolean)} />
      {hasMinutes && unmeasuredDayCount > 0 && (
        <AppText variant="label" weight="regular" color="onSurfaceVariant" align="center">
          {t('history.measuredDays', { part: dayCount - unmeasuredDayCount, total: dayCount })}
        </AppText>
      )}
    </Card>
  );
}
