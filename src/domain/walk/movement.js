// Distinguishes movement from position noise. The fields of a `track` are described in track.js.
import { interpolateCoordinate } from './coordinates';
import { measureDistanceM, measureSpeedMps } from './fixes';

const MIN_NOISE_RADIUS_M = 12;
const MIN_DISPLACEMENT_M = 10;
const DISPLACEMENT_ACCURACY_RATIO = 0.7;
const MIN_STOP_DURATION_MS = 25000;
const MIN_CONFIRMING_SPEED_MPS = 0.8;
const SMOOTHING_TIME_MS = 5000;
const MAX_UNSMOOTHED_SPEED_MPS = 1.6;

function getNoiseRadiusM(firstFix, secondFix) {
  return Math.max(MIN_NOISE_RADIUS_M, firstFix.accuracyM + secondFix.accuracyM);
}

export function isWithinNoiseRadius(firstFix, secondFix) {
  return measureDistanceM(firstFix, secondFix) < getNoiseRadiusM(firstFix, secondFix);
}

/** A low-pass filter for any fix rate. It has no lag at walking speed, which would shorten turns. */
export function smoothFix(previousFix, fix) {
  const weight = Math.max(
    (fix.timeMs - previousFix.timeMs) / SMOOTHING_TIME_MS,
    MAX_UNSMOOTHED_SPEED_MPS / measureSpeedMps(previousFix, fix),
  );
  return weight >= 1 ? fix : { ...fix, ...interpolateCoordinate(previousFix, fix, weight) };
}

/** Returns how much longer the path from anchorFix to smoothedFix is through `viaFix`. */
export function measureDetourM({ anchorFix, smoothedFix }, viaFix) {
  const pathM = measureDistanceM(anchorFix, viaFix) + measureDistanceM(viaFix, smoothedFix);
  return pathM - measureDistanceM(anchorFix, smoothedFix);
}

/**
 * Returns the positions that the anchor moves through: none, smoothedFix, or turnFix and smoothedFix.
 * `dwellMs` is how long the earlier fixes stayed near the anchor. Drift grows with time, so a longer
 * dwell takes a longer detour to be a turn, and a stop takes a longer displacement to end, unless
 * the optional `reportedSpeedMps` confirms the movement.
 */
export function listNextAnchors(track, dwellMs, reportedSpeedMps) {
  const { anchorFix, turnFix, smoothedFix, hasMoved } = track;
  const dwellRatio = Math.min(1, dwellMs / MIN_STOP_DURATION_MS);
  const isMoving = (hasMoved && dwellRatio < 1) || reportedSpeedMps >= MIN_CONFIRMING_SPEED_MPS;
  const minDisplacementM = isMoving
    ? Math.max(MIN_DISPLACEMENT_M, DISPLACEMENT_ACCURACY_RATIO * smoothedFix.accuracyM)
    : getNoiseRadiusM(anchorFix, smoothedFix);
  const hasLeft = (fix) => measureDistanceM(fix, smoothedFix) >= minDisplacementM;
  const hasTurned = hasMoved && measureDetourM(track, turnFix) > minDisplacementM * dwellRatio;

  if (hasTurned && (hasLeft(anchorFix) || hasLeft(turnFix))) return [turnFix, smoothedFix];
  return hasLeft(anchorFix) ? [smoothedFix] : [];
}
