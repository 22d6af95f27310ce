// Previous, pause or resume, and skip.
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { isRepStepActive, isSessionRunning } from '../../domain/session/stateMachine';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { IconButton, Row } from '../common';

const REGULAR_SIZES = { side: 56, center: 76 };
const COMPACT_SIZES = { side: 48, center: 56 };

export default function TransportControls({ session, isCompact }) {
  const { t } = useLocale();
  const { pauseSession, resumeSession, returnToPreviousStep, skipPhase } = useServices().session;
  // A tap that was meant to skip the countdown must not skip the exercise after it.
  const skipGuardProps = useDoubleTapGuard(session.phase === 'exercise');
  const buttonSizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const isRunning = isSessionRunning(session);
  const toggleProps = isRunning
    ? { icon: 'pause', label: t('session.pause'), onPress: pauseSession, testID: 'session-pause' }
    : {
        icon: 'play',
        label: t('session.resume'),
        onPress: resumeSession,
        testID: 'session-resume',
      };

  return (
    <Row gap="xl" style={styles.controls}>
      <IconButton
        icon="play-skip-back"
        size={buttonSizes.side}
        label={t('session.previous')}
        isDisabled={session.phase === 'ready' && session.stepIndex === 0}
        onPress={returnToPreviousStep}
      />
      {/* Done is the primary action of a running repetition step. */}
      <IconButton
        size={buttonSizes.center}
        isPrimary={!(isRunning && isRepStepActive(session))}
        {...toggleProps}
      />
      <IconButton
        icon="play-skip-forward"
        size={buttonSizes.side}
        label={t(session.phase === 'exercise' ? 'session.skipExercise' : 'session.startExercise')}
        onPress={skipPhase}
        testID="session-skip"
        {...skipGuardProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'center' },
});
