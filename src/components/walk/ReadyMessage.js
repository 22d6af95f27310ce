// The signal quality before a walk, with advice. It watches the position while its screen is focused.
import { useFocusEffect } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useSignalQuality } from '../../hooks/useWalk';
import { CenteredMessage } from '../common';
import SignalChip from './SignalChip';

export default function ReadyMessage() {
  const { t } = useLocale();
  const isSignalWeak = useSignalQuality() === 'weak';
  useFocusEffect(useServices().walk.watchSignal);

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.message}>
      <SignalChip />
      <CenteredMessage
        titleVariant="title"
        title={t('walk.ready.title')}
        message={t(isSignalWeak ? 'walk.ready.weakSignal' : 'walk.ready.message')}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
});
