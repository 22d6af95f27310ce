// Plane geometry on [x, y] points, with y pointing down and angles in degrees. A rotation is
// clockwise, as in SVG. A direction is measured from straight down: 90 is +x and 180 is up.
const { cos, sin, PI } = Math;

export const toRadians = (degrees) => (degrees * PI) / 180;
export const toDegrees = (radians) => (radians * 180) / PI;
export const clampNumber = (value, min, max) => Math.min(max, Math.max(min, value));
export const interpolateNumber = (from, to, progress) => from + (to - from) * progress;
export const roundNumber = (value, digitCount = 1) => Number(value.toFixed(digitCount));

export const addPoints = (first, second) => [first[0] + second[0], first[1] + second[1]];
export const subtractPoints = (first, second) => [first[0] - second[0], first[1] - second[1]];
export const scalePoint = ([x, y], factor) => [x * factor, y * factor];
export const getDistance = (from, to) => Math.hypot(to[0] - from[0], to[1] - from[1]);
export const getDirection = (from, to) => toDegrees(Math.atan2(to[0] - from[0], to[1] - from[1]));

export function interpolateVector(from, to, progress) {
  return from.map((value, index) => interpolateNumber(value, to[index], progress));
}

export function rotatePoint([x, y], rotation) {
  const sine = sin(toRadians(rotation));
  const cosine = cos(toRadians(rotation));
  return [x * cosine - y * sine, x * sine + y * cosine];
}

/** Converts `point` from the space of `bone` to world space. */
export function transformPoint(bone, point) {
  return addPoints(bone.position, rotatePoint(point, bone.rotation));
}

export function movePoint(point, direction, distance) {
  return addPoints(point, rotatePoint([0, distance], -direction));
}

/** Returns the angle equivalent to `angle` that is within 180 degrees of `reference`. */
export function unwrapAngle(angle, reference) {
  return angle - 360 * Math.round((angle - reference) / 360);
}

/**
 * Two-bone inverse kinematics. Returns the directions of two bones of `lengths` that connect `root`
 * to `target`. `bendSign` 1 puts the joint on the +x side of a hanging limb. A target that is out of
 * reach gives a straight limb that points at it.
 */
export function solveTwoBones({ root, target, lengths: [upperLength, lowerLength], bendSign }) {
  const distance = getDistance(root, target);
  const direction = getDirection(root, target);

  function getInteriorAngle(adjacentLength, oppositeLength) {
    const cosine =
      (adjacentLength ** 2 + distance ** 2 - oppositeLength ** 2) / (2 * adjacentLength * distance);
    return toDegrees(Math.acos(clampNumber(cosine, -1, 1)));
  }

  return [
    direction + bendSign * getInteriorAngle(upperLength, lowerLength),
    direction - bendSign * getInteriorAngle(lowerLength, upperLength),
  ];
}
