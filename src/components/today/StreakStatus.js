// What today still needs for the streak, and the longest streak when it is not the current one.
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useDaySummary, useProgress } from '../../hooks/useActivity';
import { useHasUncountedStreak } from '../../hooks/useBadges';
import { useToday } from '../../hooks/useClock';
import { AppText, Row } from '../common';

function StatusText({ color = 'onSurfaceVariant', children }) {
  return (
    <AppText variant="caption" color={color} style={styles.text}>
      {children}
    </AppText>
  );
}

function LiveGoalStatus() {
  const { t } = useLocale();
  const { steps, stepGoal, goalMet, isRestDay } = useDaySummary(useToday());

  if (goalMet) return <StatusText color="accent">{t('today.streakStatus.met')}</StatusText>;
  if (isRestDay) return <StatusText color="cyan">{t('today.streakStatus.restDay')}</StatusText>;
  return <StatusText>{t('today.streakStatus.remaining', { count: stepGoal - steps })}</StatusText>;
}

export default function StreakStatus() {
  const { t } = useLocale();
  const currentStreak = useProgress((progress) => progress.currentStreak);
  const bestStreak = useProgress((progress) => progress.bestStreak);
  const hasUncountedStreak = useHasUncountedStreak();

  return (
    <Row isWrapping style={styles.row}>
      <LiveGoalStatus />
      {bestStreak > currentStreak && (
        <StatusText>
          {t('today.streakStatus.best', { days: t('common.days', { count: bestStreak }) })}
        </StatusText>
      )}
      {hasUncountedStreak && <StatusText>{t('today.streakStatus.uncounted')}</StatusText>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0 },
  text: { flexShrink: 1 },
});
