// The level emblem in Today's header. It opens the Badges tab.
import { useNavigation } from '@react-navigation/native';
import { sizes } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useProgress } from '../../hooks/useActivity';
import { Touchable } from '../common';
import LevelEmblem from './LevelEmblem';

export default function LevelButton() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const level = useProgress((progress) => progress.level);

  return (
    <Touchable
      label={t('today.level', { level })}
      onPress={() => navigation.navigate('Badges')}
      testID="open-level"
    >
      <LevelEmblem level={level} size={sizes.touchTarget} />
    </Touchable>
  );
}
