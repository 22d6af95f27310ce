// One finished session in the log.
import { memo } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { findBundledWorkout } from '../../domain/workouts/bundledWorkouts';
import { toDisplayMinutes } from '../../domain/workouts/steps';
import { Card, Chip, IconTile, ListRow, Row } from '../common';
import DeleteLogButton from '../healthWrites/DeleteLogButton';
import ExerciseThumbnail from './ExerciseThumbnail';
import { formatWorkoutName } from './workoutText';

const TILE_SIZE = 48;

export default memo(function WorkoutLogCard({ log }) {
  const locale = useLocale();
  const { t, formatTimeOfDay, formatWeekdayDate } = locale;
  const { workouts } = useServices();
  const name = formatWorkoutName({ id: log.workoutId, name: log.workoutName }, locale);
  const coverKey = findBundledWorkout(log.workoutId, locale.language)?.coverExerciseKey;

  return (
    <Card testID="workout-log-row">
      <ListRow
        leading={
          coverKey ? (
            <ExerciseThumbnail exerciseKey={coverKey} size={TILE_SIZE} />
          ) : (
            <IconTile icon="barbell" size={TILE_SIZE} />
          )
        }
        title={name}
        subtitle={t('common.joined', {
          first: formatWeekdayDate(log.date),
          second: formatTimeOfDay(new Date(log.startedAt)),
        })}
        trailing={
          <DeleteLogButton
            label={t('workouts.log.delete')}
            title={t('workouts.log.deleteTitle', { name })}
            deleteLog={() => workouts.deleteWorkoutLog(log.id)}
          />
        }
      />
      <Row accessible isWrapping>
        <Chip
          icon="time-outline"
          label={t('common.minutes', { count: toDisplayMinutes(log.activeSec) })}
        />
        <Chip icon="checkmark" label={t('workouts.exerciseCount', { count: log.completedSteps })} />
        <Chip
          icon="flame-outline"
          label={t('workouts.log.kcal', { count: Math.round(log.kcal) })}
        />
      </Row>
    </Card>
  );
});
