// One finished session in the log.
import { memo } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { getWeekday } from '../../domain/dates';
import { Card, Chip, ListRow, Row } from '../common';
import { formatWorkoutName } from './workoutText';

export default memo(function WorkoutLogCard({ log }) {
  const locale = useLocale();
  const { t, formatDayMonth, formatDuration, formatTimeOfDay, formatWeekday } = locale;

  return (
    <Card accessible testID="workout-log-row">
      <ListRow
        icon="barbell"
        title={formatWorkoutName({ id: log.workoutId, name: log.workoutName }, locale)}
        subtitle={t('common.joined', {
          first: `${formatWeekday(getWeekday(log.date))} ${formatDayMonth(log.date)}`,
          second: formatTimeOfDay(new Date(log.startedAt)),
        })}
      />
      <Row isWrapping>
        <Chip icon="time-outline" label={formatDuration(log.activeSec)} />
        <Chip icon="checkmark" label={t('workouts.exerciseCount', { count: log.completedSteps })} />
        <Chip icon="flame-outline" label={t('workouts.log.kcal', { kcal: log.kcal })} />
      </Row>
    </Card>
  );
});
