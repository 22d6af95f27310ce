// Interpolates the keyframes of an exercise into one skeleton per frame.
import {
  getDirection,
  getDistance,
  interpolateNumber,
  interpolateVector,
  movePoint,
  unwrapAngle,
} from './geometry.mjs';
import { buildSkeleton, reachTarget, resolveTarget, solvePose } from './rig.mjs';

export const FRAME_RATE = 30;

const TORSO_FIELDS = ['lean', 'curl', 'nod', 'twist', 'breath'];
const STEP_HEIGHT_RATIO = 0.22;
const MAX_STEP_HEIGHT = 20;
const EASINGS = {
  inOut: (time) => (1 - Math.cos(Math.PI * time)) / 2,
  in: (time) => 1 - Math.cos((Math.PI * time) / 2),
  out: (time) => Math.sin((Math.PI * time) / 2),
  linear: (time) => time,
};

function interpolateAngle(from, to, progress) {
  return interpolateNumber(from, unwrapAngle(to, from), progress);
}

// Between two poses that have a pivot, the hip follows an arc, which keeps straight limbs straight.
function interpolateHip(from, to, progress) {
  if (!from.pivot || !to.pivot) return interpolateVector(from.hip, to.hip, progress);
  return movePoint(
    interpolateVector(from.pivot, to.pivot, progress),
    interpolateAngle(getDirection(from.pivot, from.hip), getDirection(to.pivot, to.hip), progress),
    interpolateNumber(getDistance(from.pivot, from.hip), getDistance(to.pivot, to.hip), progress),
  );
}

// A hand or foot that moves from one contact to another lifts on the way.
function interpolateTarget(limbPoses, limb, progress) {
  const [from, to] = limbPoses.map((limbPose) => resolveTarget(limbPose, limb));
  const [x, y] = interpolateVector(from.target, to.target, progress);
  const stepHeight = limbPoses.every((limbPose) => limbPose.isPlanted)
    ? Math.min(MAX_STEP_HEIGHT, getDistance(from.target, to.target) * STEP_HEIGHT_RATIO)
    : 0;
  return {
    target: [x, y - stepHeight * Math.sin(Math.PI * progress)],
    direction: interpolateAngle(from.direction, to.direction, progress),
  };
}

// Interpolates the flexion of each joint, so that an elbow or knee never turns the long way round.
function interpolateJoints(start, end, progress) {
  const unwrappedEnd = [];
  end.forEach((direction, index) => {
    const parentTravel = index === 0 ? 0 : unwrappedEnd[index - 1] - start[index - 1];
    unwrappedEnd.push(unwrapAngle(direction, start[index] + parentTravel));
  });
  return interpolateVector(start, unwrappedEnd, progress);
}

function interpolateLimb({ poses, view, limb, progress }) {
  const { limbName, side } = limb;
  const [from, to] = poses.map((pose) => pose[limbName][side]);
  if (from.target && to.target) {
    return reachTarget(interpolateTarget([from, to], limb, progress), limb);
  }
  if (from.directions && to.directions) {
    return interpolateVector(from.directions, to.directions, progress);
  }
  const [start, end] = poses.map((pose) => solvePose(pose, view).directions[limbName][side]);
  return interpolateJoints(start, end, progress);
}

function interpolatePoses({ poses, view, bodyProgress, armProgress }) {
  const [from, to] = poses;
  const torso = { hip: interpolateHip(from, to, bodyProgress) };
  for (const field of TORSO_FIELDS) {
    torso[field] = interpolateNumber(from[field] ?? 0, to[field] ?? 0, bodyProgress);
  }
  return buildSkeleton(torso, view, (limb) => {
    const progress = limb.limbName === 'arms' ? armProgress : bodyProgress;
    return interpolateLimb({ poses, view, limb, progress });
  });
}

/**
 * Returns [{ skeleton, poses }], where `poses` are the two poses that the frame lies between. The
 * loop starts and ends at the pose of the last keyframe, so the first and last frames are equal.
 */
export function sampleFrames({ keyframes, view }) {
  let previousPose = keyframes.at(-1).pose;
  const frames = [{ skeleton: solvePose(previousPose, view), poses: [previousPose, previousPose] }];

  for (const {
    pose,
    durationSec,
    holdSec = 0,
    easing = 'inOut',
    armEasing = easing,
  } of keyframes) {
    const poses = [previousPose, pose];
    const moveFrameCount = Math.round(durationSec * FRAME_RATE);
    const frameCount = moveFrameCount + Math.round(holdSec * FRAME_RATE);
    for (let frameNumber = 1; frameNumber <= frameCount; frameNumber += 1) {
      const time = Math.min(1, frameNumber / moveFrameCount);
      const [bodyProgress, armProgress] = [EASINGS[easing](time), EASINGS[armEasing](time)];
      frames.push({
        skeleton: interpolatePoses({ poses, view, bodyProgress, armProgress }),
        poses,
      });
    }
    previousPose = pose;
  }
  return frames;
}
