// The duration, exercises and energy of a saved session. With `stepCount` it shows "4 of 17".
import { useLocale } from '../../context/LocaleContext';
import { StatRow } from '../common';
import { createStat } from './createStat';

export default function WorkoutLogStats({ log, stepCount }) {
  const locale = useLocale();
  const { t, formatDuration } = locale;
  const durationStat = {
    icon: 'time',
    color: 'minutes',
    value: formatDuration(log.activeSec),
    label: t('session.summary.duration'),
  };
  const exerciseStat = stepCount
    ? {
        value: t('session.summary.stepCount', { completed: log.completedSteps, total: stepCount }),
        label: t('workouts.stats.exercises', { count: stepCount }),
      }
    : createStat('exercises', log.completedSteps, locale);

  return <StatRow stats={[durationStat, exerciseStat, createStat('kcal', log.kcal, locale)]} />;
}
