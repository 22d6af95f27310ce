// Cubic paths in the form that both writers share: { isClosed, vertices }, where each vertex is
// { point, inTangent, outTangent } and the tangents are relative to the point.
import { addPoints, scalePoint, subtractPoints } from './geometry.mjs';

// The tangent length of a cubic quarter circle of radius 1.
const ARC_TANGENT = 0.5523;
const DERIVATIVE_STEP = 0.01;
const OUTLINE_SAMPLE_PROGRESSES = [0, 0.25, 0.5, 0.75];

function createVertex(point, inTangent = [0, 0], outTangent = [0, 0]) {
  return { point, inTangent, outTangent };
}

function createSmoothVertex(point, outTangent) {
  return createVertex(point, scalePoint(outTangent, -1), outTangent);
}

/** Parses one SVG subpath made of the absolute commands M, L, Q, C and Z. */
export function parsePath(pathData) {
  const vertices = [];
  for (const [, command, argumentText] of pathData.matchAll(/([MLQC])([^A-Z]+)/g)) {
    const numbers = argumentText.trim().split(/\s+/).map(Number);
    const vertex = createVertex(numbers.slice(-2));
    if (command === 'Q' || command === 'C') {
      const previous = vertices.at(-1);
      const factor = command === 'Q' ? 2 / 3 : 1;
      previous.outTangent = scalePoint(subtractPoints(numbers.slice(0, 2), previous.point), factor);
      vertex.inTangent = scalePoint(subtractPoints(numbers.slice(-4, -2), vertex.point), factor);
    }
    vertices.push(vertex);
  }
  const isClosed = pathData.trimEnd().endsWith('Z');
  if (isClosed && String(vertices[0].point) === String(vertices.at(-1).point)) {
    vertices[0].inTangent = vertices.pop().inTangent;
  }
  return { isClosed, vertices };
}

export function createEllipse([x, y], radiusX, radiusY = radiusX) {
  return {
    isClosed: true,
    vertices: [
      createSmoothVertex([x, y - radiusY], [radiusX * ARC_TANGENT, 0]),
      createSmoothVertex([x + radiusX, y], [0, radiusY * ARC_TANGENT]),
      createSmoothVertex([x, y + radiusY], [-radiusX * ARC_TANGENT, 0]),
      createSmoothVertex([x - radiusX, y], [0, -radiusY * ARC_TANGENT]),
    ],
  };
}

/** A limb segment from the origin to [0, length], with a round cap at each joint. */
export function createCapsule(length, startRadius, endRadius) {
  const [startArc, endArc] = [startRadius * ARC_TANGENT, endRadius * ARC_TANGENT];
  const sideTangent = Math.round(length * 0.35);
  const taper = (startRadius - endRadius) * 0.4;
  return {
    isClosed: true,
    vertices: [
      createSmoothVertex([0, -startRadius], [startArc, 0]),
      createVertex([startRadius, 0], [0, -startArc], [0, sideTangent]),
      createVertex([endRadius, length], [taper, -sideTangent], [0, endArc]),
      createSmoothVertex([0, length + endRadius], [-endArc, 0]),
      createVertex([-endRadius, length], [0, endArc], [-taper, -sideTangent]),
      createVertex([-startRadius, 0], [0, sideTangent], [0, -startArc]),
    ],
  };
}

/** Maps the vertices through `mapPoint` and the tangents through its derivative. */
export function deformPath({ isClosed, vertices }, mapPoint) {
  return {
    isClosed,
    vertices: vertices.map(({ point, inTangent, outTangent }) => {
      const mappedPoint = mapPoint(point);
      const mapTangent = (tangent) => {
        const neighbor = mapPoint(addPoints(point, scalePoint(tangent, DERIVATIVE_STEP)));
        return scalePoint(subtractPoints(neighbor, mappedPoint), 1 / DERIVATIVE_STEP);
      };
      return createVertex(mappedPoint, mapTangent(inTangent), mapTangent(outTangent));
    }),
  };
}

/** Returns the four control points of each cubic segment. */
export function listSegments({ isClosed, vertices }) {
  return vertices.slice(0, isClosed ? undefined : -1).map((from, index) => {
    const to = vertices[(index + 1) % vertices.length];
    return [
      from.point,
      addPoints(from.point, from.outTangent),
      addPoints(to.point, to.inTangent),
      to.point,
    ];
  });
}

function evaluateBezier([start, firstControl, secondControl, end], progress) {
  const remainder = 1 - progress;
  const evaluateAxis = (axis) =>
    remainder * remainder * (remainder * start[axis] + 3 * progress * firstControl[axis]) +
    progress * progress * (3 * remainder * secondControl[axis] + progress * end[axis]);
  return [evaluateAxis(0), evaluateAxis(1)];
}

export function sampleOutline(path) {
  return listSegments(path).flatMap((segment) =>
    OUTLINE_SAMPLE_PROGRESSES.map((progress) => evaluateBezier(segment, progress)),
  );
}
