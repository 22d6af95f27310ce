// Celebrates the day's step goal, with the streak and this week's days.
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useStyles } from '../../context/ThemeContext';
import { useProgress } from '../../hooks/useActivity';
import { useHasUncountedStreak } from '../../hooks/useBadges';
import WeekStrip from '../activity/WeekStrip';
import ProgressRing from '../charts/ProgressRing';
import { AppText, Card, CardHeader, Icon } from '../common';
import CelebrationOverlay from './CelebrationOverlay';

export default function GoalCelebration({ celebration: { stepGoal }, ...overlayProps }) {
  const styles = useStyles(createStyles);
  const { t } = useLocale();
  const streak = useProgress((progress) => progress.currentStreak);
  const hasUncountedStreak = useHasUncountedStreak();

  return (
    <CelebrationOverlay
      color="accent"
      animationName="goal"
      title={t('today.celebration.title')}
      emblem={
        <View style={styles.disc}>
          <ProgressRing size={184} strokeWidth={16} progress={1} color="accent">
            <Icon name="footsteps" size={80} color="accent" />
          </ProgressRing>
        </View>
      }
      {...overlayProps}
    >
      <AppText variant="heading" color="accent">
        {t('common.steps', { count: stepGoal })}
      </AppText>
      <Card style={styles.streak}>
        <CardHeader icon="flame" iconColor="orange" title={t('today.streak', { count: streak })} />
        <WeekStrip />
        {hasUncountedStreak && (
          <AppText variant="caption" color="onSurfaceVariant">
            {t('today.streakStatus.uncounted')}
          </AppText>
        )}
      </Card>
    </CelebrationOverlay>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    disc: { padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.surface },
    streak: { alignSelf: 'stretch', marginTop: spacing.md },
  });
