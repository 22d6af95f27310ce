// The weight card of the Health tab: the recent trend, the plan's target line and a way to Weight.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { HEALTH_METRICS } from '../../constants/healthMetrics';
import { useLocale } from '../../context/LocaleContext';
import { chooseWeightPeriod } from '../../domain/weight/weightHistory';
import { useToday } from '../../hooks/useClock';
import { useWeightHistory } from '../../hooks/useHealth';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { useWeightPlan } from '../../hooks/useWeight';
import { Button, Row } from '../common';
import TargetProgress from '../weight/TargetProgress';
import WeightTrendChart from '../weight/WeightTrendChart';
import MetricCard from './MetricCard';
import MetricContent from './MetricContent';
import MetricState from './MetricState';

function NoWeightState({ onAdd }) {
  const { t } = useLocale();
  const storeName = useHealthStoreName();

  return (
    <MetricState
      icon="scale-outline"
      color={HEALTH_METRICS.weight.color}
      title={t('health.weight.emptyTitle')}
      message={t('health.weight.emptyMessage', { storeName })}
      actions={[{ label: t('weight.add'), icon: 'add', variant: 'primary', onPress: onAdd }]}
    />
  );
}

function WeightSummary({ days, onAdd }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const today = useToday();
  const { data: plan } = useWeightPlan();
  const activePlan = plan?.state === 'active' ? plan : null;

  return (
    <>
      <WeightTrendChart
        days={days}
        period={chooseWeightPeriod(days, today)}
        targetKg={activePlan?.targetKg}
        height={132}
        testID="weight-summary"
      />
      {activePlan && <TargetProgress plan={activePlan} currentKg={days.at(-1).kg} />}
      <Row isWrapping>
        <Button
          isCompact
          icon="add"
          label={t('weight.add')}
          onPress={onAdd}
          style={styles.action}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('weight.openDetails')}
          onPress={() => navigation.navigate('Weight')}
          testID="weight-details"
          style={styles.action}
        />
      </Row>
    </>
  );
}

export default function WeightSummaryCard({ onAddWeight }) {
  const query = useWeightHistory();

  return (
    <MetricCard metric="weight" testID="weight-card">
      <MetricContent metric="weight" query={query}>
        {({ days }) =>
          days.length > 0 ? (
            <WeightSummary days={days} onAdd={onAddWeight} />
          ) : (
            <NoWeightState onAdd={onAddWeight} />
          )
        }
      </MetricContent>
    </MetricCard>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
