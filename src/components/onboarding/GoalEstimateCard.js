// The approximate distance, time and calories of walking `stepGoal` steps.
import { useLocale } from '../../context/LocaleContext';
import { estimateStrideM, estimateWalkingKcal } from '../../domain/daySummary';
import { useSettings } from '../../hooks/useSettings';
import {
  createDistanceStat,
  createEnergyStat,
  createWalkingTimeStat,
} from '../activity/activityStats';
import { AppText, Card, StatRow } from '../common';

const MODERATE_STEPS_PER_MINUTE = 100;

export default function GoalEstimateCard({ stepGoal }) {
  const locale = useLocale();
  const distanceM = stepGoal * estimateStrideM(useSettings().heightCm);
  const walkingMinutes = Math.round(stepGoal / MODERATE_STEPS_PER_MINUTE);

  return (
    <Card testID="goal-estimate">
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {locale.t('onboarding.goal.estimate')}
      </AppText>
      <StatRow
        stats={[
          createDistanceStat(locale, { distanceM }),
          createEnergyStat(locale, { activeKcal: estimateWalkingKcal(distanceM) }),
          createWalkingTimeStat(locale, { walkingMinutes }),
        ]}
      />
    </Card>
  );
}
