// The area that a map shows, and its projection and scale. A region is { latitude, longitude,
// latitudeDelta, longitudeDelta }: a centre and two spans, in degrees.
import { tickStep } from 'd3-array';
import { getDistanceUnitM } from '../units';
import { wrapLongitude } from './coordinates';

const METRES_PER_DEGREE = 111320;
const MIN_SPAN_M = 240;
const PADDING_RATIO = 1.25;
const SHORT_UNIT_M = { metric: 1, imperial: 0.3048 };

function getMetresPerLongitudeDegree(latitude) {
  return METRES_PER_DEGREE * Math.cos((latitude * Math.PI) / 180);
}

/**
 * `bounds` is { south, north, west, east }, or null when it contains nothing. Across the 180th
 * meridian, west is below -180 or east is above 180.
 */
export function extendBounds(bounds, coordinate) {
  const { latitude } = coordinate;
  const longitude = wrapLongitude(coordinate.longitude, bounds?.west);
  return {
    south: Math.min(latitude, bounds?.south ?? latitude),
    north: Math.max(latitude, bounds?.north ?? latitude),
    west: Math.min(longitude, bounds?.west ?? longitude),
    east: Math.max(longitude, bounds?.east ?? longitude),
  };
}

/** Returns the region around `bounds` and `position`, or null when both are null. */
export function fitRegion(bounds, position) {
  if (!bounds && !position) return null;
  const { south, north, west, east } = position ? extendBounds(bounds, position) : bounds;
  const latitude = (south + north) / 2;
  return {
    latitude,
    longitude: wrapLongitude((west + east) / 2),
    latitudeDelta: Math.max((north - south) * PADDING_RATIO, MIN_SPAN_M / METRES_PER_DEGREE),
    longitudeDelta: Math.max(
      (east - west) * PADDING_RATIO,
      MIN_SPAN_M / getMetresPerLongitudeDegree(latitude),
    ),
  };
}

/**
 * Fits `region` into a view, at one scale for both axes. projectCoordinate returns [x, y] in points
 * from the centre of the view, with north up.
 */
export function createProjection(region, { width, height }) {
  const metresPerLongitudeDegree = getMetresPerLongitudeDegree(region.latitude);
  const metresPerPoint = Math.max(
    (region.longitudeDelta * metresPerLongitudeDegree) / width,
    (region.latitudeDelta * METRES_PER_DEGREE) / height,
  );
  return {
    metresPerPoint,
    projectCoordinate: ({ latitude, longitude }) => [
      (wrapLongitude(longitude - region.longitude) * metresPerLongitudeDegree) / metresPerPoint,
      ((region.latitude - latitude) * METRES_PER_DEGREE) / metresPerPoint,
    ],
  };
}

/**
 * Returns the round length nearest to `targetLengthM` as { value, unitSize, lengthM }. `unitSize` is
 * 'short' for metres or feet, and 'long' for kilometres or miles.
 */
export function chooseScaleLength(targetLengthM, units) {
  const unitSize = targetLengthM < getDistanceUnitM(units) * 0.7 ? 'short' : 'long';
  const unitM = unitSize === 'short' ? SHORT_UNIT_M[units] : getDistanceUnitM(units);
  const value = Math.max(1, tickStep(0, targetLengthM / unitM, 1));
  return { value, unitSize, lengthM: value * unitM };
}
