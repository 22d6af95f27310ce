// Unit conversions. Values are stored in metric units at full precision and converted for display.
const METRES_PER_DISTANCE_UNIT = { metric: 1000, imperial: 1609.344 };
const KG_PER_WEIGHT_UNIT = { metric: 1, imperial: 0.45359237 };
const CM_PER_INCH = 2.54;

export const INCHES_PER_FOOT = 12;

/** Returns the length in metres of one kilometre or one mile. */
export function getDistanceUnitM(units) {
  return METRES_PER_DISTANCE_UNIT[units];
}

/** Returns the mass in kilograms of one kilogram or one pound. */
export function getWeightUnitKg(units) {
  return KG_PER_WEIGHT_UNIT[units];
}

/** Returns `kg` in kilograms or pounds, rounded to the one decimal that the user sees. */
export function toDisplayWeight(kg, units) {
  return Math.round((kg / getWeightUnitKg(units)) * 10) / 10;
}

/** Returns { feet, inches }, rounded to a whole inch. */
export function toFeetAndInches(heightCm) {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

export function toHeightCm({ feet, inches }) {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}
