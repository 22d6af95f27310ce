// A running or paused session. Only SessionProgress and the countdown render each second.
import { useFocusEffect } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { getCurrentStep, isSessionRunning } from '../../domain/session/stateMachine';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSettings } from '../../hooks/useSettings';
import { useSessionState } from '../../hooks/useWorkouts';
import { IconButton, ProgressSegments, Screen, StackHeader } from '../common';
import ExerciseSheet from '../workouts/ExerciseSheet';
import { formatWorkoutName } from '../workouts/workoutText';
import PhaseActions from './PhaseActions';
import QuitDialog from './QuitDialog';
import SessionStage from './SessionStage';
import SoundSheet from './SoundSheet';
import StepHeading from './StepHeading';
import StepReadout from './StepReadout';
import TransportControls from './TransportControls';

// Below this height the controls shrink, and PhaseActions scroll with the content.
const COMPACT_HEIGHT = 700;

function SessionProgress({ stepCount, label }) {
  const filledCount = useSessionState(({ playback }) =>
    playback?.phase === 'exercise'
      ? playback.stepIndex + playback.phaseProgress
      : playback?.stepIndex,
  );
  return <ProgressSegments segmentCount={stepCount} filledCount={filledCount} label={label} />;
}

export default function SessionPlayer({ session }) {
  const locale = useLocale();
  const { t } = locale;
  const { pauseSession, resumeSession } = useServices().session;
  const { isSoundEnabled, isVoiceEnabled } = useSettings();
  const [{ height }, handleLayout] = useLayoutSize({ height: COMPACT_HEIGHT });
  const [overlay, setOverlay] = useState(null);
  // On a narrow screen the workout's name can take three lines from the animation.
  const isNarrowScreen = useIsNarrowScreen();
  const isCompact = height < COMPACT_HEIGHT;
  const stepCount = session.workout.steps.length;
  const position = t('session.position', { position: session.stepIndex + 1, total: stepCount });

  // A sheet or dialog pauses the session for as long as it is open.
  function openOverlay(name, exerciseKey) {
    setOverlay({ name, exerciseKey, wasRunning: isSessionRunning(session) });
    pauseSession();
  }

  function closeOverlay() {
    setOverlay(null);
    if (overlay.wasRunning) resumeSession();
  }

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useBackHandler(() => openOverlay('quit'));
  // A link or a notification can take the user off this screen.
  useFocusEffect(useCallback(() => pauseSession, [pauseSession]));

  const openExercise = (exerciseKey) => openOverlay('exercise', exerciseKey);
  // The keys of PhaseActions and StepReadout restart their double tap guards.
  const phaseActions = (
    <PhaseActions key={session.phase} session={session} onOpenExercise={openExercise} />
  );
  const header = (
    <StackHeader
      title={isNarrowScreen ? position : formatWorkoutName(session.workout, locale)}
      subtitle={!isNarrowScreen && position}
      backIcon="close"
      backLabel={t('session.quit.open')}
      onBack={() => openOverlay('quit')}
    >
      <IconButton
        icon={isSoundEnabled || isVoiceEnabled ? 'volume-high-outline' : 'volume-mute-outline'}
        label={t('session.sound.title')}
        onPress={() => openOverlay('sound')}
        testID="session-sound"
      />
    </StackHeader>
  );
  const footer = (
    <>
      <TransportControls session={session} isCompact={isCompact} />
      {!isCompact && <View style={styles.pinnedActions}>{phaseActions}</View>}
    </>
  );

  return (
    <View onLayout={handleLayout} style={styles.fill}>
      <Screen
        header={header}
        footer={footer}
        contentStyle={styles.content}
        testID={`session-${session.phase}`}
      >
        <SessionProgress stepCount={stepCount} label={position} />
        <SessionStage session={session} />
        <View>
          <StepHeading
            session={session}
            isCompact={isCompact}
            onPress={() => openExercise(getCurrentStep(session).exerciseKey)}
          />
          <StepReadout key={session.stepIndex} session={session} isCompact={isCompact} />
        </View>
        {isCompact && phaseActions}
      </Screen>
      {overlay?.name === 'quit' && <QuitDialog session={session} onCancel={closeOverlay} />}
      {overlay?.name === 'sound' && <SoundSheet onClose={closeOverlay} />}
      {overlay?.name === 'exercise' && (
        <ExerciseSheet exerciseKey={overlay.exerciseKey} onClose={closeOverlay} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.sm, paddingBottom: 0 },
  // The same height in every phase, so that the controls never move.
  pinnedActions: { justifyContent: 'flex-end', minHeight: 74 },
});
