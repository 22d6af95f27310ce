// Today's way to History while the week strip is hidden because steps are unavailable.
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../context/LocaleContext';
import { Card, ListRow } from '../common';

export default function HistoryEntry() {
  const { t } = useLocale();
  const navigation = useNavigation();

  return (
    <Card>
      <ListRow
        icon="stats-chart"
        title={t('today.history')}
        subtitle={t('history.entryHint')}
        onPress={() => navigation.navigate('History')}
        testID="open-history"
      />
    </Card>
  );
}
