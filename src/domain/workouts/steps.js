// WorkoutStep ({ exerciseKey, mode, amount, restSec }): limits, defaults, duration and energy.
import { sum } from 'd3-array';
import { getExercise } from './exercises';

export const AMOUNT_RANGES = { time: { min: 10, max: 300 }, reps: { min: 1, max: 100 } };
export const REST_RANGE = { min: 0, max: 180 };
export const MAX_STEP_COUNT = 100;

// For an exercise that is normally timed and so has no defaultReps.
const FALLBACK_REP_COUNT = 10;
const HOUR_SEC = 3600;

export function getDefaultAmount(exerciseKey, mode) {
  const { defaultSec, defaultReps = FALLBACK_REP_COUNT } = getExercise(exerciseKey);
  return mode === 'time' ? defaultSec : defaultReps;
}

/** Scales the exercise's default amount, and rounds it so that both sides get an equal share. */
export function createStep(exerciseKey, { restSec, amountScale = 1 }) {
  const { defaultReps, isOneSided, isAlternating } = getExercise(exerciseKey);
  const mode = defaultReps ? 'reps' : 'time';
  const increment = (mode === 'time' ? 5 : 1) * (isOneSided || isAlternating ? 2 : 1);
  const scaledAmount = getDefaultAmount(exerciseKey, mode) * amountScale;
  return { exerciseKey, mode, amount: Math.round(scaledAmount / increment) * increment, restSec };
}

/** A one-sided exercise repeats its repetitions on each side, but divides its time between them. */
export function isAmountPerSide({ exerciseKey, mode }) {
  return mode === 'reps' && Boolean(getExercise(exerciseKey).isOneSided);
}

/** The default repetitions of an exercise take its defaultSec. */
export function estimateStepSec({ exerciseKey, mode, amount }) {
  return (amount * getDefaultAmount(exerciseKey, 'time')) / getDefaultAmount(exerciseKey, mode);
}

/** Rounds to whole minutes, and never to 0. */
export function toDisplayMinutes(durationSec) {
  return Math.max(1, Math.round(durationSec / 60));
}

/** Includes the rests, except that of the last step, which is never played. */
export function estimateDurationMin(steps) {
  const totalSec = sum(steps, estimateStepSec) + sum(steps.slice(0, -1), (step) => step.restSec);
  return toDisplayMinutes(totalSec);
}

/** MET includes the resting rate of 1, which active energy excludes. */
export function calculateKcalPerKg(exerciseKey, durationSec) {
  return ((getExercise(exerciseKey).met - 1) * durationSec) / HOUR_SEC;
}

export function estimateActiveKcal(steps, weightKg) {
  return (
    weightKg * sum(steps, (step) => calculateKcalPerKg(step.exerciseKey, estimateStepSec(step)))
  );
}

export function hasJumpingStep(steps) {
  return steps.some((step) => getExercise(step.exerciseKey).hasJumping);
}

/** Returns the distinct values among 'chair' and 'wall' that `steps` need. */
export function listEquipment(steps) {
  return [...new Set(steps.flatMap((step) => getExercise(step.exerciseKey).equipment ?? []))];
}
