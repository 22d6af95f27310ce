// The locked state: why steps cannot be read and the action that fixes it.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useActivityStatus } from '../../hooks/useActivity';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import MiniRing from '../charts/MiniRing';
import { Button, Card, CenteredMessage, Icon, InstructionList } from '../common';

function LockedRings() {
  const scale = useIsNarrowScreen() ? 0.55 : 1;

  return (
    <MiniRing size={152 * scale} strokeWidth={12 * scale} progress={0}>
      <MiniRing size={118 * scale} strokeWidth={9 * scale} progress={0}>
        <Icon name="lock-closed" size={36 * scale} color="accent" />
      </MiniRing>
    </MiniRing>
  );
}

/** `permissionTexts` is { title, message, instruction }, for a screen that is not about steps. */
export default function HealthAccessCard({ permissionTexts, testID }) {
  const { t } = useLocale();
  const { activity, adapters } = useServices();
  const storeName = useHealthStoreName();
  const accessState = useActivityStatus((status) => status.accessState);
  const { provider, openSettings, openProviderListing } = adapters.healthStore;
  const grantAccess = useAction(
    {
      notRequested: activity.requestHealthAccess,
      denied: openSettings,
      providerMissing: openProviderListing,
    }[accessState],
  );
  const refresh = useAction(activity.refreshActivity);
  const { title, message, instruction } = {
    title: t(`healthAccess.${accessState}.title`, { storeName }),
    message: t(`healthAccess.${accessState}.message`, { storeName }),
    instruction: t('healthAccess.instructions.enableSteps'),
    ...(accessState !== 'providerMissing' && permissionTexts),
  };

  return (
    <Card latticeColor="accent" testID={testID}>
      <View style={styles.explanation}>
        <LockedRings />
        <CenteredMessage title={title} message={message} />
      </View>
      {accessState === 'denied' && (
        <InstructionList
          instructions={[
            t(`healthAccess.instructions.${provider}.openSettings`),
            t(`healthAccess.instructions.${provider}.selectApp`),
            instruction,
          ]}
        />
      )}
      <View style={styles.actions}>
        <Button label={t(`healthAccess.${accessState}.action`)} onPress={grantAccess.run} />
        <Button
          variant="text"
          label={t('common.retry')}
          isLoading={refresh.isPending}
          onPress={refresh.run}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  actions: { marginTop: spacing.xs, marginBottom: -spacing.sm },
});
