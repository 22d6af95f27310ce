// The weight plan: a request for a first weight, the form, or the plan's progress. As the
// WeightPlanEditor route it is always the form, so that going back returns to the progress.
import { useState } from 'react';
import { Button, QueryContent, Screen, SkeletonBlock, StackHeader } from '../../components/common';
import PlanForm from '../../components/weight/PlanForm';
import PlanOverview from '../../components/weight/PlanOverview';
import WeightGate from '../../components/weight/WeightGate';
import WeightHero from '../../components/weight/WeightHero';
import WeightSheet from '../../components/weight/WeightSheet';
import { useLocale } from '../../context/LocaleContext';
import { useWeightHistory } from '../../hooks/useHealth';
import { useWeightPlan } from '../../hooks/useWeight';

export default function WeightPlanScreen({ navigation, route }) {
  const { t } = useLocale();
  const days = useWeightHistory().data?.days ?? [];
  const planQuery = useWeightPlan();
  const plan = planQuery.data;
  const isEditing = route.name === 'WeightPlanEditor';
  const [isAddingWeight, setIsAddingWeight] = useState(false);
  const handleAddWeight = () => setIsAddingWeight(true);
  const header = <StackHeader title={t('weight.plan.title')} />;

  function renderWeightRequest() {
    return (
      <WeightHero
        icon="flag"
        title={t('weight.plan.needsWeight.title')}
        message={t('weight.plan.needsWeight.message')}
        testID="plan-needs-weight"
      >
        <Button icon="add" label={t('weight.add')} onPress={handleAddWeight} />
      </WeightHero>
    );
  }

  function renderScreen() {
    if (days.length === 0 || plan === undefined) {
      return (
        <Screen header={header}>
          <QueryContent query={planQuery} skeleton={<SkeletonBlock height={220} radius="card" />}>
            {() => <WeightGate>{renderWeightRequest}</WeightGate>}
          </QueryContent>
        </Screen>
      );
    }
    if (isEditing || plan === null || plan.state === 'stopped') {
      return (
        <PlanForm
          header={header}
          latestDay={days.at(-1)}
          previousPlan={plan}
          onAddWeight={handleAddWeight}
          onStarted={isEditing ? navigation.goBack : undefined}
        />
      );
    }
    return (
      <PlanOverview
        header={header}
        plan={plan}
        days={days}
        onAddWeight={handleAddWeight}
        onEdit={() => navigation.navigate('WeightPlanEditor')}
      />
    );
  }

  return (
    <>
      {renderScreen()}
      {isAddingWeight && <WeightSheet onClose={() => setIsAddingWeight(false)} />}
    </>
  );
}
