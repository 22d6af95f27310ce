// Parsing and validation of the Weight Plan form, whose fields hold text in the user's units.
import Joi from 'joi';
import { parseLocalizedNumber } from '../digits';
import { INCHES_PER_FOOT, toDisplayWeight, toFeetAndInches, toHeightCm } from '../units';
import { parseWeightKg } from './weightEntry';
import { HEIGHT_LIMITS_CM, toDisplayMinimum } from './weightLimits';
import { calculateAge, getMaxHealthyKg, getMinTargetKg, MIN_AGE } from './weightPlan';

const MAX_AGE = 110;

// A message is an error code. 'invalid' also covers text that is still being typed.
const FORM_SCHEMA = Joi.object({
  height: Joi.number().min(HEIGHT_LIMITS_CM.min).max(HEIGHT_LIMITS_CM.max),
  age: Joi.number()
    .integer()
    .greater(-1)
    .max(MAX_AGE)
    .min(MIN_AGE)
    .messages({ 'number.min': 'underage' }),
  target: Joi.number()
    .less(Joi.ref('$currentWeight'))
    .min(Joi.ref('$minTarget'))
    .messages({ 'number.less': 'notBelowCurrent', 'number.min': 'belowBmiLimit' }),
}).prefs({ abortEarly: false, messages: { '*': 'invalid' } });

function parseDecimal(text) {
  return parseLocalizedNumber(text, { isDecimal: true });
}

/** Returns the numbers of the height fields: `height` is centimetres, or feet beside `inches`. */
export function toHeightFields(heightCm, units) {
  if (units === 'metric') return { height: Math.round(heightCm), inches: 0 };
  const { feet, inches } = toFeetAndInches(heightCm);
  return { height: feet, inches };
}

/** Fields that still show `storedHeightCm` return it, so that a change of units causes no drift. */
function parseHeightCm(values, { units, storedHeightCm }) {
  const height = parseDecimal(values.height);
  const inches = values.inches.trim() === '' ? 0 : parseDecimal(values.inches);
  const storedFields = storedHeightCm && toHeightFields(storedHeightCm, units);
  if (height === storedFields?.height && inches === storedFields.inches) return storedHeightCm;
  if (units === 'metric') return height;
  const isValid = Number.isInteger(height) && inches >= 0 && inches < INCHES_PER_FOOT;
  return isValid ? toHeightCm({ feet: height, inches }) : NaN;
}

/**
 * `values` is { height, inches, birthYear, target, weeklyKg } and `context` is { currentKg,
 * storedHeightCm, storedTargetKg, units, sex, today }. Returns:
 * - errors: an error code for each invalid one of height, birthYear and target.
 * - minTarget: the lowest allowed target in the user's units.
 * - maxHealthyKg: the upper end of the healthy BMI range, or null while the height is invalid.
 * - input: the input of calculatePlanProjection, or null when there is an error.
 */
export function parsePlanForm(values, context) {
  const { currentKg, storedTargetKg, units, sex, today } = context;
  const heightCm = parseHeightCm(values, context);
  const birthYear = parseLocalizedNumber(values.birthYear);
  const targetKg = parseWeightKg(values.target, units, storedTargetKg);

  const isHeightValid = !FORM_SCHEMA.extract('height').validate(heightCm).error;
  const minTarget = toDisplayMinimum(getMinTargetKg(isHeightValid ? heightCm : 0), units);
  const currentWeight = toDisplayWeight(currentKg, units);
  const { error } = FORM_SCHEMA.validate(
    {
      height: heightCm,
      age: calculateAge(birthYear, today),
      target: targetKg && toDisplayWeight(targetKg, units),
    },
    { context: { currentWeight, minTarget } },
  );

  const errors = {};
  for (const { path, message } of error?.details ?? []) {
    errors[path[0] === 'age' ? 'birthYear' : path[0]] ??= message;
  }
  if (minTarget >= currentWeight) errors.target = 'noHealthyTarget';

  const { weeklyKg } = values;
  const input = {
    startKg: currentKg,
    startDate: today,
    targetKg,
    weeklyKg,
    heightCm,
    birthYear,
    sex,
  };
  const maxHealthyKg = isHeightValid ? getMaxHealthyKg(heightCm) : null;
  return { errors, minTarget, maxHealthyKg, input: error ? null : input };
}
