import { getDistance, transformPoint, unwrapAngle } from '../geometry.mjs';
import { EXERCISES } from '../poses/index.mjs';
import { BALL_OFFSET, FAR_OFFSET_X, SIDES, solvePose } from '../rig.mjs';
import { createCharacterParts, measureBounds, SEXES } from '../scene.mjs';
import { sampleFrames } from '../timeline.mjs';

// In rig units. A standing figure is about 325 units tall.
const CONTACT_TOLERANCE = 0.5;
const FLOOR_TOLERANCE = 2;
const EXPECTED_LENGTHS = [
  ['thigh', 'shin', 80],
  ['shin', 'foot', 77],
  ['upperArm', 'forearm', 54],
  ['forearm', 'hand', 50],
];

/** Returns the largest of the numbers that `measureSide(frame, side)` gives for any frame and side. */
function findMaximum(frames, measureSide) {
  return Math.max(...frames.flatMap((frame) => SIDES.flatMap((side) => measureSide(frame, side))));
}

function measureContactErrors({ skeleton: { bones }, poses }, side, view) {
  const mirrorSign = view === 'front' && side === 1 ? -1 : 1;
  const offsetX = view === 'side' ? side * FAR_OFFSET_X : 0;
  const contactByLimb = {
    arms: bones[`hand${side}`].position,
    legs: transformPoint(bones[`foot${side}`], [BALL_OFFSET[0] * mirrorSign, BALL_OFFSET[1]]),
  };
  return Object.entries(contactByLimb).map(([limbName, contact]) => {
    const [from, to] = poses.map((pose) => pose[limbName][side]);
    const isPlanted = from.isPlanted && to.isPlanted && getDistance(from.target, to.target) === 0;
    if (!isPlanted) return 0;
    return getDistance(contact, [to.target[0] * mirrorSign + offsetX, to.target[1]]);
  });
}

describe.each(Object.entries(EXERCISES))('%s', (exerciseKey, exercise) => {
  const { still, view } = exercise;
  const loopFrames = sampleFrames(exercise);
  const frames = [...loopFrames, { skeleton: solvePose(still, view), poses: [still, still] }];

  test('keeps every limb length constant', () => {
    const lengthError = findMaximum(frames, ({ skeleton: { bones } }, side) =>
      EXPECTED_LENGTHS.map(([parent, child, length]) =>
        Math.abs(getDistance(bones[parent + side].position, bones[child + side].position) - length),
      ),
    );
    expect(lengthError).toBeLessThan(0.001);
  });

  test('keeps planted hands and feet on their targets', () => {
    const contactError = findMaximum(frames, (frame, side) =>
      measureContactErrors(frame, side, view),
    );
    expect(contactError).toBeLessThan(CONTACT_TOLERANCE);
  });

  test.each(SEXES)('rests the %s outline on the floor without crossing it', (sex) => {
    const skeletons = frames.map((frame) => frame.skeleton);
    const { maxY } = measureBounds(createCharacterParts(exercise, sex), skeletons);
    expect(Math.abs(maxY)).toBeLessThanOrEqual(FLOOR_TOLERANCE);
  });

  test('never hyperextends a knee, or an elbow seen in profile', () => {
    const hyperextension = findMaximum(frames, ({ skeleton: { directions } }, side) => {
      const [thigh, shin] = directions.legs[side];
      const [upperArm, forearm] = directions.arms[side];
      return [
        unwrapAngle(shin - thigh, 0),
        view === 'side' ? unwrapAngle(upperArm - forearm, 0) : 0,
      ];
    });
    expect(hyperextension).toBeLessThan(0.001);
  });

  test('ends the loop in its first pose', () => {
    const [firstBones, lastBones] = [
      loopFrames[0].skeleton.bones,
      loopFrames.at(-1).skeleton.bones,
    ];
    const distances = Object.keys(firstBones).map((boneName) =>
      getDistance(firstBones[boneName].position, lastBones[boneName].position),
    );
    expect(Math.max(...distances)).toBeLessThan(0.001);
  });
});
