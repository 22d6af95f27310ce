// Reduces one sample per frame to a few eased keyframes that stay within a tolerance of the samples.
import { clampNumber, interpolateNumber, roundNumber } from './geometry.mjs';

const LINEAR_EASING = [0.33, 0.67];
// A longer segment can fit where a shorter one failed, so the search continues for this many frames.
const LOOKAHEAD_FRAME_COUNT = 6;

function getBasis(time) {
  return [3 * (1 - time) ** 2 * time, 3 * (1 - time) * time ** 2, time ** 3];
}

/** Evaluates the easing curve with control points (1/3, easing[0]) and (2/3, easing[1]). */
function evaluateEasing(easing, time) {
  const [first, second, last] = getBasis(time);
  return first * easing[0] + second * easing[1] + last;
}

function projectOntoChord(sample, start, end) {
  let dotProduct = 0;
  let squaredLength = 0;
  start.forEach((startValue, index) => {
    dotProduct += (sample[index] - startValue) * (end[index] - startValue);
    squaredLength += (end[index] - startValue) ** 2;
  });
  return squaredLength === 0 ? 0 : dotProduct / squaredLength;
}

// A least-squares fit of the two control values to the progress of each sample along the chord.
function fitEasing(samples) {
  const sums = { firstSquared: 0, cross: 0, secondSquared: 0, firstTarget: 0, secondTarget: 0 };
  samples.forEach((sample, index) => {
    const [first, second, last] = getBasis(index / (samples.length - 1));
    const target = projectOntoChord(sample, samples[0], samples.at(-1)) - last;
    sums.firstSquared += first ** 2;
    sums.cross += first * second;
    sums.secondSquared += second ** 2;
    sums.firstTarget += first * target;
    sums.secondTarget += second * target;
  });
  const determinant = sums.firstSquared * sums.secondSquared - sums.cross ** 2;
  if (determinant < 1e-9) return LINEAR_EASING;
  return [
    sums.firstTarget * sums.secondSquared - sums.secondTarget * sums.cross,
    sums.secondTarget * sums.firstSquared - sums.firstTarget * sums.cross,
  ].map((numerator) => roundNumber(clampNumber(numerator / determinant, 0, 1), 2));
}

function isWithinTolerance(samples, easing, tolerance) {
  const [start, end] = [samples[0], samples.at(-1)];
  return samples.every((sample, sampleIndex) => {
    const progress = evaluateEasing(easing, sampleIndex / (samples.length - 1));
    return sample.every(
      (value, index) =>
        Math.abs(value - interpolateNumber(start[index], end[index], progress)) <= tolerance,
    );
  });
}

function findLongestSegment(samples, startIndex, tolerance) {
  let segment = { endIndex: startIndex + 1, easing: LINEAR_EASING };
  for (let endIndex = startIndex + 2; endIndex < samples.length; endIndex += 1) {
    if (endIndex - segment.endIndex > LOOKAHEAD_FRAME_COUNT) break;
    const segmentSamples = samples.slice(startIndex, endIndex + 1);
    const easing = fitEasing(segmentSamples);
    if (isWithinTolerance(segmentSamples, easing, tolerance)) segment = { endIndex, easing };
  }
  return segment;
}

/**
 * `samples` holds one array of numbers per frame. Returns [{ frameIndex, easing }], where `easing`
 * leads to the next keyframe. A value that stays within `tolerance` gives a single keyframe.
 */
export function reduceKeyframes(samples, tolerance) {
  const isConstant = samples.every((sample) =>
    sample.every((value, index) => Math.abs(value - samples[0][index]) <= tolerance),
  );
  if (isConstant) return [{ frameIndex: 0 }];

  const keyframes = [];
  let frameIndex = 0;
  while (frameIndex < samples.length - 1) {
    const { endIndex, easing } = findLongestSegment(samples, frameIndex, tolerance);
    keyframes.push({ frameIndex, easing });
    frameIndex = endIndex;
  }
  return [...keyframes, { frameIndex }];
}
