// One exercise: its animation, facts, instructions and form cue.
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { getExerciseGuidance } from '../../domain/workouts/exerciseGuidance';
import { getExercise, getExerciseName } from '../../domain/workouts/exercises';
import { createStep } from '../../domain/workouts/steps';
import { useSettings } from '../../hooks/useSettings';
import { Chip, InstructionList, Notice, Row, SectionHeader, Sheet } from '../common';
import DifficultyChip from './DifficultyChip';
import ExerciseStage from './ExerciseStage';
import RequirementChips from './RequirementChips';
import { formatStepAmount } from './workoutText';

export default function ExerciseSheet({ exerciseKey, onClose }) {
  const locale = useLocale();
  const { t, language } = locale;
  const { bodyArea, difficulty, isOneSided } = getExercise(exerciseKey);
  const { instructions, formCue } = getExerciseGuidance(exerciseKey, useSettings());
  const defaultStep = createStep(exerciseKey, { restSec: 0 });

  return (
    <Sheet
      title={getExerciseName(exerciseKey, language)}
      subtitle={t(`workouts.bodyArea.${bodyArea}`)}
      onClose={onClose}
    >
      <ExerciseStage exerciseKey={exerciseKey} style={styles.stage} />
      <Row isWrapping>
        <DifficultyChip difficulty={difficulty} />
        <Chip
          icon={defaultStep.mode === 'time' ? 'time-outline' : 'repeat'}
          label={formatStepAmount(defaultStep, locale)}
        />
        {isOneSided && <Chip icon="swap-horizontal" label={t('workouts.exercise.bothSides')} />}
        <RequirementChips steps={[defaultStep]} />
      </Row>
      <SectionHeader title={t('workouts.exercise.instructions')} />
      <InstructionList instructions={instructions} />
      <Notice icon="bulb-outline" color="accent" message={formCue} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { height: 260 },
});
