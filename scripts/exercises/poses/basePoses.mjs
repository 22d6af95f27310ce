// Poses that several exercises share. A pose is { hip, arms, legs } and optionally `lean`, `curl`,
// `nod`, `twist`, `breath` and `pivot`; docs/rules/illustrations.md describes each.
import {
  getDirection,
  movePoint,
  rotatePoint,
  solveTwoBones,
  subtractPoints,
  toDegrees,
} from '../geometry.mjs';
import { BALL_OFFSET, LENGTHS, solveTorso } from '../rig.mjs';
import {
  attachHand,
  bendArm,
  bendLeg,
  pairLimbs,
  plantFoot,
  plantHand,
  positionAnkle,
} from './limbPoses.mjs';

export const ANKLE_HEIGHT = BALL_OFFSET[1];
// Slightly less than thigh plus shin, so that a straight knee is not locked.
export const LEG_REACH = 156.8;
/** The shoulder height with straight arms on the floor, and with the forearms on the floor. */
export const SHOULDER_HEIGHTS = { hands: 109.5, forearms: 63.5 };

export const STANDING = {
  hip: [2, -170.95],
  arms: [bendArm(-4, 14), bendArm(4, 16)],
  legs: pairLimbs(plantFoot(0)),
};

export const SQUAT_TORSO = { hip: [-50, -98], lean: 38, curl: -6, nod: -22 };

export const FRONT_STANDING = {
  hip: [0, -170.9],
  arms: pairLimbs(bendArm(11, -4)),
  legs: pairLimbs(plantFoot(17)),
};

export const FRONT_FEET_APART = {
  ...FRONT_STANDING,
  hip: [0, -169.44],
  legs: pairLimbs(plantFoot(34)),
};

export const HAND_ON_HIP = attachHand('pelvis', [37, -24], -50);
export const SIDE_HANDS_ON_HIPS = pairLimbs(attachHand('pelvis', [-6, -16], 50));

/** On the back with the head towards -x, knees bent and arms on the floor. */
export const SUPINE = {
  hip: [0, -23],
  lean: -90,
  nod: 2,
  arms: pairLimbs(bendArm(76, 12, 2)),
  legs: pairLimbs(plantFoot(92)),
};

export const PRONE = { hip: [0, -25], lean: 88, nod: -6, legs: pairLimbs(bendLeg(-85.2, 0, 64)) };

/** A knee on the floor at x = 0, and the leg pose that lays its shin and instep behind it. */
export const KNEE_POSITION = [0, -14];
export const KNEELING_LEG = { ...positionAnkle([-77, -11], 150), isPlanted: true };

export const QUADRUPED = {
  hip: [0, -94],
  lean: 80,
  nod: -4,
  arms: pairLimbs(plantHand(87)),
  legs: pairLimbs(KNEELING_LEG),
};

export function getAnklePosition({ target, direction }) {
  return subtractPoints(target, rotatePoint(BALL_OFFSET, -direction));
}

export function getShoulderPosition(torso) {
  return solveTorso(torso).chest.position;
}

/** A torso in one line with `pivot`, an ankle or a knee at `hipDistance` from the hip. */
export function alignTorso(pivot, shoulderHeight, hipDistance = LEG_REACH) {
  const lean = toDegrees(Math.acos((shoulderHeight + pivot[1]) / (hipDistance + LENGTHS.spine)));
  return { pivot, lean, hip: movePoint(pivot, 180 - lean, hipDistance), nod: -4 };
}

/** A torso placed by its shoulders, which are also its pivot. */
export function anchorShoulders(shoulder, angles) {
  const shoulderOffset = getShoulderPosition({ ...angles, hip: [0, 0] });
  return { ...angles, pivot: shoulder, hip: subtractPoints(shoulder, shoulderOffset) };
}

/** Both feet on `foot` and the shoulders at `shoulder`, with the hips raised between them. */
export function createPike(foot, shoulder, legReach = LEG_REACH) {
  const pivot = getAnklePosition(foot);
  const lengths = [legReach, LENGTHS.spine];
  const [legDirection] = solveTwoBones({ root: pivot, target: shoulder, lengths, bendSign: 1 });
  const hip = movePoint(pivot, legDirection, legReach);
  return { pivot, hip, lean: 180 - getDirection(hip, shoulder), legs: pairLimbs(foot) };
}

const PLANK_FOOT = plantFoot(0, 70);

export function createPlank(shoulderHeight) {
  return {
    ...alignTorso(getAnklePosition(PLANK_FOOT), shoulderHeight),
    legs: pairLimbs(PLANK_FOOT),
  };
}

export const PLANK_HAND_X = 254;
export const HIGH_PLANK = {
  ...createPlank(SHOULDER_HEIGHTS.hands),
  arms: pairLimbs(plantHand(PLANK_HAND_X)),
};
export const FOREARM_PLANK = {
  ...createPlank(SHOULDER_HEIGHTS.forearms),
  arms: pairLimbs(plantHand(318)),
};
