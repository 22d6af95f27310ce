// Opens the Ramadan workout plan for the user's sex.
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../context/LocaleContext';
import { useSettings } from '../../hooks/useSettings';
import { ListRow } from '../common';

export default function RamadanPlanRow() {
  const { t } = useLocale();
  const { sex } = useSettings();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="barbell"
      title={t('ramadan.plan.title')}
      subtitle={t('ramadan.plan.hint')}
      onPress={() => navigation.navigate('PlanDetail', { planKey: `ramadan-${sex}` })}
    />
  );
}
