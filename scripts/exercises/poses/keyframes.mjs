// Constructors of keyframes. A keyframe is { pose, durationSec, holdSec?, easing?, armEasing? }:
// the time to reach the pose from the previous one, and the time to stay in it.
import { FRAME_RATE } from '../timeline.mjs';

const BREATH_SEC = 2;

export function moveTo(pose, durationSec, options) {
  return { pose, durationSec, ...options };
}

/** One repetition: from `start` to `end` in `durationSec`, and back in `returnSec`. */
export function createRepetition(
  start,
  end,
  { durationSec, returnSec = durationSec, holdSec = 0.2 },
) {
  return [moveTo(end, durationSec, { holdSec }), moveTo(start, returnSec, { holdSec })];
}

/** One keyframe per frame, for a movement that is not linear in the pose. `phase` is in radians. */
export function createCycle(durationSec, getPose) {
  const frameCount = Math.round(durationSec * FRAME_RATE);
  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const phase = (2 * Math.PI * (frameIndex + 1)) / frameCount;
    return moveTo(getPose(phase), 1 / FRAME_RATE);
  });
}

/** A held pose that breathes. `inhaleChanges` are applied at the top of the breath. */
export function createHold(pose, inhaleChanges) {
  const inhalePose = { ...pose, nod: (pose.nod ?? 0) - 3, ...inhaleChanges, breath: 1 };
  return [moveTo(pose, BREATH_SEC), moveTo(inhalePose, BREATH_SEC)];
}

// A hand that holds a leg bone, such as shin0, follows that leg to the other side.
function swapTargetBone(arm) {
  return arm.bone ? { ...arm, bone: arm.bone.replace(/[01]$/, (side) => 1 - Number(side)) } : arm;
}

/** The same side-view pose with the near and far limbs exchanged. */
export function swapSides(pose) {
  const { arms, legs, twist = 0 } = pose;
  return {
    ...pose,
    arms: [arms[1], arms[0]].map(swapTargetBone),
    legs: [legs[1], legs[0]],
    twist: -twist,
  };
}

/** The reflection of a front-view pose. */
export function mirrorPose(pose) {
  const { hip, lean = 0, curl = 0, nod = 0 } = pose;
  return { ...swapSides(pose), hip: [-hip[0], hip[1]], lean: -lean, curl: -curl, nod: -nod };
}

/** `keyframes`, followed by the same movement on the other side. */
export function alternateSides(keyframes, convertPose = swapSides) {
  return [
    ...keyframes,
    ...keyframes.map((keyframe) => ({ ...keyframe, pose: convertPose(keyframe.pose) })),
  ];
}
