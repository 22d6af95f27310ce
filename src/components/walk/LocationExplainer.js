// Why a walk cannot be recorded in `accessState`, and the action that fixes it.
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useLocationRequest } from '../../hooks/useWalk';
import { AppText, Button, IconTile, InstructionList, Row } from '../common';

const ICONS = {
  notRequested: { icon: 'map' },
  denied: { icon: 'lock-closed', color: 'amber' },
  approximate: { icon: 'locate', color: 'amber' },
  servicesOff: { icon: 'location', color: 'amber' },
};
const INSTRUCTION_NUMBERS = [1, 2];

export default function LocationExplainer({ accessState }) {
  const { t } = useLocale();
  const accessRequest = useLocationRequest(accessState);

  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.content} testID="walk-explainer">
        <Row gap="md">
          <IconTile {...ICONS[accessState]} />
          <AppText variant="heading" role="heading" style={styles.title}>
            {t(`walk.access.${accessState}.title`)}
          </AppText>
        </Row>
        <AppText color="onSurfaceVariant">{t(`walk.access.${accessState}.message`)}</AppText>
        {accessState !== 'notRequested' && (
          <InstructionList
            instructions={INSTRUCTION_NUMBERS.map((number) =>
              t(`walk.access.${accessState}.${number}`),
            )}
          />
        )}
      </ScrollView>
      <Button label={accessRequest.label} onPress={accessRequest.run} testID="walk-allow" />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs },
  title: { flex: 1 },
});
