// Leg and glute exercises.
import { createArrowShapes, createChairShapes, createWallShapes } from '../props.mjs';
import { FRONT_HIP_X } from '../rig.mjs';
import {
  anchorShoulders,
  ANKLE_HEIGHT,
  FRONT_STANDING,
  getAnklePosition,
  HAND_ON_HIP,
  KNEELING_LEG,
  LEG_REACH,
  QUADRUPED,
  SIDE_HANDS_ON_HIPS,
  SQUAT_TORSO,
  STANDING,
  SUPINE,
} from './basePoses.mjs';
import { alternateSides, createCycle, createHold, createRepetition, moveTo } from './keyframes.mjs';
import { attachHand, bendArm, bendBothArms, bendLeg, pairLimbs, plantFoot } from './limbPoses.mjs';

const LUNGE_STRIDE = 182;
const HANDS_AT_CHEST = pairLimbs(bendArm(30, -138, -30));

/** A lunge from standing at x = 0, with the front foot at `frontX`. The near leg steps first. */
function createLungeKeyframes(frontX) {
  const createStride = (hipOffset, heelLift, armSwing) => ({
    hip: [frontX + hipOffset[0], hipOffset[1]],
    pivot: [0, -14],
    lean: 4,
    nod: -4,
    arms: [bendArm(-armSwing, 75), bendArm(armSwing, 90)],
    legs: [plantFoot(frontX), plantFoot(frontX - LUNGE_STRIDE, heelLift)],
  });
  const standing = { ...STANDING, pivot: [0, -14], arms: pairLimbs(bendArm(-4, 40)) };
  const contact = createStride([-79, -141], 42, 18);
  return alternateSides([
    moveTo(contact, 0.6),
    moveTo(createStride([-76, -100], 72, 32), 0.65, { holdSec: 0.15 }),
    moveTo(contact, 0.55),
    moveTo(standing, 0.55, { holdSec: 0.15 }),
  ]);
}

function createLunge(frontX, stillProps) {
  const keyframes = createLungeKeyframes(frontX);
  return { handShape: 'fist', keyframes, still: keyframes[1].pose, stillProps };
}

function createBridgeKeyframes(loweredLegs, raisedLegs) {
  const lowered = { ...SUPINE, ...anchorShoulders([-88, -23], { lean: -90 }), legs: loweredLegs };
  const raised = {
    ...SUPINE,
    ...anchorShoulders([-88, -24], { lean: -114, curl: 10, nod: 32 }),
    legs: raisedLegs,
  };
  return createRepetition(lowered, raised, { durationSec: 1, returnSec: 1.2, holdSec: 0.35 });
}

function createSitToStand() {
  const arms = bendBothArms(78, 8);
  const seated = { ...STANDING, hip: [-62, -99], lean: 2, arms };
  const rising = { ...seated, hip: [-44, -122], lean: 36, nod: -20 };
  const leaning = { ...seated, lean: 30, nod: -16 };
  return {
    props: createChairShapes(-40, -1),
    still: rising,
    keyframes: [
      moveTo(leaning, 0.5),
      moveTo(rising, 0.4, { easing: 'in' }),
      moveTo({ ...STANDING, arms }, 0.7, { easing: 'out', holdSec: 0.3 }),
      moveTo(rising, 0.8, { easing: 'in' }),
      moveTo(leaning, 0.5, { easing: 'out' }),
      moveTo(seated, 0.5, { holdSec: 0.3 }),
    ],
  };
}

// The hips follow an arc about the ankle of the straight leg, until the other knee is over its foot.
function createSideLungePose(phase) {
  const footX = 108;
  const shift = Math.sin(phase);
  const hipX = 25 * shift * Math.abs(shift);
  const legSpan = footX - FRONT_HIP_X + Math.abs(hipX);
  return {
    hip: [hipX, -ANKLE_HEIGHT - Math.sqrt(LEG_REACH ** 2 - legSpan ** 2)],
    arms: HANDS_AT_CHEST,
    legs: pairLimbs(plantFoot(footX)),
  };
}

function createCalfRaisePose(phase) {
  const foot = plantFoot(0, 25 * (1 - Math.cos(phase)));
  const [ankleX, ankleY] = getAnklePosition(foot);
  return { hip: [ankleX + 2, ankleY - LEG_REACH], arms: SIDE_HANDS_ON_HIPS, legs: pairLimbs(foot) };
}

const BRIDGE_FOOT = plantFoot(72);
const SUMO_STANCE = { hip: [0, -155], arms: HANDS_AT_CHEST, legs: pairLimbs(plantFoot(80)) };
const ONE_LEG_STANCE = { ...FRONT_STANDING, hip: [-8, -170.8], arms: pairLimbs(HAND_ON_HIP) };

export const LEG_EXERCISES = {
  squat: {
    keyframes: createRepetition(
      STANDING,
      { ...STANDING, ...SQUAT_TORSO, arms: bendBothArms(84, 8) },
      { durationSec: 1.4, returnSec: 1.1 },
    ),
  },
  'sumo-squat': {
    handShape: 'fist',
    view: 'front',
    keyframes: createRepetition(
      SUMO_STANCE,
      { ...SUMO_STANCE, hip: [0, -108] },
      { durationSec: 1.4, returnSec: 1.1 },
    ),
  },
  'forward-lunge': createLunge(LUNGE_STRIDE, createArrowShapes('M212 -56 L', [252, -56], 90)),
  'reverse-lunge': createLunge(0, createArrowShapes('M-122 -62 L', [-166, -62], -90)),
  'side-lunge': {
    view: 'front',
    handShape: 'fist',
    still: createSideLungePose(Math.PI / 2),
    keyframes: createCycle(5.6, createSideLungePose),
  },
  'wall-sit': {
    props: createWallShapes(-103, -1, 270),
    keyframes: createHold({
      ...STANDING,
      hip: [-80, -93],
      nod: 3,
      arms: pairLimbs(attachHand('thigh0', [22, 42], -4)),
    }),
  },
  'calf-raise': {
    props: createArrowShapes('M-34 -14 L', [-34, -56], 180),
    still: createCalfRaisePose(Math.PI),
    keyframes: createCycle(2.2, createCalfRaisePose),
  },
  'glute-bridge': {
    hasMat: true,
    keyframes: createBridgeKeyframes(pairLimbs(BRIDGE_FOOT), pairLimbs(BRIDGE_FOOT)),
  },
  'single-leg-bridge': {
    hasMat: true,
    keyframes: createBridgeKeyframes(
      [bendLeg(143, 3, 20), BRIDGE_FOOT],
      [bendLeg(120, 3, 20), BRIDGE_FOOT],
    ),
  },
  'donkey-kick': {
    hasMat: true,
    keyframes: createRepetition(
      { ...QUADRUPED, legs: [bendLeg(-4, 96, 35), KNEELING_LEG] },
      { ...QUADRUPED, legs: [bendLeg(-88, 90, 2), KNEELING_LEG] },
      { durationSec: 0.8, returnSec: 1 },
    ),
  },
  'standing-side-leg-raise': {
    view: 'front',
    keyframes: createRepetition(
      { ...ONE_LEG_STANCE, legs: [bendLeg(5, 1, 4), plantFoot(17)] },
      {
        ...ONE_LEG_STANCE,
        hip: [-12, -171.6],
        lean: -4,
        curl: 6,
        legs: [bendLeg(42, 1, 12), plantFoot(17)],
      },
      { durationSec: 0.9, returnSec: 1.1 },
    ),
  },
  'chair-sit-to-stand': createSitToStand(),
};
