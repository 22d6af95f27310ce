// Stretches. Most are holds that ease off on the in-breath and deepen on the out-breath.
import { movePoint } from '../geometry.mjs';
import { createWallShapes } from '../props.mjs';
import { LENGTHS } from '../rig.mjs';
import {
  getAnklePosition,
  KNEE_POSITION,
  KNEELING_LEG,
  LEG_REACH,
  PRONE,
  QUADRUPED,
  SIDE_HANDS_ON_HIPS,
  STANDING,
  SUPINE,
} from './basePoses.mjs';
import { createHold, createRepetition, moveTo } from './keyframes.mjs';
import {
  attachHand,
  bendBothArms,
  bendLeg,
  pairLimbs,
  plantFoot,
  plantHand,
  plantHandsOnWall,
} from './limbPoses.mjs';

/** The hip of a kneeling figure whose thigh tilts `tilt` degrees forward of vertical. */
function createKneelingHip(tilt) {
  return { pivot: KNEE_POSITION, hip: movePoint(KNEE_POSITION, 180 - tilt, LENGTHS.thigh) };
}

function createQuadStretch() {
  const wallX = 104;
  const pose = {
    ...STANDING,
    lean: 3,
    arms: [attachHand('foot0', [4, 7], 190), plantHandsOnWall(wallX, -240)[1]],
    legs: [bendLeg(-10, 144, 40), plantFoot(0)],
  };
  return {
    props: createWallShapes(wallX, 1),
    keyframes: createHold(pose, { legs: [bendLeg(-5, 147, 40), plantFoot(0)] }),
  };
}

function createCalfStretch() {
  const wallX = 205;
  const rearFoot = plantFoot(0);
  const pivot = getAnklePosition(rearFoot);
  const leanForward = (lean) => ({
    pivot,
    hip: movePoint(pivot, 180 - lean, LEG_REACH),
    lean: lean - 6,
    nod: -12,
    arms: plantHandsOnWall(wallX, -232),
    legs: [rearFoot, plantFoot(118)],
  });
  return {
    props: createWallShapes(wallX, 1),
    keyframes: createHold(leanForward(31), leanForward(27)),
  };
}

function createCobraKeyframes() {
  const arms = pairLimbs(plantHand(86));
  const lowered = { ...PRONE, lean: 82, curl: -14, arms };
  const raised = { ...PRONE, lean: 43, curl: -66, nod: -8, arms };
  return [
    moveTo(raised, 1.8),
    moveTo({ ...raised, lean: 41, curl: -70, breath: 1 }, 1.8),
    moveTo(raised, 1.8),
    moveTo(lowered, 1.6, { holdSec: 0.5 }),
  ];
}

export const STRETCHING_EXERCISES = {
  'forward-fold': {
    keyframes: createHold(
      { ...STANDING, hip: [-20, -168.6], lean: 117, curl: 44, nod: 10, arms: bendBothArms(-14, 8) },
      { lean: 110, curl: 38, arms: bendBothArms(-10, 8) },
    ),
  },
  'quad-stretch': createQuadStretch(),
  'hip-flexor-stretch': {
    hasMat: true,
    keyframes: createHold(
      {
        ...createKneelingHip(26),
        arms: [SIDE_HANDS_ON_HIPS[0], attachHand('thigh1', [21, 40], -4)],
        legs: [KNEELING_LEG, plantFoot(121)],
      },
      createKneelingHip(14),
    ),
  },
  'calf-stretch': createCalfStretch(),
  'seated-hamstring-stretch': {
    hasMat: true,
    keyframes: createHold(
      {
        hip: [0, -24],
        lean: 36,
        curl: 26,
        nod: -8,
        arms: pairLimbs(attachHand('shin0', [18, 54], -10)),
        legs: pairLimbs(bendLeg(88, 4, 2)),
      },
      { lean: 29, curl: 20, arms: pairLimbs(attachHand('shin0', [19, 41], -10)) },
    ),
  },
  'child-pose': {
    hasMat: true,
    keyframes: createHold(
      {
        ...createKneelingHip(-60),
        lean: 95,
        curl: 46,
        nod: -8,
        arms: pairLimbs(plantHand(109)),
        legs: pairLimbs(KNEELING_LEG),
      },
      { lean: 93.5, curl: 50, nod: -7 },
    ),
  },
  'cobra-stretch': { hasMat: true, keyframes: createCobraKeyframes() },
  'cat-cow': {
    hasMat: true,
    keyframes: createRepetition(
      { ...QUADRUPED, curl: -46, nod: -16, breath: 1 },
      { ...QUADRUPED, curl: 68, nod: 22 },
      { durationSec: 2, holdSec: 0.5 },
    ),
  },
  'knees-to-chest': {
    hasMat: true,
    keyframes: createHold(
      {
        ...SUPINE,
        hip: [0, -29],
        lean: -94,
        curl: 12,
        nod: 0,
        arms: [attachHand('shin0', [-8, 16], 85), attachHand('shin1', [-5, 4], 70)],
        legs: pairLimbs(bendLeg(230, 135, 30)),
      },
      { nod: 0, legs: pairLimbs(bendLeg(222, 131, 30)) },
    ),
  },
};
