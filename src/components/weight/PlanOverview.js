// An active or reached plan.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { calculateActiveProjection } from '../../domain/weight/weightPlan';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useSettings } from '../../hooks/useSettings';
import { useWeightFormatters } from '../../hooks/useWeight';
import {
  AppText,
  Button,
  Card,
  ConfirmDialog,
  Divider,
  IconTile,
  ListRow,
  Screen,
} from '../common';
import PlanChartCard from './PlanChartCard';
import PlanNotices from './PlanNotices';
import ProjectionCard from './ProjectionCard';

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
  const { formatWeight } = useWeightFormatters();

  return (
    <>
      <Card latticeColor="amber" style={styles.reachedCard}>
        <IconTile icon="trophy" color="amber" size={72} />
        <AppText variant="title" role="heading" align="center">
          {t('weight.plan.reachedTitle')}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {t('weight.plan.reachedMessage', {
            startWeight: formatWeight(plan.startKg),
            targetWeight: formatWeight(plan.targetKg),
            date: formatFullDate(plan.endDate),
          })}
        </AppText>
      </Card>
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

const styles = StyleSheet.create({
  reachedCard: { alignItems: 'center' },
});
