// The value and time of a weight that the user enters.
import { getDayStartTime, toLocalDate } from '../dates';
import { parseLocalizedNumber } from '../digits';
import { getWeightUnitKg, toDisplayWeight } from '../units';
import { getDisplayWeightLimits, isWeightInRange } from './weightLimits';

/**
 * Parses `text` as kilograms or pounds with one decimal. Returns kilograms, or null when it is not a
 * number in range. Text that still shows `storedKg` returns it, so a change of units causes no drift.
 */
export function parseWeightKg(text, units, storedKg) {
  const value = parseLocalizedNumber(text, { isDecimal: true });
  if (storedKg !== undefined && value === toDisplayWeight(storedKg, units)) return storedKg;
  const unitKg = getWeightUnitKg(units);
  const roundedKg = (Math.round(value * 10) / 10) * unitKg;
  return isWeightInRange(value * unitKg) && isWeightInRange(roundedKg) ? roundedKg : null;
}

/** Moves `kg` by 0.1 of the user's unit, within the limits. `direction` is -1 or 1. */
export function shiftWeightKg(kg, units, direction) {
  const { min, max } = getDisplayWeightLimits(units);
  const value = toDisplayWeight(kg, units) + direction / 10;
  return Math.min(max, Math.max(min, value)) * getWeightUnitKg(units);
}

/** Moves the clock time of `storedTime`, or of `currentTime`, to `date`. Never returns a future time. */
export function getEntryTime({ date, currentTime, storedTime = currentTime }) {
  if (toLocalDate(storedTime) === date) return storedTime;
  const time = getDayStartTime(date);
  time.setHours(
    storedTime.getHours(),
    storedTime.getMinutes(),
    storedTime.getSeconds(),
    storedTime.getMilliseconds(),
  );
  return time > currentTime ? currentTime : time;
}
