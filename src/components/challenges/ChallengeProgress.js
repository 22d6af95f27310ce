// A current challenge: its title, days left, live steps, bar and the daily steps still needed.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import {
  calculateRequiredDailySteps,
  countRemainingDays,
} from '../../domain/challenges/challengeTarget';
import { useChallengeSteps } from '../../hooks/useChallenges';
import { useToday } from '../../hooks/useClock';
import { AppText, CardHeader, ProgressBar, Row } from '../common';
import { PERIOD_STYLES } from './periodStyles';

function LiveProgress({ challenge, remainingDayCount, isCompact, targetTestID }) {
  const { t, formatNumber, formatPercent } = useLocale();
  const { targetSteps } = challenge;
  const steps = useChallengeSteps(challenge);
  const dailySteps = calculateRequiredDailySteps(targetSteps - steps, remainingDayCount);
  const isReached = steps >= targetSteps;

  return (
    <View style={styles.progress}>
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
        <AppText variant="caption" weight="bold" color="accent">
          {formatPercent(Math.floor((steps * 100) / targetSteps))}
        </AppText>
      </Row>
      <ProgressBar progress={steps / targetSteps} height={isCompact ? 6 : 10} />
      <AppText variant="caption" color={isReached ? 'accent' : 'onSurfaceVariant'}>
        {isReached
          ? t('challenges.reached')
          : t(remainingDayCount === 1 ? 'challenges.requiredToday' : 'challenges.requiredDaily', {
              steps: t('common.steps', { count: dailySteps }),
            })}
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
  progress: { gap: spacing.sm },
  figures: { alignItems: 'baseline', rowGap: 0, marginBottom: -spacing.xs },
  target: { flexGrow: 1, flexShrink: 1 },
});
