// One plan: its description, progress and weeks. Route parameter: planKey.
import { useState } from 'react';
import {
  AppText,
  Chip,
  Notice,
  QueryContent,
  Row,
  Screen,
  StackHeader,
} from '../../components/common';
import AbandonPlanButton from '../../components/plans/AbandonPlanButton';
import PlanHero from '../../components/plans/PlanHero';
import PlanProgressBar from '../../components/plans/PlanProgressBar';
import PlanWeek from '../../components/plans/PlanWeek';
import StartPlanButton from '../../components/plans/StartPlanButton';
import CardListSkeleton from '../../components/workouts/CardListSkeleton';
import DifficultyChip from '../../components/workouts/DifficultyChip';
import StartSessionButton from '../../components/workouts/StartSessionButton';
import WorkoutSheet from '../../components/workouts/WorkoutSheet';
import { formatPlanDay, formatPlanSize } from '../../components/workouts/workoutText';
import { useLocale } from '../../context/LocaleContext';
import {
  findActiveEnrollment,
  findPlanEnrollment,
  getPlanProgress,
} from '../../domain/workouts/enrollment';
import { getLocalizedField } from '../../domain/workouts/localizedField';
import { findPlan, getPlanWorkout } from '../../domain/workouts/plans';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useEnrollmentsQuery } from '../../hooks/useWorkouts';

function PlanContent({ plan, enrollment }) {
  const locale = useLocale();
  const { t, language } = locale;
  const [openDay, setOpenDay] = useState(null);
  const progress = enrollment && getPlanProgress(enrollment);
  const nextDay = progress?.nextDay;

  function getDayStatus({ dayId }) {
    if (enrollment?.completedDays.includes(dayId)) return 'completed';
    return dayId === nextDay?.dayId ? 'next' : 'upcoming';
  }

  return (
    <>
      <PlanHero
        plan={plan}
        overline={t(`workouts.plan.audience.${plan.sex}`)}
        subtitle={formatPlanSize(plan, locale)}
      >
        <Row isWrapping gap="xs">
          <DifficultyChip difficulty={plan.difficulty} />
          {enrollment?.state === 'completed' && (
            <Chip icon="trophy" color="amber" label={t('workouts.plan.completed')} />
          )}
        </Row>
        {progress && <PlanProgressBar progress={progress} />}
      </PlanHero>
      <AppText color="onSurfaceVariant">{getLocalizedField(plan, 'description', language)}</AppText>
      {Array.from({ length: plan.weeks }, (_, index) => index + 1).map((week) => (
        <PlanWeek
          key={week}
          plan={plan}
          week={week}
          isCurrent={week === (nextDay?.week ?? 1)}
          getDayStatus={getDayStatus}
          onOpenDay={setOpenDay}
        />
      ))}
      {enrollment?.state === 'active' && <AbandonPlanButton />}
      {openDay && (
        <WorkoutSheet
          workout={getPlanWorkout(plan, openDay, language)}
          subtitle={formatPlanDay(openDay, locale)}
          onClose={() => setOpenDay(null)}
        >
          {enrollment?.state !== 'active' && <Notice message={t('workouts.plan.trialNotice')} />}
        </WorkoutSheet>
      )}
    </>
  );
}

function PlanAction({ plan, enrollment, activeEnrollment }) {
  const { t, language } = useLocale();
  const isActive = enrollment?.state === 'active';
  const guardProps = useDoubleTapGuard(isActive);

  if (!isActive) {
    return (
      <StartPlanButton
        planKey={plan.key}
        isRepeat={Boolean(enrollment)}
        activeEnrollment={activeEnrollment}
      />
    );
  }
  const workout = getPlanWorkout(plan, getPlanProgress(enrollment).nextDay, language);
  return (
    <StartSessionButton
      workout={workout}
      label={t('workouts.plan.startNext')}
      testID="plan-start-session"
      {...guardProps}
    />
  );
}

export default function PlanDetailScreen({ route }) {
  const { t } = useLocale();
  const query = useEnrollmentsQuery();
  const plan = findPlan(route.params.planKey);
  const enrollment = query.data && findPlanEnrollment(plan.key, query.data);

  const footer = query.data && (
    <PlanAction
      plan={plan}
      enrollment={enrollment}
      activeEnrollment={findActiveEnrollment(query.data)}
    />
  );

  return (
    <Screen header={<StackHeader title={t('workouts.plan.title')} />} footer={footer}>
      <QueryContent query={query} skeleton={<CardListSkeleton heroHeight={182} />}>
        {() => <PlanContent plan={plan} enrollment={enrollment} />}
      </QueryContent>
    </Screen>
  );
}
