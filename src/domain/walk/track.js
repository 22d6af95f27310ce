// Filters location fixes into a distance and route points, at a constant cost per fix. The exported
// functions return { track, points }: the next state and the route points that became final.
import { greatest } from 'd3-array';
import { isFixAccurate, measureDistanceM, measureSpeedMps } from './fixes';
import { isWithinNoiseRadius, listNextAnchors, measureDetourM, smoothFix } from './movement';

const REST_RADIUS_M = 30;
const MIN_WALKING_SPEED_MPS = 0.25;
const MAX_WALKING_SPEED_MPS = 3;
const MAX_RUNNING_SPEED_MPS = 7;
const CONFIRMATION_FIX_COUNT = 3;
const CONFIRMATION_DURATION_MS = 10000;
const MAX_FIX_INTERVAL_MS = 90000;

const EMPTY_SEGMENT = {
  // Displacement is measured from anchorFix, which moves when smoothedFix is far enough from it.
  anchorFix: null,
  smoothedFix: null,
  acceptedFix: null,
  // The position between anchorFix and smoothedFix that makes the longest detour.
  turnFix: null,
  // Consecutive fixes that are too far from acceptedFix but agree with each other.
  outlierFixes: [],
  speedMps: 0,
  hasMoved: false,
};

export function createTrack(startMs) {
  return {
    ...EMPTY_SEGMENT,
    signalTimeMs: startMs,
    distanceM: 0,
    anchorDistanceM: 0,
    gapMs: 0,
    hasReportedSpeed: false,
    segmentStarts: [],
  };
}

function getSpeedLimitMps(recentSpeedMps) {
  return Math.min(MAX_RUNNING_SPEED_MPS, Math.max(MAX_WALKING_SPEED_MPS, 2 * recentSpeedMps));
}

function toRoutePoint({ timeMs, ...position }) {
  return { time: new Date(timeMs).toISOString(), ...position };
}

function isOutlier({ anchorFix, acceptedFix, outlierFixes, speedMps, hasMoved }, fix) {
  if (!anchorFix || isWithinNoiseRadius(anchorFix, fix)) return false;
  const fixSpeedMps = measureSpeedMps(acceptedFix, fix);
  if (fixSpeedMps > getSpeedLimitMps(speedMps)) return true;
  // Until a segment has moved, its first fix can be the wrong one, so the closer match decides.
  return (
    !hasMoved && outlierFixes.length > 0 && measureSpeedMps(outlierFixes.at(-1), fix) < fixSpeedMps
  );
}

// A function that takes a `draft`, { track, points }, mutates it. Its track is a shallow copy.
function updateTrack(previousTrack, mutateDraft) {
  const draft = { track: { ...previousTrack }, points: [] };
  mutateDraft(draft);
  return draft;
}

function moveAnchor({ track, points }, fix) {
  const { anchorFix } = track;
  if (!track.hasMoved) {
    // 1 ms early, because HealthKit stores times as floating-point seconds.
    track.segmentStarts = [...track.segmentStarts, new Date(anchorFix.timeMs - 1).toISOString()];
    points.push(toRoutePoint(anchorFix));
  }
  points.push(toRoutePoint(fix));
  track.speedMps = measureSpeedMps(anchorFix, fix);
  track.hasMoved = true;
  track.anchorFix = fix;
  track.turnFix = fix;
  track.anchorDistanceM += measureDistanceM(anchorFix, fix);
}

function acceptFix(draft, fix, reportedSpeedMps) {
  const { track } = draft;
  const previousFix = track.smoothedFix;
  track.acceptedFix = fix;
  track.outlierFixes = [];
  if (!previousFix) {
    Object.assign(track, { anchorFix: fix, smoothedFix: fix, turnFix: fix });
    return;
  }

  track.smoothedFix = smoothFix(previousFix, fix);
  track.turnFix = greatest([previousFix, track.turnFix], (viaFix) => measureDetourM(track, viaFix));
  const dwellMs = previousFix.timeMs - track.anchorFix.timeMs;
  const nextAnchors = listNextAnchors(track, dwellMs, reportedSpeedMps);
  for (const nextAnchor of nextAnchors) moveAnchor(draft, nextAnchor);
  if (!track.hasMoved) return;
  // Around the anchor only the farthest fix counts, so drift does not accumulate.
  const distanceM = track.anchorDistanceM + measureDistanceM(track.anchorFix, fix);
  track.distanceM = Math.max(track.distanceM, distanceM);
}

function closeSegment({ track, points }) {
  if (track.hasMoved && track.acceptedFix.timeMs > track.anchorFix.timeMs) {
    points.push(toRoutePoint(track.acceptedFix));
  }
  Object.assign(track, EMPTY_SEGMENT, { anchorDistanceM: track.distanceM });
}

/** Outliers that agree for long enough are a faster pace, a corrected position or a vehicle. */
function resolveOutliers(draft) {
  const { acceptedFix, outlierFixes } = draft.track;
  const speedMps = measureSpeedMps(outlierFixes[0], outlierFixes.at(-1));
  const isOnFoot = speedMps <= MAX_RUNNING_SPEED_MPS;
  const isContinuous = measureSpeedMps(acceptedFix, outlierFixes[0]) <= getSpeedLimitMps(speedMps);
  if (!isOnFoot || !isContinuous) closeSegment(draft);
  if (isOnFoot) outlierFixes.forEach((fix) => acceptFix(draft, fix));
}

function bufferOutlier(draft, fix) {
  const { track } = draft;
  const previousFix = track.outlierFixes.at(-1);
  const agreesWithPrevious =
    previousFix !== undefined &&
    (isWithinNoiseRadius(previousFix, fix) ||
      measureSpeedMps(previousFix, fix) <= MAX_RUNNING_SPEED_MPS);
  track.outlierFixes = agreesWithPrevious ? [...track.outlierFixes, fix] : [fix];

  const isConfirmed =
    track.outlierFixes.length >= CONFIRMATION_FIX_COUNT &&
    fix.timeMs - track.outlierFixes[0].timeMs >= CONFIRMATION_DURATION_MS;
  if (isConfirmed) resolveOutliers(draft);
}

function advanceSignalTime(draft, timeMs) {
  const intervalMs = timeMs - draft.track.signalTimeMs;
  if (intervalMs > MAX_FIX_INTERVAL_MS) {
    draft.track.gapMs += intervalMs;
    closeSegment(draft);
  }
  draft.track.signalTimeMs = timeMs;
}

/**
 * The receiver's own speed does not drift with the position. Without satellites, as indoors, iOS
 * reports -1 and Android 0. Either counts only near the anchor, from a phone that has reported a speed.
 */
function isAtRest({ anchorFix, hasReportedSpeed }, fix, reportedSpeedMps) {
  const isSlow = reportedSpeedMps < MIN_WALKING_SPEED_MPS;
  if (!isSlow || !hasReportedSpeed || !anchorFix) return false;
  return measureDistanceM(anchorFix, fix) < REST_RADIUS_M + fix.accuracyM;
}

export function addFixToTrack(track, { reportedSpeedMps, ...fix }) {
  // signalTimeMs is the time of the latest accurate fix or, before there is one, of the start.
  const isStale = track.anchorFix
    ? fix.timeMs <= track.signalTimeMs
    : fix.timeMs < track.signalTimeMs;
  if (isStale || !isFixAccurate(fix)) return { track, points: [] };

  return updateTrack(track, (draft) => {
    advanceSignalTime(draft, fix.timeMs);
    draft.track.hasReportedSpeed ||= reportedSpeedMps >= MIN_WALKING_SPEED_MPS;
    if (isAtRest(draft.track, fix, reportedSpeedMps)) return;
    if (isOutlier(draft.track, fix)) bufferOutlier(draft, fix);
    else acceptFix(draft, fix, reportedSpeedMps);
  });
}

export function pauseTrack(track, timeMs) {
  return updateTrack(track, (draft) => {
    advanceSignalTime(draft, timeMs);
    closeSegment(draft);
  });
}

export function resumeTrack(track, timeMs) {
  return { track: { ...track, signalTimeMs: timeMs }, points: [] };
}
