// Upper-body exercises.
import { createArrowShapes, createChairShapes, createWallShapes, SEAT_HEIGHT } from '../props.mjs';
import { addReflection } from '../shapes.mjs';
import {
  alignTorso,
  createPike,
  createPlank,
  FOREARM_PLANK,
  FRONT_FEET_APART,
  getAnklePosition,
  HIGH_PLANK,
  KNEE_POSITION,
  SHOULDER_HEIGHTS,
} from './basePoses.mjs';
import { alternateSides, createRepetition, moveTo } from './keyframes.mjs';
import {
  attachHand,
  bendArm,
  pairLimbs,
  plantFoot,
  plantHand,
  plantHandsOnWall,
  positionAnkle,
} from './limbPoses.mjs';

const PRESS_TEMPO = { durationSec: 1.5, returnSec: 1.1 };

/** A push-up with the body in one line from `pivot`. `shoulderHeights` is [top, bottom]. */
function createPushUp({ leg, arms, shoulderHeights, pivot = getAnklePosition(leg), hipDistance }) {
  const createPose = (shoulderHeight) => ({
    ...alignTorso(pivot, shoulderHeight, hipDistance),
    arms,
    legs: pairLimbs(leg),
  });
  const [topHeight, bottomHeight] = shoulderHeights;
  return {
    still: createPose(topHeight - (topHeight - bottomHeight) / 4),
    keyframes: createRepetition(createPose(topHeight), createPose(bottomHeight), PRESS_TEMPO),
  };
}

function createPikePose(shoulder, nod) {
  return { ...createPike(plantFoot(0, 42), shoulder), nod, arms: pairLimbs(plantHand(172)) };
}

function createDipPose(hip, lean) {
  const arms = pairLimbs(plantHand(-19, SEAT_HEIGHT));
  return { hip, lean, nod: -lean, arms, legs: pairLimbs(plantFoot(122)) };
}

const [PLANTED_HAND] = HIGH_PLANK.arms;
const [PLANTED_FOREARM] = FOREARM_PLANK.arms;
const HALF_RAISED_PLANK = { ...createPlank(72), twist: -8, arms: [PLANTED_HAND, PLANTED_FOREARM] };
const PRESS_START = { ...FRONT_FEET_APART, arms: pairLimbs(bendArm(52, 126)) };

export const UPPER_BODY_EXERCISES = {
  'push-up': {
    hasMat: true,
    ...createPushUp({
      leg: HIGH_PLANK.legs[0],
      arms: HIGH_PLANK.arms,
      shoulderHeights: [SHOULDER_HEIGHTS.hands, 50],
    }),
  },
  'knee-push-up': {
    hasMat: true,
    ...createPushUp({
      leg: positionAnkle([-70, -46], 160),
      pivot: KNEE_POSITION,
      hipDistance: 80,
      arms: pairLimbs(plantHand(144)),
      shoulderHeights: [SHOULDER_HEIGHTS.hands, 55],
    }),
  },
  'wall-push-up': {
    props: createWallShapes(160, 1),
    ...createPushUp({
      leg: plantFoot(0),
      arms: plantHandsOnWall(160, -238),
      shoulderHeights: [253.2, 238.5],
    }),
  },
  'incline-push-up': {
    props: [...createWallShapes(334, 1, 250), ...createChairShapes(252, 1)],
    ...createPushUp({
      leg: plantFoot(0, 55),
      arms: pairLimbs(plantHand(258, SEAT_HEIGHT)),
      shoulderHeights: [177, 138],
    }),
  },
  'pike-push-up': {
    hasMat: true,
    still: createPikePose([160, -94], -8),
    keyframes: createRepetition(
      createPikePose([141, -104.5], -4),
      createPikePose([186, -70], -10),
      PRESS_TEMPO,
    ),
  },
  'chair-dip': {
    props: createChairShapes(0, -1),
    keyframes: createRepetition(
      createDipPose([27, -97], -11),
      createDipPose([27, -66], -4),
      PRESS_TEMPO,
    ),
  },
  'shoulder-taps': {
    hasMat: true,
    keyframes: alternateSides(
      createRepetition(
        HIGH_PLANK,
        { ...HIGH_PLANK, arms: [attachHand('chest', [27, -8], 285), PLANTED_HAND] },
        { durationSec: 0.5, holdSec: 0.15 },
      ),
    ),
  },
  'plank-up-down': {
    stillProps: [
      ...createArrowShapes('M200 -130 L', [200, -166], 180),
      ...createArrowShapes('M200 -130 L', [200, -100], 0),
    ],
    hasMat: true,
    keyframes: alternateSides([
      moveTo(HALF_RAISED_PLANK, 0.6),
      moveTo(HIGH_PLANK, 0.7, { holdSec: 0.25 }),
      moveTo(HALF_RAISED_PLANK, 0.7),
      moveTo(FOREARM_PLANK, 0.6, { holdSec: 0.25 }),
    ]),
  },
  'overhead-press': {
    view: 'front',
    handShape: 'fist',
    stillProps: createArrowShapes('M112 -270 L', [112, -330], 180).flatMap(addReflection),
    still: { ...PRESS_START, arms: pairLimbs(bendArm(95, 85)) },
    keyframes: createRepetition(
      PRESS_START,
      { ...PRESS_START, arms: pairLimbs(bendArm(166, 14)) },
      { durationSec: 0.9, returnSec: 1.2 },
    ),
  },
};
