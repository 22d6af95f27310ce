// Distance units. Values are stored in metres and converted for display only.
const METRES_PER_DISTANCE_UNIT = { metric: 1000, imperial: 1609.344 };

/** Returns the length in metres of one kilometre or one mile. */
export function getDistanceUnitM(units) {
  return METRES_PER_DISTANCE_UNIT[units];
}
