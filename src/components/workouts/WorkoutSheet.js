// The preview of a workout before it starts. `children` are further actions above the exercises.
import { Fragment, useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { getExerciseName } from '../../domain/workouts/exercises';
import { estimateActiveKcal, estimateDurationMin } from '../../domain/workouts/steps';
import { useLatestWeightKg } from '../../hooks/useWorkouts';
import { AppText, Divider, ListRow, Row, SectionHeader, Sheet, StatRow } from '../common';
import DifficultyChip from './DifficultyChip';
import ExerciseSheet from './ExerciseSheet';
import ExerciseThumbnail from './ExerciseThumbnail';
import RequirementChips from './RequirementChips';
import StartSessionButton from './StartSessionButton';
import { formatStepAmount, formatWorkoutName } from './workoutText';

function WorkoutEstimates({ steps }) {
  const { t, formatNumber } = useLocale();
  const weightKg = useLatestWeightKg();

  return (
    <StatRow
      stats={[
        {
          icon: 'time',
          color: 'minutes',
          value: formatNumber(estimateDurationMin(steps)),
          label: t('workouts.stats.minutes'),
        },
        {
          icon: 'barbell',
          color: 'accent',
          value: formatNumber(steps.length),
          label: t('workouts.stats.exercises'),
        },
        {
          icon: 'flame',
          color: 'orange',
          value: weightKg ? formatNumber(estimateActiveKcal(steps, weightKg)) : '–',
          label: t('common.estimated', { label: t('common.kcalUnit') }),
        },
      ]}
    />
  );
}

export default function WorkoutSheet({ workout, subtitle, onClose, children }) {
  const locale = useLocale();
  const { t, language } = locale;
  const [openExerciseKey, setOpenExerciseKey] = useState(null);
  const { steps, sections = [{ kind: 'circuit', roundCount: 1, steps }] } = workout;

  const footer = (
    <StartSessionButton
      workout={workout}
      label={t('workouts.startSession')}
      onStarted={onClose}
      testID="workout-start"
    />
  );

  return (
    <Sheet
      title={formatWorkoutName(workout, locale)}
      subtitle={subtitle}
      footer={footer}
      onClose={onClose}
    >
      <Row isWrapping>
        {workout.difficulty && <DifficultyChip difficulty={workout.difficulty} />}
        <RequirementChips steps={steps} />
      </Row>
      <WorkoutEstimates steps={steps} />
      {children}
      <Divider />
      {sections.map((section) => (
        <Fragment key={section.kind}>
          <SectionHeader
            title={t(`workouts.section.${section.kind}`)}
            detail={
              section.roundCount > 1 && t('workouts.roundCount', { count: section.roundCount })
            }
          />
          {section.steps.map((step, index) => (
            <ListRow
              key={index}
              leading={<ExerciseThumbnail exerciseKey={step.exerciseKey} />}
              title={getExerciseName(step.exerciseKey, language)}
              subtitle={formatStepAmount(step, locale)}
              onPress={() => setOpenExerciseKey(step.exerciseKey)}
            />
          ))}
        </Fragment>
      ))}
      <AppText variant="caption" color="onSurfaceVariant">
        {t('workouts.safetyNote')}
      </AppText>
      {openExerciseKey && (
        <ExerciseSheet exerciseKey={openExerciseKey} onClose={() => setOpenExerciseKey(null)} />
      )}
    </Sheet>
  );
}
