// The preview of a workout before it starts. `children` are further actions above the exercises.
import { Fragment, useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { getExerciseName } from '../../domain/workouts/exercises';
import { estimateActiveKcal, estimateDurationMin } from '../../domain/workouts/steps';
import { useLatestWeightKg } from '../../hooks/useWorkouts';
import { AppText, Divider, ListRow, Row, SectionHeader, Sheet, StatRow } from '../common';
import { createStat } from './createStat';
import DifficultyChip from './DifficultyChip';
import ExerciseSheet from './ExerciseSheet';
import ExerciseThumbnail from './ExerciseThumbnail';
import RequirementChips from './RequirementChips';
import StartSessionButton from './StartSessionButton';
import { formatStepAmount, formatWorkoutName } from './workoutText';

function WorkoutEstimates({ steps }) {
  const locale = useLocale();
  const weightKg = useLatestWeightKg();
  const kcalStat = createStat('kcal', estimateActiveKcal(steps, weightKg ?? 0), locale);
  const stats = [
    createStat('minutes', estimateDurationMin(steps), locale),
    createStat('exercises', steps.length, locale),
    {
      ...kcalStat,
      value: weightKg ? kcalStat.value : '–',
      label: locale.t('common.estimated', { label: kcalStat.label }),
    },
  ];

  return <StatRow stats={stats} />;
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
          {(sections.length > 1 || section.roundCount > 1) && (
            <SectionHeader
              title={t(`workouts.section.${section.kind}`)}
              detail={
                section.roundCount > 1 && t('workouts.roundCount', { count: section.roundCount })
              }
            />
          )}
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
