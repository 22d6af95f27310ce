// The animation of the current or upcoming exercise, with the pause and side indicators.
import { StyleSheet } from 'react-native';
import { PHASE_HUES } from '../../constants/workoutPalette';
import { useLocale } from '../../context/LocaleContext';
import { getCurrentStep, isSessionRunning } from '../../domain/session/stateMachine';
import { useSessionState } from '../../hooks/useWorkouts';
import { Chip } from '../common';
import ExerciseStage from '../workouts/ExerciseStage';

export default function SessionStage({ session }) {
  const { t } = useLocale();
  const side = useSessionState((state) => state.playback?.side);
  const isPaused = !isSessionRunning(session);
  const isOtherSide = side === 'second';

  return (
    <ExerciseStage
      exerciseKey={getCurrentStep(session).exerciseKey}
      color={PHASE_HUES[session.phase]}
      isPaused={isPaused}
      isOtherSide={isOtherSide}
      style={styles.stage}
    >
      {isPaused && <Chip icon="pause" color="amber" label={t('session.paused')} />}
      {side && !isPaused && (
        <Chip
          icon="swap-horizontal"
          color={isOtherSide ? 'accent' : undefined}
          label={t(`session.side.${side}`)}
          testID={`session-side-${side}`}
        />
      )}
    </ExerciseStage>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 130 },
});
