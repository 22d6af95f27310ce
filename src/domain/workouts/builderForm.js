// The builder's form values: { name, steps }, where each step has an id and its numbers as typed.
import { parseLocalizedNumber } from '../digits';
import { CUSTOM_WORKOUT_SCHEMA } from './customWorkoutSchema';

export function parseStepValues({ exerciseKey, mode, amount, restSec }) {
  return {
    exerciseKey,
    mode,
    amount: parseLocalizedNumber(amount),
    restSec: parseLocalizedNumber(restSec),
  };
}

export function parseBuilderValues({ name, steps }) {
  return { name, steps: steps.map(parseStepValues) };
}

/** Keyed by the step's id, so that errors and touched flags follow a step that moves. */
export function getStepFieldKey(stepId, fieldName) {
  return `${fieldName}:${stepId}`;
}

/** Returns the joi error type of each invalid field, under 'name', 'steps' or a step field key. */
export function validateBuilderValues(values) {
  const { error } = CUSTOM_WORKOUT_SCHEMA.validate(parseBuilderValues(values), {
    abortEarly: false,
  });
  const errors = {};
  for (const { path, type } of error?.details ?? []) {
    const [fieldName, stepIndex, stepFieldName] = path;
    const key = stepFieldName
      ? getStepFieldKey(values.steps[stepIndex].id, stepFieldName)
      : fieldName;
    errors[key] = type;
  }
  return errors;
}

export function hasStepError(errors, stepId) {
  return ['amount', 'restSec'].some((fieldName) => getStepFieldKey(stepId, fieldName) in errors);
}
