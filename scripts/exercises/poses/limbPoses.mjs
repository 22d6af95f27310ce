// Constructors of limb poses. A limb pose has either `directions` (forward kinematics) or a
// `target` (inverse kinematics). Directions are in world space; in the front view +x is outwards.
import { addPoints, rotatePoint } from '../geometry.mjs';
import { BALL_OFFSET, FAR_OFFSET_X } from '../rig.mjs';

// The distance from the wrist to a surface on which the palm rests.
const PALM_DEPTH = 6;

export function bendArm(direction, elbowFlexion = 0, wristFlexion = 0) {
  const forearmDirection = direction + elbowFlexion;
  return { directions: [direction, forearmDirection, forearmDirection + wristFlexion] };
}

export function bendLeg(direction, kneeFlexion = 0, plantarFlexion = 0) {
  const shinDirection = direction - kneeFlexion;
  return { directions: [direction, shinDirection, shinDirection - plantarFlexion] };
}

/** A foot on the floor whose ankle is at `x` when flat. `heelLift` rotates it about its ball. */
export function plantFoot(x, heelLift = 0) {
  return { target: [x + BALL_OFFSET[0], 0], direction: -heelLift, isPlanted: true };
}

export function positionAnkle(position, footRotation) {
  return {
    target: addPoints(position, rotatePoint(BALL_OFFSET, footRotation)),
    direction: -footRotation,
  };
}

export function plantHand(x, surfaceHeight = 0) {
  return { target: [x, -surfaceHeight - PALM_DEPTH], direction: 90, isPlanted: true };
}

/** Both palms on a wall. The far hand is a little higher, so that it shows behind the near one. */
export function plantHandsOnWall(wallX, y) {
  const x = wallX - PALM_DEPTH;
  return [
    [x, y],
    [x - FAR_OFFSET_X, y - 7],
  ].map((target) => ({ target, direction: 180, isPlanted: true }));
}

/** A wrist at `target` in the space of `bone`, with the fingers pointing in `direction`. */
export function attachHand(bone, target, direction) {
  return { bone, target, direction };
}

export function pairLimbs(limbPose) {
  return [limbPose, limbPose];
}

/** Both arms in one pose in the side view, with the far arm turned just enough to show. */
export function bendBothArms(direction, elbowFlexion) {
  return [bendArm(direction, elbowFlexion), bendArm(direction + 6, elbowFlexion)];
}
