// Texts that several workout screens share. `locale` is the result of useLocale.
import { findBundledWorkout } from '../../domain/workouts/bundledWorkouts';
import { estimateDurationMin, isAmountPerSide } from '../../domain/workouts/steps';
import { isolateText } from '../../i18n/bidi';

/** A bundled workout follows the language; any other keeps the stored `name`. */
export function formatWorkoutName({ id, name }, { language }) {
  return findBundledWorkout(id, language)?.name ?? isolateText(name);
}

export function formatLogName({ workoutId, workoutName }, locale) {
  return formatWorkoutName({ id: workoutId, name: workoutName }, locale);
}

export function formatStepAmount(step, { t }) {
  const amountText = t(`workouts.amount.${step.mode}`, { count: step.amount });
  return isAmountPerSide(step) ? t('workouts.amountPerSide', { amount: amountText }) : amountText;
}

export function formatWorkoutDuration(steps, { t }) {
  return t('common.minutes', { count: estimateDurationMin(steps) });
}

export function formatWorkoutSize(steps, locale) {
  return locale.t('common.joined', {
    first: formatWorkoutDuration(steps, locale),
    second: locale.t('workouts.exerciseCount', { count: steps.length }),
  });
}

export function formatPlanDay({ week, day }, { t }) {
  return t('workouts.plan.weekAndDay', { week, day });
}

export function formatPlanSize(plan, { t }) {
  return t('common.joined', {
    first: t('workouts.plan.weekCount', { count: plan.weeks }),
    second: t('workouts.plan.daysPerWeek', {
      days: t('common.days', { count: plan.schedule.length }),
    }),
  });
}

export function formatPlanProgress({ plan, completedCount }, { t }) {
  return t('workouts.plan.progress', { completed: completedCount, total: plan.days.length });
}
