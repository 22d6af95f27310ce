// The ranges of the weight and weight plan inputs.
import { getWeightUnitKg } from '../units';

export const WEIGHT_LIMITS_KG = { min: 30, max: 300 };
export const HEIGHT_LIMITS_CM = { min: 120, max: 230 };
export const WEEKLY_PACES_KG = [0.25, 0.5, 0.75];
export const EARLIEST_WEIGHT_DATE = '2000-01-01';
// Absorbs floating-point error where a value is rounded up or compared with a limit.
export const ROUNDING_TOLERANCE = 1e-6;

export function isWeightInRange(kg) {
  return kg >= WEIGHT_LIMITS_KG.min && kg <= WEIGHT_LIMITS_KG.max;
}

/** Returns the lowest weight with one decimal, in kilograms or pounds, that is at least `kg`. */
export function toDisplayMinimum(kg, units) {
  return Math.ceil((kg / getWeightUnitKg(units)) * 10 - ROUNDING_TOLERANCE) / 10;
}

/** Returns WEIGHT_LIMITS_KG in kilograms or pounds, rounded inward to one decimal. */
export function getDisplayWeightLimits(units) {
  return {
    min: toDisplayMinimum(WEIGHT_LIMITS_KG.min, units),
    max: Math.floor((WEIGHT_LIMITS_KG.max / getWeightUnitKg(units)) * 10) / 10,
  };
}
