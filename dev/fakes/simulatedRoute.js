// A winding loop in a Riyadh park, for the simulated walk and the generated past walks.
import { computeDestinationPoint } from 'geolib';

const LOOP_CENTRE = { latitude: 24.6665, longitude: 46.7365 };
const MEAN_RADIUS_M = 300;
const INTEGRATION_STEP_M = 5;

function getRadiusM(angle, shape) {
  return MEAN_RADIUS_M * (1 + 0.3 * Math.cos(2 * angle) + 0.2 * Math.sin(5 * angle + shape));
}

/** Returns the coordinate at `distanceM` along the loop. Each `shape` number bends it differently. */
export function getRouteCoordinate(distanceM, shape = 0) {
  let angle = Math.PI;
  for (let remainingM = distanceM; remainingM > 0; remainingM -= INTEGRATION_STEP_M) {
    const radiusM = getRadiusM(angle, shape);
    const radiusSlope = (getRadiusM(angle + 0.01, shape) - radiusM) / 0.01;
    angle += Math.min(remainingM, INTEGRATION_STEP_M) / Math.hypot(radiusM, radiusSlope);
  }
  return computeDestinationPoint(LOOP_CENTRE, getRadiusM(angle, shape), (angle * 180) / Math.PI);
}
