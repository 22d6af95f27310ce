// An active or reached plan.
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { calculateActiveProjection } from '../../domain/weight/weightPlan';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useSettings } from '../../hooks/useSettings';
import { useWeightFormatters } from '../../hooks/useWeight';
import { Button, Card, ConfirmDialog, Divider, ListRow, Screen, StatRow } from '../common';
import PlanChartCard from './PlanChartCard';
import PlanNotices from './PlanNotices';
import ProjectionCard from './ProjectionCard';
import WeightHero from './WeightHero';

function ActivePlan({ plan, days, onEdit }) {
  const { t } = useLocale();
  const { heightCm, sex } = useSettings();
  const showToast = useToast();
  const today = useToday();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const stopPlan = useAction(useServices().health.stopWeightPlan, {
    onSuccess: () => showToast(t('weight.plan.stopped')),
  });
  const currentKg = days.at(-1).kg;
  const projection = calculateActiveProjection(plan, { currentKg, heightCm, sex, today });

  return (
    <>
      <PlanChartCard plan={plan} days={days} />
      <ProjectionCard projection={projection} currentKg={currentKg} targetKg={plan.targetKg} />
      <PlanNotices projection={projection} />
      <Card>
        <ListRow
          icon="options-outline"
          iconColor="cyan"
          title={t('weight.plan.adjust')}
          onPress={onEdit}
          testID="plan-adjust"
        />
        <Divider />
        <ListRow
          icon="stop-circle-outline"
          iconColor="red"
          title={t('weight.plan.stop')}
          onPress={() => setIsConfirmingStop(true)}
          testID="plan-stop"
        />
      </Card>
      {isConfirmingStop && (
        <ConfirmDialog
          isDestructive
          icon="stop-circle-outline"
          title={t('weight.plan.stopTitle')}
          message={t('weight.plan.stopMessage')}
          confirmLabel={t('weight.plan.stop')}
          isLoading={stopPlan.isPending}
          onConfirm={stopPlan.run}
          onCancel={() => setIsConfirmingStop(false)}
        />
      )}
    </>
  );
}

function ReachedPlan({ plan, days }) {
  const { t, formatFullDate } = useLocale();
  const { weightUnit, formatWeightGap, formatWeightValue } = useWeightFormatters();
  const { startKg, targetKg, endDate } = plan;

  return (
    <>
      <WeightHero
        icon="trophy"
        title={t('weight.plan.reached.title')}
        message={t('weight.plan.reached.message', { date: formatFullDate(endDate) })}
      >
        <Divider />
        <StatRow
          stats={[
            { value: formatWeightValue(startKg), label: t('weight.plan.reached.start') },
            { value: formatWeightValue(targetKg), label: t('weight.chart.target') },
            {
              value: formatWeightGap(startKg, targetKg),
              label: t('weight.plan.reached.loss', { unit: weightUnit }),
            },
          ]}
        />
      </WeightHero>
      <PlanChartCard plan={plan} days={days} />
    </>
  );
}

export default function PlanOverview({ header, plan, days, onAddWeight, onEdit }) {
  const { t } = useLocale();

  if (plan.state === 'reached') {
    return (
      <Screen header={header} footer={<Button label={t('weight.plan.new')} onPress={onEdit} />}>
        <ReachedPlan plan={plan} days={days} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button icon="add" label={t('weight.add')} onPress={onAddWeight} />}
    >
      <ActivePlan plan={plan} days={days} onEdit={onEdit} />
    </Screen>
  );
}
