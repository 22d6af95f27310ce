// The active plan with its next session. After today's session or on a rest day, starting the next
// one stays possible as a secondary action.
import { useLocale } from '../../context/LocaleContext';
import { getPlanDayStatus, getPlanProgress } from '../../domain/workouts/enrollment';
import { getPlanWorkout } from '../../domain/workouts/plans';
import { useToday } from '../../hooks/useClock';
import { Chip, Row } from '../common';
import StartSessionButton from '../workouts/StartSessionButton';
import { formatPlanDay, formatWorkoutDuration } from '../workouts/workoutText';
import PlanHero from './PlanHero';
import PlanProgressBar from './PlanProgressBar';

export default function ActivePlanHero({ enrollment, onPress }) {
  const locale = useLocale();
  const { t, language } = locale;
  const status = getPlanDayStatus(enrollment, useToday());
  const isDue = status === 'due';
  const progress = getPlanProgress(enrollment);
  const workout = getPlanWorkout(progress.plan, progress.nextDay, language);
  const dayText = formatPlanDay(progress.nextDay, locale);

  const action = (
    <StartSessionButton
      workout={workout}
      variant={isDue ? 'primary' : 'secondary'}
      label={t(isDue ? 'workouts.plan.startToday' : 'workouts.plan.startNext')}
      testID="plan-hero-start"
    />
  );

  return (
    <PlanHero
      plan={progress.plan}
      overline={t(isDue ? 'workouts.plan.current' : `workouts.plan.status.${status}`)}
      subtitle={isDue ? dayText : t('workouts.plan.nextDay', { day: dayText })}
      action={action}
      onPress={onPress}
    >
      <Row isWrapping gap="xs">
        <Chip label={formatWorkoutDuration(workout.steps, locale)} />
        <Chip label={t('workouts.exerciseCount', { count: workout.steps.length })} />
      </Row>
      <PlanProgressBar progress={progress} />
    </PlanHero>
  );
}
