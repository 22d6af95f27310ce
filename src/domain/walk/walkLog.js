// The figures of a walk: steps, pace, splits and the saved WalkLog.
import { toLocalDate } from '../dates';
import { estimateStrideM, estimateWalkingKcal } from '../daySummary';
import { getDistanceUnitM } from '../units';
import { getActiveSec, getGapSec, MIN_WALK_DISTANCE_M } from './activeWalk';

const MIN_PACE_DISTANCE_M = 50;

/** Returns { steps, areStepsEstimated }. The stride converts the distance that has no step count. */
export function calculateWalkSteps({ track, pedometerSteps, uncountedDistanceM }, heightCm) {
  const strideM = estimateStrideM(heightCm);
  const steps = pedometerSteps + Math.round(uncountedDistanceM / strideM);
  // A phone in a pushchair or a bag moves without counting steps.
  if (track.distanceM >= MIN_WALK_DISTANCE_M && steps * strideM < track.distanceM / 3) {
    return { steps: Math.round(track.distanceM / strideM), areStepsEstimated: true };
  }
  return { steps, areStepsEstimated: steps > pedometerSteps };
}

/** Returns seconds per kilometre or mile, or null under 50 m. A gap adds no distance, so no time. */
export function calculatePaceSec({ distanceM, activeSec, gapSec = 0 }, units) {
  if (distanceM < MIN_PACE_DISTANCE_M || activeSec <= gapSec) return null;
  return Math.round(((activeSec - gapSec) * getDistanceUnitM(units)) / distanceM);
}

/** Returns [{ endDistanceM, paceSec, isPartial }]: each kilometre or mile, then the remainder. */
export function listSplits({ distanceM, activeSec, gapSec, splitTimes }, units) {
  const unitM = getDistanceUnitM(units);
  const times = splitTimes[units] ?? [];
  if (times.length === 0) return [];

  const splits = times.map((timeSec, index) => ({
    endDistanceM: (index + 1) * unitM,
    paceSec: timeSec - (times[index - 1] ?? 0),
    isPartial: false,
  }));
  const paceSec = calculatePaceSec(
    { distanceM: distanceM - times.length * unitM, activeSec: activeSec - times.at(-1), gapSec },
    units,
  );
  if (paceSec !== null) splits.push({ endDistanceM: distanceM, paceSec, isPartial: true });
  return splits;
}

/** Returns 'morning', 'afternoon', 'evening' or 'night'. */
export function getDayPeriod(time) {
  const hour = time.getHours();
  if (hour < 4 || hour >= 21) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** Returns the WalkLog of a paused `walk`. */
export function buildWalkLog(walk, { weightKg, heightCm }) {
  const { id, intervals, track, splitTimes } = walk;
  const startTime = new Date(intervals[0].startMs);
  // Health Connect needs an end that is later than the start and than every route point.
  const endMs = Math.max(...intervals.map((interval) => interval.endMs)) + 1;
  return {
    id,
    date: toLocalDate(startTime),
    startedAt: startTime.toISOString(),
    endedAt: new Date(endMs).toISOString(),
    activeSec: getActiveSec(walk, endMs),
    gapSec: getGapSec(walk),
    distanceM: track.distanceM,
    kcal: estimateWalkingKcal(track.distanceM, weightKg),
    ...calculateWalkSteps(walk, heightCm),
    splitTimes,
    segmentStarts: track.segmentStarts,
  };
}
