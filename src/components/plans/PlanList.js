// The Plans section: the active or recommended plan, then the other plans for settings.sex.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { isRamadanSeason } from '../../domain/ramadan/ramadanCalendar';
import {
  findActiveEnrollment,
  isPlanCompleted,
  recommendPlan,
} from '../../domain/workouts/enrollment';
import { getLocalizedField } from '../../domain/workouts/localizedField';
import { listPlans } from '../../domain/workouts/plans';
import { useToday } from '../../hooks/useClock';
import { useRamadan } from '../../hooks/useRamadan';
import { useSettings } from '../../hooks/useSettings';
import { useEnrollmentsQuery } from '../../hooks/useWorkouts';
import { Button, CardList, Chip, QueryContent, Row, SectionHeader } from '../common';
import CardListSkeleton from '../workouts/CardListSkeleton';
import DifficultyChip from '../workouts/DifficultyChip';
import ThumbnailCard from '../workouts/ThumbnailCard';
import UnfinishedSessionCard from '../workouts/UnfinishedSessionCard';
import { formatPlanSize } from '../workouts/workoutText';
import ActivePlanHero from './ActivePlanHero';
import PlanHero from './PlanHero';

function RecommendedPlanHero({ plan, onPress }) {
  const locale = useLocale();

  return (
    <PlanHero
      plan={plan}
      overline={locale.t('workouts.plan.recommended')}
      subtitle={formatPlanSize(plan, locale)}
      action={
        <Button
          label={locale.t('workouts.plan.view')}
          onPress={onPress}
          testID={`plan-${plan.key}`}
        />
      }
      onPress={onPress}
    >
      <Row>
        <DifficultyChip difficulty={plan.difficulty} />
      </Row>
    </PlanHero>
  );
}

function PlanCard({ plan, isCompleted, onPress }) {
  const locale = useLocale();
  const { t, language } = locale;
  const isForOtherSex = plan.sex !== useSettings().sex;
  const completedChip = (
    <Chip icon="checkmark" color="accent" label={t('workouts.plan.completed')} />
  );

  return (
    <ThumbnailCard
      exerciseKey={plan.coverExerciseKey}
      sex={plan.sex}
      overline={isForOtherSex && t(`workouts.plan.audience.${plan.sex}`)}
      title={getLocalizedField(plan, 'name', language)}
      subtitle={formatPlanSize(plan, locale)}
      chip={isCompleted ? completedChip : <DifficultyChip difficulty={plan.difficulty} />}
      accessibilityHint={t(`workouts.difficulty.${plan.difficulty}`)}
      onPress={onPress}
      testID={`plan-${plan.key}`}
    />
  );
}

export default function PlanList() {
  const { t } = useLocale();
  const { sex } = useSettings();
  const navigation = useNavigation();
  const query = useEnrollmentsQuery();
  const isRamadan = isRamadanSeason(useRamadan().ramadan, useToday());
  const [isShowingAll, setIsShowingAll] = useState(false);
  const openPlan = (planKey) => navigation.navigate('PlanDetail', { planKey });

  const enrollments = query.data ?? [];
  const activeEnrollment = findActiveEnrollment(enrollments);
  const recommendedPlan = recommendPlan({ sex, enrollments, isRamadan });
  const heroPlanKey = activeEnrollment?.planKey ?? recommendedPlan.key;
  const otherPlans = isShowingAll ? listPlans(sex === 'male' ? 'female' : 'male') : [];
  const plans = [...listPlans(sex), ...otherPlans].filter(({ key }) => key !== heroPlanKey);

  const renderHero = () =>
    activeEnrollment ? (
      <ActivePlanHero enrollment={activeEnrollment} onPress={() => openPlan(heroPlanKey)} />
    ) : (
      <RecommendedPlanHero plan={recommendedPlan} onPress={() => openPlan(heroPlanKey)} />
    );
  const renderPlan = ({ item: plan }) => (
    <PlanCard
      plan={plan}
      isCompleted={isPlanCompleted(plan.key, enrollments)}
      onPress={() => openPlan(plan.key)}
    />
  );
  const header = (
    <>
      <UnfinishedSessionCard />
      <QueryContent query={query} skeleton={<CardListSkeleton heroHeight={246} />}>
        {renderHero}
      </QueryContent>
      {query.data && (
        <SectionHeader
          title={t(isShowingAll ? 'workouts.plan.allPlans' : 'workouts.plan.forYou')}
          actionLabel={t(isShowingAll ? 'workouts.plan.showFewer' : 'workouts.plan.showAll')}
          onAction={() => setIsShowingAll(!isShowingAll)}
        />
      )}
    </>
  );

  return (
    <CardList data={query.data && plans} renderItem={renderPlan} ListHeaderComponent={header} />
  );
}
