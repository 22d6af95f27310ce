// Explains each limit that changed `projection`, which can be null, and whom a plan does not suit.
import { useLocale } from '../../context/LocaleContext';
import { MAX_WEEKLY_LOSS_PERCENT, MIN_AGE } from '../../domain/weight/weightPlan';
import { useWeightFormatters } from '../../hooks/useWeight';
import { AppText, Notice } from '../common';

export default function PlanNotices({ projection }) {
  const { t, formatFullDate, formatPercent } = useLocale();
  const { weightUnit, formatPaceValue } = useWeightFormatters();
  const { isPaceCapped, isFloorApplied, weeklyKg, dailyKcal, floorDate } = projection ?? {};

  function formatFloorMessage() {
    if (floorDate === null) return t('weight.plan.noDeficit', { dailyKcal });
    // A user who is ahead of the plan can meet projectedDate despite the floor.
    if (floorDate <= projection.projectedDate)
      return t('weight.plan.floorOnSchedule', { dailyKcal });
    return t('weight.plan.floorApplied', { dailyKcal, date: formatFullDate(floorDate) });
  }

  return (
    <>
      {isPaceCapped && (
        <Notice
          icon="speedometer-outline"
          color="amber"
          message={t('weight.plan.paceCapped', {
            pace: `${formatPaceValue(weeklyKg)} ${weightUnit}`,
            percent: formatPercent(MAX_WEEKLY_LOSS_PERCENT),
          })}
        />
      )}
      {isFloorApplied && (
        <Notice icon="restaurant-outline" color="amber" message={formatFloorMessage()} />
      )}
      <AppText variant="caption" color="onSurfaceVariant" align="center" testID="plan-disclaimer">
        {t('weight.plan.disclaimer', { minAge: MIN_AGE })}
      </AppText>
    </>
  );
}
