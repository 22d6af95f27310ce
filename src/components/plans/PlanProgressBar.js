// The completed share of a plan. `progress` is the result of getPlanProgress.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { AppText, ProgressBar } from '../common';
import { formatPlanProgress } from '../workouts/workoutText';

export default function PlanProgressBar({ progress }) {
  const locale = useLocale();

  return (
    <View style={styles.container}>
      <ProgressBar progress={progress.completedCount / progress.plan.days.length} />
      <AppText variant="caption" color="onSurfaceVariant">
        {formatPlanProgress(progress, locale)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, marginTop: spacing.xxs },
});
