// One finished session in the log. `coverExerciseKey` is undefined once its workout is deleted.
import { memo } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { toDisplayMinutes } from '../../domain/workouts/steps';
import ThumbnailCard from './ThumbnailCard';
import { formatLogName } from './workoutText';

export default memo(function WorkoutLogCard({ log, coverExerciseKey, onOpen }) {
  const locale = useLocale();
  const { t, formatWeekdayDate } = locale;

  return (
    <ThumbnailCard
      exerciseKey={coverExerciseKey}
      overline={formatWeekdayDate(log.date)}
      title={formatLogName(log, locale)}
      subtitle={t('common.joined', {
        first: t('common.minutes', { count: toDisplayMinutes(log.activeSec) }),
        second: t('workouts.log.kcal', { count: Math.round(log.kcal) }),
      })}
      onPress={() => onOpen(log)}
      testID="workout-log-row"
    />
  );
});
