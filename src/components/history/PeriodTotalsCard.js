// Goal days, distance, calories and measured walking time of a period. Estimates are labelled.
import { useLocale } from '../../context/LocaleContext';
import {
  createDistanceStat,
  createEnergyStat,
  createWalkingTimeStat,
} from '../activity/activityStats';
import { AppText, Card, CardHeader, Divider, ProgressBar, StatRow } from '../common';

export default function PeriodTotalsCard({ statistics }) {
  const locale = useLocale();
  const { t } = locale;
  const { dayCount, goalDayCount, unmeasuredDayCount } = statistics;
  const hasMinutes = statistics.walkingMinutes > 0;
  const stats = [
    createDistanceStat(locale, statistics),
    createEnergyStat(locale, statistics),
    hasMinutes && createWalkingTimeStat(locale, statistics),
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
