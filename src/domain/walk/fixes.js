// Measurements of location fixes. A fix is { timeMs, latitude, longitude, accuracyM, altitudeM,
// altitudeAccuracyM, reportedSpeedMps? }; the accuracies and the altitude can be null.
import { getDistance } from 'geolib';

const MAX_ACCURACY_M = 30;
const STRONG_ACCURACY_M = 12;
const MAX_SIGNAL_AGE_MS = 30000;
const DISTANCE_PRECISION_M = 0.001;

export function measureDistanceM(from, to) {
  return getDistance(from, to, DISTANCE_PRECISION_M);
}

export function measureSpeedMps(fromFix, toFix) {
  return (measureDistanceM(fromFix, toFix) * 1000) / (toFix.timeMs - fromFix.timeMs);
}

/** An invalid fix has a negative accuracy on iOS and 0 on Android. */
export function isFixAccurate({ accuracyM }) {
  return accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;
}

/** Returns 'searching', 'weak' (fixes are discarded), 'fair' or 'strong'. */
export function getSignalQuality(latestFix, nowMs) {
  if (!latestFix || nowMs - latestFix.timeMs > MAX_SIGNAL_AGE_MS) return 'searching';
  if (!isFixAccurate(latestFix)) return 'weak';
  return latestFix.accuracyM <= STRONG_ACCURACY_M ? 'strong' : 'fair';
}
