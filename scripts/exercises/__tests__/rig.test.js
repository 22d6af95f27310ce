import { solveTwoBones } from '../geometry.mjs';
import { reduceKeyframes } from '../keyframeReduction.mjs';
import { STANDING } from '../poses/basePoses.mjs';
import { moveTo, swapSides } from '../poses/keyframes.mjs';
import { attachHand, plantFoot } from '../poses/limbPoses.mjs';
import { sampleFrames } from '../timeline.mjs';

describe('solveTwoBones', () => {
  const limb = { root: [0, 0], lengths: [50, 50], bendSign: 1 };

  test('bends the joint towards +x when bendSign is 1', () => {
    expect(solveTwoBones({ ...limb, target: [0, 50] }).map(Math.round)).toEqual([60, -60]);
  });

  test('points a straight limb at a target that is out of reach', () => {
    expect(solveTwoBones({ ...limb, target: [300, 0] })).toEqual([90, 90]);
  });
});

describe('reduceKeyframes', () => {
  test('returns one keyframe for a value that stays within the tolerance', () => {
    expect(reduceKeyframes([[5], [5.05], [5]], 0.1)).toEqual([{ frameIndex: 0 }]);
  });

  test('fits a cubic acceleration with one eased segment', () => {
    expect(reduceKeyframes([[0], [1], [8], [27], [64]], 0.1)).toEqual([
      { frameIndex: 0, easing: [0, 0] },
      { frameIndex: 4 },
    ]);
  });

  test('keeps the frame at which the value reverses', () => {
    const keyframes = reduceKeyframes([[0], [1], [2], [3], [2], [1], [0]], 0.1);
    expect(keyframes.map((keyframe) => keyframe.frameIndex)).toEqual([0, 3, 6]);
  });
});

test('lifts a foot that steps from one floor contact to another', () => {
  const stride = { ...STANDING, hip: [25, -165], legs: [plantFoot(50), plantFoot(0)] };
  const frames = sampleFrames({
    view: 'side',
    keyframes: [moveTo(stride, 1), moveTo(STANDING, 1)],
  });
  expect(frames[15].skeleton.bones.toe0.position[1]).toBeCloseTo(-11);
});

test('swapSides moves a hand that holds shin0 to shin1', () => {
  const arms = [attachHand('shin0', [0, 0], 0), attachHand('head', [0, 0], 0)];
  expect(swapSides({ ...STANDING, arms }).arms.map((arm) => arm.bone)).toEqual(['head', 'shin1']);
});
