// The large figure: a countdown, or the repetitions with their Done button.
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { PHASE_HUES } from '../../constants/workoutPalette';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { getCurrentStep, isRepStepActive } from '../../domain/session/stateMachine';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useSessionState } from '../../hooks/useWorkouts';
import { isolateLtr } from '../../i18n/bidi';
import { AppText, Button, Row } from '../common';
import { formatStepAmount } from '../workouts/workoutText';

function Countdown({ phase, variant }) {
  const { formatDuration } = useLocale();
  const remainingSec = useSessionState((state) => state.playback?.remainingSec);
  const color = phase === 'exercise' ? 'onSurface' : PHASE_HUES[phase];

  return (
    <AppText role="timer" variant={variant} color={color} align="center" testID="session-timer">
      {formatDuration(remainingSec)}
    </AppText>
  );
}

export default function StepReadout({ session, isCompact }) {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const { completeRepStep } = useServices().session;
  const guardProps = useDoubleTapGuard(isRepStepActive(session));
  const variant = isCompact ? 'counter' : 'timer';
  if (!isRepStepActive(session)) return <Countdown phase={session.phase} variant={variant} />;

  const step = getCurrentStep(session);
  return (
    <Row gap="lg">
      <AppText
        variant={variant}
        align="center"
        aria-label={formatStepAmount(step, locale)}
        style={styles.amount}
      >
        {isolateLtr(`×${formatNumber(step.amount)}`)}
      </AppText>
      <Button
        icon="checkmark"
        label={t('common.done')}
        onPress={completeRepStep}
        style={[styles.done, !isCompact && styles.tall]}
        testID="session-done"
        {...guardProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  amount: { flex: 1 },
  done: { width: '42%' },
  tall: { minHeight: sizes.button + spacing.md },
});
