// Core exercises. All are done on a mat.
import {
  anchorShoulders,
  createPlank,
  FOREARM_PLANK,
  KNEELING_LEG,
  PRONE,
  QUADRUPED,
  SHOULDER_HEIGHTS,
  SUPINE,
} from './basePoses.mjs';
import { alternateSides, createHold, createRepetition, moveTo } from './keyframes.mjs';
import { attachHand, bendArm, bendBothArms, bendLeg, pairLimbs } from './limbPoses.mjs';

const HANDS_BEHIND_HEAD = [attachHand('head', [4, -4], 225), attachHand('head', [8, -8], 225)];
const TABLETOP_LEG = bendLeg(178, 88, 20);
const CURLED_TORSO = { ...SUPINE, lean: -73, curl: 42, nod: 6 };

function raiseLegs(direction) {
  return [bendLeg(direction, 3, 35), bendLeg(direction + 3, 3, 35)];
}

const SIDE_PLANK = {
  hip: [0, -66],
  lean: 74.5,
  nod: -4,
  arms: [bendArm(0, 87, 3), bendArm(178, 2)],
  legs: [bendLeg(-76.8, 1), bendLeg(77.5, 1)],
};

const HOLLOW_BODY = {
  ...SUPINE,
  lean: -80,
  curl: 30,
  nod: 18,
  arms: bendBothArms(252, 3),
  legs: raiseLegs(108),
};

const DEAD_BUG_START = {
  ...SUPINE,
  arms: pairLimbs(bendArm(177, 4)),
  legs: pairLimbs(TABLETOP_LEG),
};

const SIT_UP_CURL = { ...CURLED_TORSO, arms: bendBothArms(102, 6) };
const SIT_UP_TOP = { ...SUPINE, lean: -6, curl: 26, arms: bendBothArms(84, 6) };

const EXERCISES_WITHOUT_MAT = {
  plank: {
    keyframes: createHold(FOREARM_PLANK, {
      ...createPlank(SHOULDER_HEIGHTS.forearms + 1.5),
      nod: -7,
    }),
  },
  'side-plank': {
    view: 'front',
    keyframes: createHold(SIDE_PLANK, { arms: [SIDE_PLANK.arms[0], bendArm(182, 1)] }),
  },
  crunch: {
    keyframes: createRepetition(
      { ...SUPINE, nod: 6, arms: HANDS_BEHIND_HEAD },
      { ...CURLED_TORSO, arms: HANDS_BEHIND_HEAD },
      { durationSec: 0.9, returnSec: 1.2 },
    ),
  },
  'reverse-crunch': {
    keyframes: createRepetition(
      {
        ...SUPINE,
        ...anchorShoulders([-88, -23], { lean: -90 }),
        legs: pairLimbs(bendLeg(168, 88, 25)),
      },
      {
        ...SUPINE,
        ...anchorShoulders([-88, -23], { lean: -109, curl: 44, nod: 0 }),
        legs: pairLimbs(bendLeg(236, 100, 25)),
      },
      { durationSec: 1.1, returnSec: 1.5 },
    ),
  },
  'bicycle-crunch': {
    keyframes: alternateSides([
      moveTo(
        {
          ...CURLED_TORSO,
          lean: -66,
          curl: 54,
          nod: 0,
          twist: -8,
          arms: HANDS_BEHIND_HEAD,
          legs: [bendLeg(110, 4, 30), bendLeg(210, 116, 25)],
        },
        0.9,
        { holdSec: 0.1 },
      ),
    ]),
  },
  'leg-raise': {
    still: { ...SUPINE, legs: raiseLegs(155) },
    keyframes: createRepetition(
      { ...SUPINE, legs: raiseLegs(98) },
      { ...SUPINE, legs: raiseLegs(176) },
      { durationSec: 1.5, returnSec: 2.1 },
    ),
  },
  'flutter-kicks': {
    keyframes: alternateSides([
      moveTo({ ...SUPINE, legs: [bendLeg(122, 3, 45), bendLeg(101, 3, 45)] }, 0.4),
    ]),
  },
  'dead-bug': {
    keyframes: alternateSides(
      createRepetition(
        DEAD_BUG_START,
        {
          ...SUPINE,
          arms: [DEAD_BUG_START.arms[0], bendArm(256, 4)],
          legs: [bendLeg(104, 3, 20), TABLETOP_LEG],
        },
        { durationSec: 1.2, returnSec: 1 },
      ),
    ),
  },
  'bird-dog': {
    keyframes: alternateSides([
      moveTo(
        {
          ...QUADRUPED,
          arms: [QUADRUPED.arms[0], attachHand('world', [193, -116], 93)],
          legs: [bendLeg(-90, 2, 30), KNEELING_LEG],
        },
        1,
        { holdSec: 0.7 },
      ),
      moveTo(QUADRUPED, 0.9, { holdSec: 0.1 }),
    ]),
  },
  superman: {
    keyframes: createRepetition(
      { ...PRONE, arms: pairLimbs(bendArm(72, 13, 5)) },
      {
        ...PRONE,
        lean: 73,
        curl: -32,
        nod: -2,
        arms: bendBothArms(92, 10),
        legs: [bendLeg(-103, 4, 55), bendLeg(-106, 4, 55)],
      },
      { durationSec: 1.1, returnSec: 1.2, holdSec: 0.6 },
    ),
  },
  'hollow-hold': {
    keyframes: createHold(HOLLOW_BODY, { arms: bendBothArms(250, 3), legs: raiseLegs(110) }),
  },
  'sit-up': {
    still: { ...SUPINE, lean: -34, curl: 34, arms: bendBothArms(88, 6) },
    keyframes: [
      moveTo(SIT_UP_CURL, 0.45, { easing: 'in' }),
      moveTo(SIT_UP_TOP, 0.95, { easing: 'out', holdSec: 0.2 }),
      moveTo(SIT_UP_CURL, 1.1, { easing: 'in' }),
      moveTo({ ...SUPINE, arms: bendBothArms(106, 6) }, 0.55, { easing: 'out', holdSec: 0.25 }),
    ],
  },
};

export const CORE_EXERCISES = Object.fromEntries(
  Object.entries(EXERCISES_WITHOUT_MAT).map(([key, exercise]) => [
    key,
    { ...exercise, hasMat: true },
  ]),
);
