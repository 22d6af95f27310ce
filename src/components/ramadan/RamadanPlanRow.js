// Opens the Ramadan workout plan for the user's sex.
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../context/LocaleContext';
import { getLocalizedField } from '../../domain/workouts/localizedField';
import { findPlan } from '../../domain/workouts/plans';
import { useSettings } from '../../hooks/useSettings';
import { ListRow } from '../common';

export default function RamadanPlanRow() {
  const { t, language } = useLocale();
  const { sex } = useSettings();
  const navigation = useNavigation();
  const plan = findPlan(`ramadan-${sex}`);

  return (
    <ListRow
      icon="barbell"
      title={getLocalizedField(plan, 'name', language)}
      subtitle={t('ramadan.planHint')}
      onPress={() => navigation.navigate('PlanDetail', { planKey: plan.key })}
    />
  );
}
