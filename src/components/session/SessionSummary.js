// A saved session: its figures, its effect on the plan and the state of its health store write.
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { getPlanProgress } from '../../domain/workouts/enrollment';
import { getLocalizedField } from '../../domain/workouts/localizedField';
import ConfettiBurst from '../celebrations/ConfettiBurst';
import { Card, CardHeader, CenteredMessage, Icon, Notice, StarHero } from '../common';
import HealthWriteNotice from '../healthWrites/HealthWriteNotice';
import PlanProgressBar from '../plans/PlanProgressBar';
import WorkoutLogStats from '../workouts/WorkoutLogStats';
import { formatLogName } from '../workouts/workoutText';

function getOutcome({ log, stepCount, planResult }) {
  if (planResult?.enrollment.state === 'completed') return 'planCompleted';
  return log.completedSteps === stepCount ? 'completed' : 'partial';
}

function PlanResultCard({ enrollment, isDayCounted }) {
  const { t, language } = useLocale();
  const progress = getPlanProgress(enrollment);

  return (
    <Card>
      <CardHeader icon="flag" title={getLocalizedField(progress.plan, 'name', language)} />
      <PlanProgressBar progress={progress} />
      {!isDayCounted && <Notice message={t('session.summary.dayNotCounted')} />}
    </Card>
  );
}

export default function SessionSummary({ summary }) {
  const locale = useLocale();
  const { t } = locale;
  const { log, stepCount, planResult } = summary;
  const outcome = getOutcome(summary);
  const [icon, color] = outcome === 'planCompleted' ? ['trophy', 'amber'] : ['checkmark', 'accent'];

  return (
    <View style={styles.summary} testID="session-summary">
      <View style={styles.hero}>
        {outcome !== 'partial' && <ConfettiBurst name="goal" />}
        <Animated.View entering={ZoomIn}>
          <StarHero color={color}>
            <Icon name={icon} size={64} color={color} />
          </StarHero>
        </Animated.View>
      </View>
      <View style={styles.titles}>
        <CenteredMessage
          titleVariant="title"
          title={t(`session.summary.title.${outcome}`)}
          message={formatLogName(log, locale)}
        />
      </View>
      <Card style={styles.stats}>
        <WorkoutLogStats log={log} stepCount={stepCount} />
      </Card>
      {planResult && <PlanResultCard {...planResult} />}
      <HealthWriteNotice id={log.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingTop: spacing.lg },
  hero: { alignItems: 'center', justifyContent: 'center' },
  stats: { paddingHorizontal: 0 },
  titles: { marginBottom: spacing.md },
});
