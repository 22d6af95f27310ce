// Warm-up exercises.
import { createArrowShapes } from '../props.mjs';
import {
  ANKLE_HEIGHT,
  createPike,
  FRONT_FEET_APART,
  FRONT_STANDING,
  HAND_ON_HIP,
  HIGH_PLANK,
  LEG_REACH,
  PLANK_HAND_X,
  STANDING,
} from './basePoses.mjs';
import { alternateSides, createCycle, createRepetition, mirrorPose, moveTo } from './keyframes.mjs';
import {
  attachHand,
  bendArm,
  bendBothArms,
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
  hip: [6, -168.2],
  lean: -19,
  curl: -34,
  arms: [bendArm(192, 38, 8), HAND_ON_HIP],
};

const HANDS_BEHIND_HEAD = [attachHand('head', [0, -8], 232), attachHand('head', [4, -12], 232)];

function createArmCircleKeyframes() {
  const pointArms = (direction) => ({ ...STANDING, arms: bendBothArms(direction, 5) });
  return [
    moveTo(pointArms(90), 0.6, { easing: 'in' }),
    moveTo(pointArms(630), 2.3, { easing: 'linear' }),
    moveTo(pointArms(720), 0.6, { easing: 'out' }),
    moveTo(pointArms(630), 0.6, { easing: 'in' }),
    moveTo(pointArms(90), 2.3, { easing: 'linear' }),
    moveTo(pointArms(0), 0.6, { easing: 'out' }),
  ];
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

function createLegSwingKeyframes() {
  const swingLeg = (leg, lean, armSwing) => ({
    ...STANDING,
    lean,
    nod: -lean,
    arms: [bendArm(-armSwing, 25), bendArm(armSwing, 25)],
    legs: [leg, plantFoot(0)],
  });
  const passing = swingLeg(bendLeg(16, 42, -18), 1, 0);
  return [
    moveTo(swingLeg(bendLeg(66, 6, 4), -5, 35), 0.45, { easing: 'out' }),
    moveTo(passing, 0.45, { easing: 'in' }),
    moveTo(swingLeg(bendLeg(-30, 20, 12), 9, -32), 0.4, { easing: 'out' }),
    moveTo(passing, 0.4, { easing: 'in' }),
  ];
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
    stillProps: [
      ...createArrowShapes('M108 -305 C80 -375 -30 -392', [-86, -326], -40),
      ...createArrowShapes('M-104 -280 Q-112 -200', [-46, -166], 62),
    ],
    still: { ...STANDING, arms: bendBothArms(95, 5) },
    keyframes: createArmCircleKeyframes(),
  },
  'arm-swings': {
    keyframes: alternateSides([
      moveTo(
        { ...STANDING, hip: [0, -169], twist: -3, arms: [bendArm(-55, 8), bendArm(100, 14)] },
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
  'leg-swings': { keyframes: createLegSwingKeyframes() },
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
      { ...FRONT_STANDING, breath: 1, arms: pairLimbs(bendArm(166, 14)) },
      { durationSec: 1.6, holdSec: 0.4 },
    ),
  },
  'good-mornings': {
    keyframes: createRepetition(
      { ...STANDING, hip: [0, -170], arms: HANDS_BEHIND_HEAD },
      { ...STANDING, hip: [-38, -163], lean: 72, curl: -6, nod: -6, arms: HANDS_BEHIND_HEAD },
      { durationSec: 1.5, returnSec: 1.2 },
    ),
  },
  inchworm: createInchworm(),
};
