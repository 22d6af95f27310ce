// The rules of a custom workout, shared by the builder, the service and the backup import.
import Joi from 'joi';
import { EXERCISE_LIBRARY } from './exercises';
import { AMOUNT_RANGES, MAX_STEP_COUNT, REST_RANGE } from './steps';
import { MAX_NAME_LENGTH } from './workoutName';

const VISIBLE_CHARACTER_PATTERN = /[^\s\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/;

function createIntegerSchema({ min, max }) {
  return Joi.number().strict().integer().min(min).max(max).required();
}

// Joi's max() counts UTF-16 code units.
function checkNameLength(name, helpers) {
  const isTooLong = [...name].length > MAX_NAME_LENGTH;
  return isTooLong ? helpers.error('string.max', { limit: MAX_NAME_LENGTH }) : name;
}

const STEP_SCHEMA = Joi.object({
  exerciseKey: Joi.valid(...EXERCISE_LIBRARY.map(({ key }) => key)).required(),
  mode: Joi.valid('time', 'reps').required(),
  amount: Joi.when('mode', {
    is: 'time',
    then: createIntegerSchema(AMOUNT_RANGES.time),
    otherwise: createIntegerSchema(AMOUNT_RANGES.reps),
  }),
  restSec: createIntegerSchema(REST_RANGE),
});

export const CUSTOM_WORKOUT_SCHEMA = Joi.object({
  name: Joi.string().trim().pattern(VISIBLE_CHARACTER_PATTERN).custom(checkNameLength).required(),
  steps: Joi.array().items(STEP_SCHEMA).min(1).max(MAX_STEP_COUNT).required(),
});
