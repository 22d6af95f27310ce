// The exercise and its form cue, or the name of the countdown and the exercise that follows it.
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { PHASE_HUES } from '../../constants/workoutPalette';
import { useLocale } from '../../context/LocaleContext';
import { getCurrentStep } from '../../domain/session/stateMachine';
import { getExerciseGuidance } from '../../domain/workouts/exerciseGuidance';
import { getExerciseName } from '../../domain/workouts/exercises';
import { useSettings } from '../../hooks/useSettings';
import { AppText, Icon, Row, Touchable } from '../common';
import { formatStepAmount } from '../workouts/workoutText';

export default function StepHeading({ session, isCompact, onPress }) {
  const locale = useLocale();
  const { t, language } = locale;
  const step = getCurrentStep(session);
  const name = getExerciseName(step.exerciseKey, language);
  const { formCue } = getExerciseGuidance(step.exerciseKey, useSettings());
  const isExercise = session.phase === 'exercise';
  const title = isExercise ? name : t(`session.phase.${session.phase}`);
  const detail = isExercise
    ? formCue
    : t('session.upNext', { name, amount: formatStepAmount(step, locale) });

  return (
    <Touchable
      label={`${title}, ${detail}`}
      accessibilityHint={t('workouts.exercise.instructions')}
      aria-live="polite"
      onPress={onPress}
      style={styles.heading}
      testID="session-heading"
    >
      <Row style={styles.titleLine}>
        <AppText
          variant={isCompact ? 'cardTitle' : 'heading'}
          color={isExercise ? 'onSurface' : PHASE_HUES[session.phase]}
          align="center"
          style={styles.title}
        >
          {title}
        </AppText>
        {isExercise && <Icon name="information-circle-outline" color="onSurfaceVariant" />}
      </Row>
      <AppText
        variant={isCompact ? 'caption' : 'body'}
        weight={isExercise ? 'regular' : 'bold'}
        color={isExercise ? 'onSurfaceVariant' : 'onSurface'}
        align="center"
      >
        {detail}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget },
  titleLine: { justifyContent: 'center' },
  title: { flexShrink: 1 },
});
