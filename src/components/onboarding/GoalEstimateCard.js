// The approximate distance, time and calories of walking `stepGoal` steps.
import { useLocale } from '../../context/LocaleContext';
import { estimateStrideM, estimateWalkingKcal } from '../../domain/daySummary';
import { useSettings } from '../../hooks/useSettings';
import { AppText, Card, StatRow } from '../common';

const MODERATE_STEPS_PER_MINUTE = 100;

export default function GoalEstimateCard({ stepGoal }) {
  const { t, distanceUnit, formatDistanceValue, formatNumber } = useLocale();
  const distanceM = stepGoal * estimateStrideM(useSettings().heightCm);

  return (
    <Card testID="goal-estimate">
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('onboarding.goal.estimate')}
      </AppText>
      <StatRow
        stats={[
          {
            icon: 'navigate',
            color: 'blue',
            value: formatDistanceValue(distanceM),
            label: distanceUnit,
          },
          {
            icon: 'flame',
            color: 'orange',
            value: formatNumber(estimateWalkingKcal(distanceM)),
            label: t('common.kcalUnit'),
          },
          {
            icon: 'time',
            color: 'minutes',
            value: formatNumber(stepGoal / MODERATE_STEPS_PER_MINUTE),
            label: t('history.walkingMinutes'),
          },
        ]}
      />
    </Card>
  );
}
