// Why a walk cannot be recorded in `accessState`, and the action that fixes it.
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useLocationRequest } from '../../hooks/useWalk';
import { AppText, Button, IconTile, InstructionList } from '../common';

const ICONS = {
  notRequested: 'navigate',
  denied: 'lock-closed',
  approximate: 'locate',
  servicesOff: 'location',
};
const INSTRUCTION_NUMBERS = [1, 2];

export default function LocationExplainer({ accessState, onRetry }) {
  const { t } = useLocale();
  const requestAccess = useLocationRequest(accessState);
  const needsSettings = accessState !== 'notRequested';

  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.content} testID="walk-explainer">
        <View style={styles.explanation}>
          <IconTile icon={ICONS[accessState]} size={56} />
          <AppText variant="heading" role="heading" align="center">
            {t(`walk.access.${accessState}.title`)}
          </AppText>
          <AppText color="onSurfaceVariant" align="center">
            {t(`walk.access.${accessState}.message`)}
          </AppText>
        </View>
        {needsSettings && (
          <View>
            <InstructionList
              instructions={INSTRUCTION_NUMBERS.map((number) =>
                t(`walk.access.${accessState}.${number}`),
              )}
            />
            <Button
              variant="text"
              icon="refresh"
              label={t('common.retry')}
              onPress={onRetry}
              isCompact
              style={styles.retry}
            />
          </View>
        )}
      </ScrollView>
      <Button
        label={t(needsSettings ? 'common.openSettings' : 'walk.access.allow')}
        onPress={requestAccess.run}
        testID="walk-allow"
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  explanation: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  retry: { marginTop: spacing.sm },
});
