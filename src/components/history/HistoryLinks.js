// The screens under History that need no step data.
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../context/LocaleContext';
import { Card, Divider, ListRow } from '../common';

export default function HistoryLinks() {
  const { t } = useLocale();
  const navigation = useNavigation();

  return (
    <Card>
      <ListRow
        icon="map"
        iconColor="blue"
        title={t('history.pastWalks.title')}
        subtitle={t('history.pastWalks.hint')}
        onPress={() => navigation.navigate('PastWalks')}
        testID="history-past-walks"
      />
      <Divider />
      <ListRow
        icon="cafe"
        iconColor="cyan"
        title={t('history.restDays.title')}
        subtitle={t('history.restDays.hint')}
        onPress={() => navigation.navigate('RestDays')}
        testID="history-rest-days"
      />
    </Card>
  );
}
