// The animation of the current or upcoming exercise, with the pause and side indicators.
import { StyleSheet, View } from 'react-native';
import { addOpacity, radii, spacing } from '../../constants/theme';
import { PHASE_HUES } from '../../constants/workoutPalette';
import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { getCurrentStep, isSessionRunning } from '../../domain/session/stateMachine';
import { getExercise } from '../../domain/workouts/exercises';
import { isAmountPerSide } from '../../domain/workouts/steps';
import { useSessionState } from '../../hooks/useWorkouts';
import { AppText, Chip, Icon, Row } from '../common';
import ExerciseStage from '../workouts/ExerciseStage';

/** Returns how the repetitions of `step` divide between the sides, or null. */
function getRepSide(step) {
  if (isAmountPerSide(step)) return 'each';
  return step.mode === 'reps' && getExercise(step.exerciseKey).isAlternating ? 'alternating' : null;
}

function PauseOverlay() {
  const { t } = useLocale();
  const backgroundColor = addOpacity(useTheme().colors.surface, 0.8);

  return (
    <View style={[styles.pauseOverlay, { backgroundColor }]}>
      <AppText variant="title" role="alert" align="center" isFixedSize>
        {t('session.paused')}
      </AppText>
    </View>
  );
}

function SideIndicator({ side }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const label = t(`session.side.${side}`);
  if (side !== 'change') return <Chip icon="swap-horizontal" label={label} />;

  // Large enough to read with the phone on the floor.
  return (
    <Row style={[styles.banner, { backgroundColor: colors.accent }]} testID="session-side-change">
      <Icon name="swap-horizontal" size={28} color="onAccent" />
      <AppText variant="title" role="alert" color="onAccent" isFixedSize>
        {label}
      </AppText>
    </Row>
  );
}

export default function SessionStage({ session }) {
  const step = getCurrentStep(session);
  const side = useSessionState((state) => state.playback?.side) ?? getRepSide(step);
  const isPaused = !isSessionRunning(session);

  return (
    <ExerciseStage
      exerciseKey={step.exerciseKey}
      color={PHASE_HUES[session.phase]}
      isPaused={isPaused}
      isOtherSide={side === 'change' || side === 'second'}
      style={styles.stage}
    >
      {isPaused && <PauseOverlay />}
      {side && !isPaused && <SideIndicator side={side} />}
    </ExerciseStage>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 130, paddingVertical: spacing.sm },
  pauseOverlay: { position: 'absolute', inset: 0, justifyContent: 'center' },
  banner: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginTop: 'auto',
    padding: spacing.sm,
    borderRadius: radii.tile,
  },
});
