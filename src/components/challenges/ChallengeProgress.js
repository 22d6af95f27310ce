// A current challenge: its title, days left, live steps, bar and the daily steps still needed.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import {
  calculateRequiredDailySteps,
  countRemainingDays,
} from '../../domain/challenges/challengeTarget';
import { useDaySummary } from '../../hooks/useActivity';
import { useChallengeSteps } from '../../hooks/useChallenges';
import { useToday } from '../../hooks/useClock';
import { AppText, CardHeader, ProgressBar, Row } from '../common';
import { PERIOD_STYLES } from './periodStyles';

function LiveProgress({ challenge, remainingDayCount, isCompact, targetTestID }) {
  const { t, formatNumber, formatPercent } = useLocale();
  const { targetSteps } = challenge;
  const steps = useChallengeSteps(challenge);
  const todaySteps = useDaySummary(useToday()).steps;
  const remainingSteps = targetSteps - steps;
  const isReached = remainingSteps <= 0;

  function formatRequirement() {
    if (isReached) return t('challenges.reached');
    if (remainingDayCount === 1) {
      return t('challenges.requiredToday', { steps: t('common.steps', { count: remainingSteps }) });
    }
    const count = calculateRequiredDailySteps({ remainingSteps, todaySteps, remainingDayCount });
    return t('challenges.requiredDaily', { steps: t('common.steps', { count }) });
  }

  return (
    <View>
      <Row isWrapping style={styles.figures}>
        <AppText variant={isCompact ? 'heading' : 'title'}>{formatNumber(steps)}</AppText>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          style={styles.target}
          testID={targetTestID}
        >
          {t('challenges.target', { target: targetSteps })}
        </AppText>
      </Row>
      <Row>
        <ProgressBar
          progress={steps / targetSteps}
          height={isCompact ? 6 : 10}
          style={styles.bar}
        />
        <AppText variant="caption" weight="bold" color="accent">
          {formatPercent(Math.floor((steps * 100) / targetSteps))}
        </AppText>
      </Row>
      <AppText variant="caption" color={isReached ? 'accent' : 'onSurfaceVariant'}>
        {formatRequirement()}
      </AppText>
    </View>
  );
}

export default function ChallengeProgress({ challenge, isCompact = false, targetTestID }) {
  const { t } = useLocale();
  const remainingDayCount = countRemainingDays(challenge, useToday());
  const { icon, color } = PERIOD_STYLES[challenge.period];

  return (
    <View style={styles.container}>
      <CardHeader icon={icon} iconColor={color} title={t(`challenges.periods.${challenge.period}`)}>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('challenges.daysLeft', { count: remainingDayCount })}
        </AppText>
      </CardHeader>
      <LiveProgress
        challenge={challenge}
        remainingDayCount={remainingDayCount}
        isCompact={isCompact}
        targetTestID={targetTestID}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  figures: { alignItems: 'baseline', rowGap: 0 },
  target: { flexShrink: 1 },
  bar: { flex: 1 },
});
