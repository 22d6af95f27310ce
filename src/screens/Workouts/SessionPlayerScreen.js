// The active session, then its saving state and summary. It closes when the session is discarded.
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  SkeletonBlock,
} from '../../components/common';
import SessionPlayer from '../../components/session/SessionPlayer';
import SessionSummary from '../../components/session/SessionSummary';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useCelebrationSuspension } from '../../hooks/useCelebrations';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useSessionState } from '../../hooks/useWorkouts';

function SessionResult({ summary }) {
  const { t } = useLocale();
  const { requestSave } = useServices().session;
  const hasSaveFailed = useSessionState((state) => state.hasSaveFailed);

  if (hasSaveFailed) {
    return (
      <ErrorState
        title={t('session.saveError.title')}
        message={t('session.saveError.message')}
        onRetry={requestSave}
      />
    );
  }
  if (!summary) {
    return (
      <LoadingState>
        <SkeletonBlock width={180} height={180} radius="round" style={styles.centered} />
        <SkeletonBlock width={220} height={56} style={styles.centered} />
        <SkeletonBlock height={86} radius="card" />
      </LoadingState>
    );
  }
  if (!summary.log) {
    return (
      <EmptyState
        icon="barbell"
        title={t('session.nothingSaved.title')}
        message={t('session.nothingSaved.message')}
      />
    );
  }
  return <SessionSummary summary={summary} />;
}

export default function SessionPlayerScreen({ navigation }) {
  const { t } = useLocale();
  const session = useSessionState((state) => state.session);
  const summary = useSessionState((state) => state.summary);
  const isDiscarded = !session && !summary;
  const isFinished = !session || session.phase === 'finished';
  const guardProps = useDoubleTapGuard(isFinished);

  // A badge that this session earns follows the summary instead of covering it.
  useCelebrationSuspension();
  useEffect(() => {
    if (isDiscarded) navigation.goBack();
  }, [isDiscarded, navigation]);

  if (isDiscarded) return <Screen />;
  if (!isFinished) return <SessionPlayer session={session} />;

  const footer = (
    <Button
      variant={summary ? 'primary' : 'secondary'}
      label={t(summary ? 'common.continue' : 'common.close')}
      onPress={() => navigation.goBack()}
      testID="summary-close"
      {...guardProps}
    />
  );
  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <SessionResult summary={summary} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  centered: { alignSelf: 'center' },
});
