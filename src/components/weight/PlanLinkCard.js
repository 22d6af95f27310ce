// The state of the weight plan, as a card that opens Weight Plan.
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../context/LocaleContext';
import { calculateProjectedDate } from '../../domain/weight/weightPlan';
import { useToday } from '../../hooks/useClock';
import { useWeightFormatters, useWeightPlan } from '../../hooks/useWeight';
import { Card, Icon, ListRow } from '../common';
import TargetProgress from './TargetProgress';

export default function PlanLinkCard({ currentKg }) {
  const { t, formatFullDate } = useLocale();
  const { formatWeight } = useWeightFormatters();
  const navigation = useNavigation();
  const { data: plan } = useWeightPlan();
  const today = useToday();

  function formatProjectedDate(date) {
    if (date <= today) return t('weight.plan.overdue');
    return t('weight.plan.link.active', { date: formatFullDate(date) });
  }

  function formatSubtitle() {
    switch (plan?.state) {
      case 'active':
        return formatProjectedDate(calculateProjectedDate(plan));
      case 'reached':
        return t('weight.plan.link.reached', { weight: formatWeight(plan.targetKg) });
      default:
        return t('weight.plan.link.none');
    }
  }

  return (
    <Card
      label={t('common.joined', { first: t('weight.plan.title'), second: formatSubtitle() })}
      onPress={() => navigation.navigate('WeightPlan')}
      testID="open-weight-plan"
    >
      <ListRow
        icon={plan?.state === 'reached' ? 'trophy' : 'flag'}
        iconColor="cyan"
        title={t('weight.plan.title')}
        subtitle={formatSubtitle()}
        trailing={<Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
      />
      {plan?.state === 'active' && (
        <TargetProgress plan={plan} currentKg={currentKg ?? plan.startKg} />
      )}
    </Card>
  );
}
