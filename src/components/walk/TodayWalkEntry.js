// Today's way into GPS Walk: a button of the given `variant`, or the card of the active walk.
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../context/LocaleContext';
import { useWalkStatus } from '../../hooks/useWalk';
import { Button } from '../common';
import ActiveWalkCard from './ActiveWalkCard';

export default function TodayWalkEntry({ variant }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const entryProps = { onPress: () => navigation.navigate('Walk'), testID: 'open-walk' };

  return useWalkStatus() === 'idle' ? (
    <Button variant={variant} icon="walk" label={t('walk.start')} {...entryProps} />
  ) : (
    <ActiveWalkCard {...entryProps} />
  );
}
