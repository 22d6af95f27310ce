// Cardio exercises.
import { createArrowShapes } from '../props.mjs';
import {
  anchorShoulders,
  createPike,
  FRONT_STANDING,
  getShoulderPosition,
  HIGH_PLANK,
  SQUAT_TORSO,
  STANDING,
} from './basePoses.mjs';
import { alternateSides, mirrorPose, moveTo } from './keyframes.mjs';
import {
  bendArm,
  bendBothArms,
  bendLeg,
  pairLimbs,
  plantFoot,
  positionAnkle,
} from './limbPoses.mjs';

function createJumpingJacks() {
  const closed = { ...FRONT_STANDING, hip: [0, -170.7] };
  const airborne = {
    hip: [0, -184],
    arms: pairLimbs(bendArm(85, 12)),
    legs: pairLimbs(positionAnkle([44, -30.5], 8)),
  };
  const open = {
    hip: [0, -161.3],
    arms: pairLimbs(bendArm(152, 38)),
    legs: pairLimbs(plantFoot(66)),
  };
  return {
    view: 'front',
    still: { ...open, arms: pairLimbs(bendArm(132, 18)) },
    keyframes: [open, closed].flatMap((pose) => [
      moveTo(airborne, 0.27, { easing: 'out', armEasing: 'in' }),
      moveTo(pose, 0.27, { easing: 'in', armEasing: 'out' }),
    ]),
  };
}

/** Running in place: the body rises while `raisedLeg` lifts, and both feet meet at the bottom. */
function createRunKeyframes({ raisedLeg, lean, armSwing }) {
  const flight = {
    hip: [10, -187],
    lean,
    nod: -lean,
    arms: [bendArm(-armSwing, 85), bendArm(armSwing, 95)],
    legs: [raisedLeg, positionAnkle([6, -32], 35)],
  };
  const landing = {
    ...flight,
    hip: [8, -170],
    arms: pairLimbs(bendArm(0, 90)),
    legs: pairLimbs(plantFoot(0, 18)),
  };
  return alternateSides([
    moveTo(flight, 0.23, { easing: 'out' }),
    moveTo(landing, 0.23, { easing: 'in' }),
  ]);
}

/** Take-off, flight and touchdown of a vertical jump with the feet at `x`. */
function createJumpKeyframes(x, { takeOffArm, flightArm }) {
  const extended = {
    hip: [x + 8, -177],
    lean: 6,
    nod: -4,
    arms: bendBothArms(takeOffArm, 14),
    legs: pairLimbs(plantFoot(x, 35)),
  };
  const flight = {
    hip: [x + 10, -210],
    arms: bendBothArms(flightArm, 8),
    legs: pairLimbs(positionAnkle([x + 8, -55], 48)),
  };
  return [
    moveTo(extended, 0.33, { easing: 'in' }),
    moveTo(flight, 0.23, { easing: 'out' }),
    moveTo(extended, 0.23, { easing: 'in' }),
  ];
}

function createSquatJump() {
  const squat = { ...STANDING, ...SQUAT_TORSO, arms: bendBothArms(50, 70) };
  const jumpKeyframes = createJumpKeyframes(0, { takeOffArm: -20, flightArm: -38 });
  return {
    still: squat,
    stillProps: createArrowShapes('M146 -60 L', [146, -210], 180),
    keyframes: [...jumpKeyframes, moveTo(squat, 0.7, { easing: 'out', holdSec: 0.5 })],
  };
}

function createBurpee() {
  const footX = 178;
  const { arms } = HIGH_PLANK;
  const plank = { ...HIGH_PLANK, pivot: getShoulderPosition(HIGH_PLANK) };
  const crouch = {
    ...anchorShoulders([238, -106], { lean: 72, curl: 24, nod: -24 }),
    arms,
    legs: pairLimbs(plantFoot(footX, 24)),
  };
  const standing = {
    ...STANDING,
    hip: [footX + 2, STANDING.hip[1]],
    legs: pairLimbs(plantFoot(footX)),
  };
  const landing = { ...standing, hip: [footX - 16, -152], lean: 16, arms: bendBothArms(30, 20) };
  const kick = {
    ...anchorShoulders([250, -108], { lean: 102, curl: 12, nod: -22 }),
    arms,
    legs: pairLimbs(positionAnkle([100, -56], 75)),
  };
  const jumpKeyframes = createJumpKeyframes(footX, { takeOffArm: 115, flightArm: 160 });
  return {
    hasMat: true,
    still: { ...jumpKeyframes[1].pose, arms: bendBothArms(128, 14) },
    silhouette: plank,
    keyframes: [
      moveTo(crouch, 0.7, { holdSec: 0.15 }),
      moveTo(kick, 0.27, { easing: 'in' }),
      moveTo(plank, 0.27, { easing: 'out', holdSec: 0.6 }),
      moveTo(kick, 0.27, { easing: 'in' }),
      moveTo(crouch, 0.27, { easing: 'out', holdSec: 0.3 }),
      ...jumpKeyframes,
      moveTo(landing, 0.27, { easing: 'out' }),
      moveTo(standing, 0.4, { holdSec: 0.2 }),
    ],
  };
}

function createMountainClimber() {
  const rearFoot = plantFoot(4, 70);
  const shoulder = [252, -109];
  const torso = {
    ...createPike(rearFoot, shoulder),
    pivot: shoulder,
    nod: -8,
    arms: HIGH_PLANK.arms,
  };
  const passing = {
    ...torso,
    ...anchorShoulders(shoulder, { lean: 100 }),
    nod: -18,
    legs: pairLimbs(positionAnkle([72, -40], 72)),
  };
  const kneeDrive = { ...torso, legs: [positionAnkle([152, -46], 90), rearFoot] };
  return {
    hasMat: true,
    still: kneeDrive,
    keyframes: alternateSides([
      moveTo(passing, 0.2, { easing: 'in' }),
      moveTo(kneeDrive, 0.2, { easing: 'out', holdSec: 0.1 }),
    ]),
  };
}

// The weight stays on the standing leg, and the other foot taps the floor.
function createStepJacks() {
  const standingFoot = FRONT_STANDING.legs[1];
  const stepping = {
    hip: [-2, -170.6],
    arms: pairLimbs(bendArm(80, 12)),
    legs: [bendLeg(19, 6, 10), standingFoot],
  };
  const open = {
    hip: [7, -163],
    lean: 3,
    curl: -8,
    arms: pairLimbs(bendArm(150, 32)),
    legs: [plantFoot(80, 26), standingFoot],
  };
  const keyframes = [open, FRONT_STANDING].flatMap((pose) => [
    moveTo(stepping, 0.3, { easing: 'in' }),
    moveTo(pose, 0.3, { easing: 'out' }),
  ]);
  return {
    view: 'front',
    still: { ...open, arms: pairLimbs(bendArm(108, 16)) },
    stillProps: createArrowShapes('M108 -64 L', [152, -64], 90),
    keyframes: alternateSides(keyframes, mirrorPose),
  };
}

function createShadowBoxing() {
  const guardArms = [bendArm(24, 136), bendArm(42, 112)];
  const punch = bendArm(88, 10, -6);
  const guard = {
    hip: [0, -160],
    lean: 6,
    curl: 8,
    nod: -4,
    arms: guardArms,
    legs: [plantFoot(-50, 16), plantFoot(38)],
  };
  const jab = { ...guard, hip: [5, -159], lean: 9, twist: -7, arms: [guardArms[0], punch] };
  const cross = {
    ...guard,
    hip: [10, -159],
    lean: 12,
    nod: -9,
    twist: 8,
    arms: [punch, bendArm(30, 128)],
    legs: [plantFoot(-50, 36), guard.legs[1]],
  };
  return {
    handShape: 'fist',
    keyframes: [jab, cross].flatMap((pose) => [
      moveTo(pose, 0.27, { holdSec: 0.07 }),
      moveTo(guard, 0.33, { holdSec: 0.17 }),
    ]),
  };
}

export const CARDIO_EXERCISES = {
  'jumping-jacks': createJumpingJacks(),
  'high-knees': {
    handShape: 'fist',
    keyframes: createRunKeyframes({
      raisedLeg: positionAnkle([72, -116], 32),
      lean: 2,
      armSwing: 45,
    }),
  },
  'butt-kicks': {
    handShape: 'fist',
    keyframes: createRunKeyframes({ raisedLeg: bendLeg(-6, 146, 26), lean: 7, armSwing: -32 }),
  },
  'squat-jump': createSquatJump(),
  burpee: createBurpee(),
  'mountain-climber': createMountainClimber(),
  'step-jacks': createStepJacks(),
  'shadow-boxing': createShadowBoxing(),
};
