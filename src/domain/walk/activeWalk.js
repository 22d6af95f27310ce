// The state of a walk in progress, as JSON. Each transition returns { walk, points }: the next state
// and the route points that became final.
import { sum } from 'd3-array';
import { getDistanceUnitM } from '../units';
import { addFixToTrack, createTrack, pauseTrack, resumeTrack } from './track';

export const MIN_WALK_DISTANCE_M = 100;
const MIN_WALK_DURATION_SEC = 60;
const MAX_INTERRUPTION_MS = 15 * 60000;

export function createWalk(id, startMs) {
  return {
    id,
    // The recorded time ranges. The last one has a null endMs unless the walk is paused.
    intervals: [{ startMs, endMs: null }],
    track: createTrack(startMs),
    // Seconds with a signal from the start to each whole kilometre and mile.
    splitTimes: { metric: [], imperial: [] },
    pedometerSteps: 0,
    // The distance covered while the pedometer was not counting.
    uncountedDistanceM: 0,
    wasInterrupted: false,
  };
}

/** Returns 'idle' for a null `walk`, else 'recording' or 'paused'. */
export function getWalkStatus(walk) {
  if (!walk) return 'idle';
  return walk.intervals.at(-1).endMs === null ? 'recording' : 'paused';
}

function getActiveMs({ intervals }, nowMs) {
  return sum(intervals, ({ startMs, endMs }) => Math.max(0, (endMs ?? nowMs) - startMs));
}

export function getActiveSec(walk, nowMs) {
  return Math.floor(getActiveMs(walk, nowMs) / 1000);
}

export function getGapSec({ track }) {
  return Math.floor(track.gapMs / 1000);
}

export function isWalkTooShort(walk, nowMs) {
  return (
    walk.track.distanceM < MIN_WALK_DISTANCE_M || getActiveSec(walk, nowMs) < MIN_WALK_DURATION_SEC
  );
}

/** Interpolates the time of each kilometre and mile that was passed since `previousTrack`. */
function extendSplitTimes(walk, previousTrack) {
  const { distanceM, acceptedFix, gapMs } = walk.track;
  const splitTimes = { ...walk.splitTimes };
  for (const units of Object.keys(splitTimes)) {
    const unitM = getDistanceUnitM(units);
    while ((splitTimes[units].length + 1) * unitM <= distanceM) {
      const overshootM = distanceM - (splitTimes[units].length + 1) * unitM;
      const msPerMetre =
        (acceptedFix.timeMs - previousTrack.acceptedFix.timeMs) /
        (distanceM - previousTrack.distanceM);
      const activeMs = getActiveMs(walk, acceptedFix.timeMs - overshootM * msPerMetre);
      splitTimes[units] = [...splitTimes[units], Math.round((activeMs - gapMs) / 1000)];
    }
  }
  return splitTimes;
}

/** Applies one fix to a recording walk. */
export function addFixToWalk(walk, fix, isPedometerCounting = true) {
  const { track, points } = addFixToTrack(walk.track, fix);
  const nextWalk = { ...walk, track };
  const addedDistanceM = track.distanceM - walk.track.distanceM;
  if (addedDistanceM > 0) {
    nextWalk.splitTimes = extendSplitTimes(nextWalk, walk.track);
    if (!isPedometerCounting) nextWalk.uncountedDistanceM += addedDistanceM;
  }
  return { walk: nextWalk, points };
}

export function pauseWalk(walk, nowMs) {
  // The clock can be set back, and the interval must still contain its fixes.
  const endMs = Math.max(nowMs, walk.track.signalTimeMs);
  const { track, points } = pauseTrack(walk.track, endMs);
  const intervals = [...walk.intervals.slice(0, -1), { ...walk.intervals.at(-1), endMs }];
  return { walk: { ...walk, track, intervals }, points };
}

export function resumeWalk(walk, nowMs) {
  const { track, points } = resumeTrack(walk.track, nowMs);
  const intervals = [...walk.intervals, { startMs: nowMs, endMs: null }];
  return { walk: { ...walk, track, intervals, wasInterrupted: false }, points };
}

/** Continues a stored walk in a new process. After a long interruption it pauses at its last fix. */
export function recoverWalk(walk, nowMs) {
  const { signalTimeMs } = walk.track;
  if (getWalkStatus(walk) === 'paused' || nowMs - signalTimeMs <= MAX_INTERRUPTION_MS) {
    return { walk, points: [] };
  }
  return pauseWalk({ ...walk, wasInterrupted: true }, signalTimeMs);
}
