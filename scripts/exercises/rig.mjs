// The skeleton that both characters share. The floor is y = 0 and the side view faces +x. Side 0 is
// the near side in the side view and the +x side in the front view, where side 1 is its reflection.
import {
  addPoints,
  clampNumber,
  movePoint,
  rotatePoint,
  solveTwoBones,
  toDegrees,
  toRadians,
  transformPoint,
  unwrapAngle,
} from './geometry.mjs';

export const LENGTHS = { spine: 88, thigh: 80, shin: 77, upperArm: 54, forearm: 50, toe: 18 };
/** The ball of the foot relative to the ankle, in the side view. */
export const BALL_OFFSET = [20, 14];
/** In the side view the far limbs are drawn this far ahead, so that they show behind the near ones. */
export const FAR_OFFSET_X = 5;
export const FRONT_HIP_X = 12;
export const SIDES = [0, 1];

const VIEWS = {
  side: { hipX: 0, shoulderX: 0, farOffsetX: FAR_OFFSET_X, elbowBendSign: -1 },
  front: { hipX: FRONT_HIP_X, shoulderX: 27, farOffsetX: 0, elbowBendSign: 1 },
};

export const PARENT_BY_BONE = Object.fromEntries([
  ['pelvis', 'world'],
  ['chest', 'pelvis'],
  ['head', 'chest'],
  ...SIDES.flatMap((side) => [
    [`thigh${side}`, 'pelvis'],
    [`shin${side}`, `thigh${side}`],
    [`foot${side}`, `shin${side}`],
    [`toe${side}`, `foot${side}`],
    [`upperArm${side}`, 'chest'],
    [`forearm${side}`, `upperArm${side}`],
    [`hand${side}`, `forearm${side}`],
  ]),
]);

const NECK_OFFSET = [0, -16];
const BONES_BY_LIMB = { legs: ['thigh', 'shin', 'foot'], arms: ['upperArm', 'forearm', 'hand'] };
// Beyond this foot rotation the instep faces the floor, so the toes do not bend.
const MAX_TOE_CONTACT_ROTATION = 115;

/** Maps a point of the straight torso, in pelvis space, onto a spine bent by `curl` degrees. */
export function bendSpinePoint([x, y], curl) {
  const arcLength = clampNumber(-y, 0, LENGTHS.spine);
  const rotation = (curl * arcLength) / LENGTHS.spine;
  const halfAngle = toRadians(rotation / 2);
  const chordLength = halfAngle === 0 ? arcLength : (arcLength * Math.sin(halfAngle)) / halfAngle;
  const position = rotatePoint([0, -chordLength], rotation / 2);
  return transformPoint({ position, rotation }, [x, y + arcLength]);
}

/** Returns the pelvis, chest and head bones. The chest bone is at the shoulders. */
export function solveTorso({ hip, lean = 0, curl = 0, nod = 0 }) {
  const pelvis = { position: hip, rotation: lean - curl / 2 };
  const chest = {
    position: transformPoint(pelvis, bendSpinePoint([0, -LENGTHS.spine], curl)),
    rotation: lean + curl / 2,
  };
  const head = { position: transformPoint(chest, NECK_OFFSET), rotation: chest.rotation + nod };
  return { pelvis, chest, head };
}

/** Returns the world-space target of a limb pose, and the direction of its hand or foot. */
export function resolveTarget(
  { target, direction, bone = 'world' },
  { bones, mirrorSign, offset },
) {
  const localTarget = [target[0] * mirrorSign, target[1]];
  if (bone === 'world') return { target: addPoints(localTarget, offset), direction };
  return {
    target: transformPoint(bones[bone], localTarget),
    direction: direction - bones[bone].rotation * mirrorSign,
  };
}

/** Returns the three bone directions that put the wrist, or the ball of the foot, on `target`. */
export function reachTarget({ target, direction }, limb) {
  const { limbName, root, lengths, mirrorSign, bendSign } = limb;
  const [endX, endY] = limbName === 'legs' ? rotatePoint(BALL_OFFSET, -direction) : [0, 0];
  const directions = solveTwoBones({
    root: [root[0] * mirrorSign, root[1]],
    target: [target[0] * mirrorSign - endX, target[1] - endY],
    lengths,
    bendSign,
  });
  return [...directions, direction];
}

function solveToe(foot) {
  const position = transformPoint(foot, BALL_OFFSET);
  const footRotation = unwrapAngle(foot.rotation, 0);
  const clearance = -position[1] / LENGTHS.toe;
  if (clearance >= 1 || footRotation > MAX_TOE_CONTACT_ROTATION) {
    return { position, rotation: footRotation };
  }
  const maxRotation = toDegrees(Math.asin(Math.max(0, clearance)));
  return { position, rotation: Math.min(footRotation, maxRotation) };
}

function describeLimb({ view, limbName, side, bones, twist }) {
  const { hipX, shoulderX, farOffsetX, elbowBendSign } = VIEWS[view];
  const sideSign = side === 0 ? 1 : -1;
  const offset = [side * farOffsetX, 0];
  const joint =
    limbName === 'legs'
      ? transformPoint(bones.pelvis, [hipX * sideSign, 0])
      : transformPoint(bones.chest, [(shoulderX + twist) * sideSign, 0]);
  return {
    limbName,
    side,
    bones,
    offset,
    root: addPoints(joint, offset),
    lengths: BONES_BY_LIMB[limbName].slice(0, 2).map((boneName) => LENGTHS[boneName]),
    mirrorSign: view === 'front' ? sideSign : 1,
    bendSign: limbName === 'legs' ? 1 : elbowBendSign,
  };
}

/**
 * Returns a skeleton: { bones, directions, curl, breath }, with each bone as { position, rotation }
 * in world space. `getDirections(limb)` returns the three bone directions of one limb. Legs are
 * solved before arms, so that a hand can target a leg bone.
 */
export function buildSkeleton(torso, view, getDirections) {
  const { curl = 0, breath = 0, twist = 0 } = torso;
  const bones = { world: { position: [0, 0], rotation: 0 }, ...solveTorso(torso) };
  const directions = { legs: [], arms: [] };

  for (const [limbName, boneNames] of Object.entries(BONES_BY_LIMB)) {
    for (const side of SIDES) {
      const limb = describeLimb({ view, limbName, side, bones, twist });
      directions[limbName][side] = getDirections(limb);
      let position = limb.root;
      directions[limbName][side].forEach((direction, index) => {
        bones[`${boneNames[index]}${side}`] = { position, rotation: -direction * limb.mirrorSign };
        position = movePoint(position, direction * limb.mirrorSign, limb.lengths[index] ?? 0);
      });
    }
  }
  for (const side of SIDES) bones[`toe${side}`] = solveToe(bones[`foot${side}`]);
  return { bones, directions, curl, breath };
}

export function solvePose(pose, view) {
  return buildSkeleton(pose, view, (limb) => {
    const limbPose = pose[limb.limbName][limb.side];
    return limbPose.directions ?? reachTarget(resolveTarget(limbPose, limb), limb);
  });
}
