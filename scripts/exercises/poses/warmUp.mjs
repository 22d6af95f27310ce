// Warm-up exercises.
import { createArrowShapes } from '../props.mjs';
import { addReflection } from '../shapes.mjs';
import {
  ANKLE_HEIGHT,
  createPike,
  FRONT_FEET_APART,
  FRONT_STANDING,
  HAND_ON_HIP,
  HIGH_PLANK,
  LEG_REACH,
  PLANK_HAND_X,
  SIDE_HANDS_ON_HIPS,
  STANDING,
} from './basePoses.mjs';
import { alternateSides, createCycle, createRepetition, mirrorPose, moveTo } from './keyframes.mjs';
import {
  attachHand,
  bendArm,
  bendLeg,
  pairLimbs,
  plantFoot,
  plantHand,
  positionAnkle,
} from './limbPoses.mjs';

const MARCH_STEP = {
  ...STANDING,
  arms: [bendArm(-38, 75), bendArm(35, 90)],
  legs: [positionAnkle([62, -78], 22), plantFoot(0)],
};
const MARCH_CONTACT = { ...STANDING, hip: [2, -169.5], arms: pairLimbs(bendArm(-2, 80)) };

const KNEE_HUG = {
  ...STANDING,
  lean: -2,
  curl: 10,
  arms: [attachHand('shin0', [-7, 20], 85), attachHand('shin0', [-3, 8], 70)],
  legs: [positionAnkle([58, -132], 38), plantFoot(0)],
};

const SIDE_BEND = {
  ...FRONT_FEET_APART,
  hip: [6, -169.3],
  lean: -21,
  curl: -34,
  arms: [bendArm(192, 38, 8), HAND_ON_HIP],
};

// From the front, a hand that circles about the shoulder's axis rises and falls.
function createArmCirclePose(phase) {
  const arm = bendArm(89 + 15 * Math.sin(phase), 3 - 3 * Math.cos(phase), -6 * Math.cos(phase));
  return { ...FRONT_FEET_APART, arms: pairLimbs(arm) };
}

// The pelvis tilts as it sways, which keeps both knees straight.
function createHipCirclePose(phase) {
  const sway = Math.sin(phase);
  const hipX = 24 * sway;
  const hipHeight = ANKLE_HEIGHT + Math.sqrt(LEG_REACH ** 2 - hipX ** 2) - 0.2;
  return {
    hip: [hipX, -hipHeight],
    lean: -13 * sway,
    curl: -12 * sway,
    nod: 17 * sway,
    breath: Math.cos(phase),
    arms: pairLimbs(HAND_ON_HIP),
    legs: pairLimbs(plantFoot(22)),
  };
}

function createLegSwings() {
  const swingLeg = (leg, lean, armSwing) => ({
    ...STANDING,
    lean,
    nod: -lean,
    arms: [bendArm(-armSwing, 25), bendArm(armSwing, 25)],
    legs: [leg, plantFoot(0)],
  });
  const passing = swingLeg(bendLeg(16, 42, -18), 1, 0);
  const forwardSwing = swingLeg(bendLeg(66, 6, 4), -5, 35);
  const backswing = swingLeg(bendLeg(-30, 20, 12), 9, -32);
  return {
    silhouette: { ...forwardSwing, legs: backswing.legs },
    keyframes: [
      moveTo(forwardSwing, 0.45, { easing: 'out' }),
      moveTo(passing, 0.45, { easing: 'in' }),
      moveTo(backswing, 0.4, { easing: 'out' }),
      moveTo(passing, 0.4, { easing: 'in' }),
    ],
  };
}

function createInchworm() {
  const walkHands = ({ handXs, shoulder, heelLift, legReach, curl }) => ({
    ...createPike(plantFoot(0, heelLift), shoulder, legReach),
    curl,
    nod: -12,
    arms: handXs.map((x) => plantHand(x)),
  });
  const [fold, ...handSteps] = [
    { handXs: [78, 78], shoulder: [62, -106], heelLift: 0, legReach: 148, curl: 36 },
    { handXs: [130, 78], shoulder: [99, -104], heelLift: 5, legReach: 154, curl: 26 },
    { handXs: [130, 180], shoulder: [149, -104], heelLift: 22, curl: 14 },
    { handXs: [222, 180], shoulder: [196, -105], heelLift: 42, curl: 6 },
    { handXs: [222, PLANK_HAND_X], shoulder: [236, -104], heelLift: 62, curl: 0 },
  ].map(walkHands);
  const standing = { ...STANDING, pivot: fold.pivot };

  return {
    hasMat: true,
    still: handSteps[1],
    stillProps: createArrowShapes('M226 -30 L', [276, -30], 90),
    keyframes: [
      moveTo(fold, 1.2),
      ...handSteps.map((pose) => moveTo(pose, 0.45)),
      moveTo(HIGH_PLANK, 0.45, { holdSec: 0.4 }),
      ...[fold, ...handSteps].reverse().map((pose) => moveTo(pose, 0.45)),
      moveTo(standing, 1.2, { holdSec: 0.4 }),
    ],
  };
}

export const WARM_UP_EXERCISES = {
  'march-in-place': {
    handShape: 'fist',
    keyframes: alternateSides([
      moveTo(MARCH_STEP, 0.36, { easing: 'out' }),
      moveTo(MARCH_CONTACT, 0.36, { easing: 'in' }),
    ]),
  },
  'arm-circles': {
    view: 'front',
    props: [
      ...createArrowShapes('M134 -280 C142 -328 176 -326', [178, -266], 6),
      ...createArrowShapes('M178 -248 C176 -188 142 -186', [134, -234], 196),
    ].flatMap(addReflection),
    still: createArmCirclePose(0),
    keyframes: createCycle(1.2, createArmCirclePose),
  },
  'arm-swings': {
    stillProps: [
      ...createArrowShapes('M62 -150 Q116 -176', [128, -246], 172),
      ...createArrowShapes('M-34 -118 Q-70 -122', [-94, -146], -134),
    ],
    keyframes: alternateSides([
      moveTo(
        { ...STANDING, hip: [0, -170.4], twist: -3, arms: [bendArm(-55, 8), bendArm(100, 14)] },
        0.75,
      ),
    ]),
  },
  'side-bends': {
    view: 'front',
    keyframes: alternateSides(
      [
        moveTo(SIDE_BEND, 1.2, { holdSec: 0.4 }),
        moveTo({ ...FRONT_FEET_APART, arms: pairLimbs(HAND_ON_HIP) }, 1.1),
      ],
      mirrorPose,
    ),
  },
  'hip-circles': {
    view: 'front',
    props: [
      ...createArrowShapes('M40 -178 C104 -172 104 -150', [66, -143], -78),
      ...createArrowShapes('M-40 -140 C-104 -146 -104 -168', [-66, -175], 102),
    ],
    still: createHipCirclePose(1),
    keyframes: createCycle(2.6, createHipCirclePose),
  },
  'leg-swings': createLegSwings(),
  'knee-hugs': {
    keyframes: alternateSides([
      moveTo(KNEE_HUG, 0.9, { holdSec: 0.6 }),
      moveTo({ ...STANDING, arms: pairLimbs(bendArm(0, 14)) }, 0.8, { holdSec: 0.1 }),
    ]),
  },
  'overhead-reach': {
    view: 'front',
    keyframes: createRepetition(
      FRONT_STANDING,
      { ...FRONT_STANDING, breath: 1, arms: pairLimbs(bendArm(172, 35, -14)) },
      { durationSec: 1.6, holdSec: 0.4 },
    ),
  },
  'good-mornings': {
    keyframes: createRepetition(
      { ...STANDING, hip: [0, -170], arms: SIDE_HANDS_ON_HIPS },
      { ...STANDING, hip: [-38, -163], lean: 72, curl: -6, nod: -6, arms: SIDE_HANDS_ON_HIPS },
      { durationSec: 1.5, returnSec: 1.2 },
    ),
  },
  inchworm: createInchworm(),
};
