// Today's way into the workouts: the unfinished session, else the plan's next one, else a short one.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import {
  findActiveEnrollment,
  getPlanDayStatus,
  getPlanProgress,
} from '../../domain/workouts/enrollment';
import { getLocalizedField } from '../../domain/workouts/localizedField';
import { getPlanWorkout } from '../../domain/workouts/plans';
import { findSingleSession, suggestSessionId } from '../../domain/workouts/singleSessions';
import { useActivityState } from '../../hooks/useActivity';
import { useCurrentMinute, useToday } from '../../hooks/useClock';
import { useEnrollmentsQuery, useSessionState } from '../../hooks/useWorkouts';
import { SkeletonBlock } from '../common';
import ThumbnailCard from './ThumbnailCard';
import UnfinishedSessionCard from './UnfinishedSessionCard';
import WorkoutSheet from './WorkoutSheet';
import { formatPlanDay, formatPlanProgress, formatWorkoutSize } from './workoutText';

function WorkoutOffer({ workout, overline, sheetSubtitle }) {
  const locale = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ThumbnailCard
        exerciseKey={workout.coverExerciseKey}
        overline={overline}
        title={workout.name}
        subtitle={formatWorkoutSize(workout.steps, locale)}
        onPress={() => setIsSheetOpen(true)}
        testID="today-workout"
      />
      {isSheetOpen && (
        <WorkoutSheet
          workout={workout}
          subtitle={sheetSubtitle}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function SuggestedOffer() {
  const { t, language } = useLocale();
  const isLocked = useActivityState() === 'locked';
  const workout = findSingleSession(suggestSessionId(useCurrentMinute().getHours()), language);
  const overline = t(isLocked ? 'workouts.today.alwaysAvailable' : 'workouts.today.suggestion');
  return <WorkoutOffer workout={workout} overline={overline} />;
}

function PlanOffer({ enrollment }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const status = getPlanDayStatus(enrollment, useToday());
  const progress = getPlanProgress(enrollment);
  const { plan, nextDay } = progress;
  const overline = locale.t(`workouts.plan.status.${status}`);

  if (status === 'due') {
    const workout = getPlanWorkout(plan, nextDay, locale.language);
    return (
      <WorkoutOffer
        workout={workout}
        overline={overline}
        sheetSubtitle={formatPlanDay(nextDay, locale)}
      />
    );
  }
  return (
    <ThumbnailCard
      exerciseKey={plan.coverExerciseKey}
      overline={overline}
      title={getLocalizedField(plan, 'name', locale.language)}
      subtitle={formatPlanProgress(progress, locale)}
      onPress={() => navigation.navigate('PlanDetail', { planKey: plan.key })}
      testID="today-workout"
    />
  );
}

export default function TodayWorkoutCard() {
  const hasSession = useSessionState((state) => state.session !== null);
  const { data: enrollments = [], isPending } = useEnrollmentsQuery();

  if (hasSession) return <UnfinishedSessionCard />;
  if (isPending) return <SkeletonBlock height={90} radius="card" />;
  const enrollment = findActiveEnrollment(enrollments);
  return enrollment ? <PlanOffer enrollment={enrollment} /> : <SuggestedOffer />;
}
