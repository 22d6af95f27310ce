// Writes a scene as a Lottie animation: one null layer per bone, parented as in the rig, and one
// shape layer per part. Parenting keeps joints connected between keyframes.
import { strToU8, zipSync } from 'fflate';
import { rotatePoint, roundNumber, subtractPoints, unwrapAngle } from './geometry.mjs';
import { reduceKeyframes } from './keyframeReduction.mjs';
import { PARENT_BY_BONE } from './rig.mjs';
import { resolvePath } from './shapes.mjs';
import { FRAME_RATE } from './timeline.mjs';

const PADDING = 8;
// Keeps a compact pose, such as kneeling, from being drawn much larger than a standing one.
const MIN_FRAME_SIZE = [320, 220];
const TOLERANCES = { rotation: 0.15, position: 0.2, path: 0.7 };
const LAYER_TYPES = { null: 3, shape: 4 };
const ROUND_LINE_STYLE = 2;
const BONE_NAMES = ['world', ...Object.keys(PARENT_BY_BONE)];
// A ZIP entry stores local time, so a local date gives the same bytes in every time zone.
const ARCHIVE_TIME = new Date(2020, 0, 1);

const createConstant = (value) => ({ a: 0, k: value });
const roundPoint = (point) => point.map((value) => roundNumber(value));

function createTransform(overrides) {
  return {
    a: createConstant([0, 0]),
    p: createConstant([0, 0]),
    s: createConstant([100, 100]),
    r: createConstant(0),
    o: createConstant(100),
    ...overrides,
  };
}

/** `samples` holds the numbers of each frame, and `getValue(frameIndex)` their Lottie value. */
function createProperty(samples, tolerance, getValue) {
  const keyframes = reduceKeyframes(samples, tolerance);
  if (keyframes.length === 1) return createConstant(getValue(0));
  return {
    a: 1,
    k: keyframes.map(({ frameIndex, easing }) => ({
      t: frameIndex,
      s: [getValue(frameIndex)].flat(),
      ...(easing && { o: { x: 0.333, y: easing[0] }, i: { x: 0.667, y: easing[1] } }),
    })),
  };
}

function createPathProperty(shape, skeletons) {
  const paths = skeletons.map((skeleton) => resolvePath(shape, skeleton));
  const samples = paths.map(({ vertices }) =>
    vertices.flatMap(({ point, inTangent, outTangent }) => [...point, ...inTangent, ...outTangent]),
  );
  return createProperty(samples, TOLERANCES.path, (frameIndex) => {
    const { isClosed, vertices } = paths[frameIndex];
    return {
      c: isClosed,
      v: vertices.map((vertex) => roundPoint(vertex.point)),
      i: vertices.map((vertex) => roundPoint(vertex.inTangent)),
      o: vertices.map((vertex) => roundPoint(vertex.outTangent)),
    };
  });
}

function createPaint(hexColor, opacity = 1) {
  const channels = hexColor.match(/\w\w/g).map((hex) => roundNumber(parseInt(hex, 16) / 255, 3));
  return { c: createConstant([...channels, 1]), o: createConstant(Math.round(opacity * 100)) };
}

// lottie-android reads an item's fields only after `ty`, so `ty` is the first key of each item.
function createShapeGroup(shape, skeletons) {
  const items = [{ ty: 'sh', ks: createPathProperty(shape, skeletons) }];
  if (shape.stroke) {
    const style = {
      lc: ROUND_LINE_STYLE,
      lj: ROUND_LINE_STYLE,
      w: createConstant(shape.strokeWidth),
    };
    items.push({ ty: 'st', ...createPaint(shape.stroke), ...style });
  }
  if (shape.fill) items.push({ ty: 'fl', ...createPaint(shape.fill, shape.opacity) });
  return { ty: 'gr', it: [...items, { ty: 'tr', ...createTransform() }] };
}

function createBoneTransform(boneName, skeletons) {
  const positions = [];
  const rotations = [];
  for (const { bones } of skeletons) {
    const [bone, parent] = [bones[boneName], bones[PARENT_BY_BONE[boneName]]];
    positions.push(rotatePoint(subtractPoints(bone.position, parent.position), -parent.rotation));
    rotations.push(unwrapAngle(bone.rotation - parent.rotation, rotations.at(-1) ?? 0));
  }
  return createTransform({
    p: createProperty(positions, TOLERANCES.position, (index) => roundPoint(positions[index])),
    r: createProperty(
      rotations.map((rotation) => [rotation]),
      TOLERANCES.rotation,
      (index) => roundNumber(rotations[index]),
    ),
  });
}

/** Returns the Lottie JSON object. The last of `skeletons` repeats the first and closes the loop. */
export function createLottie({ parts, bounds: { minX, minY, maxX, maxY } }, skeletons) {
  const width = Math.ceil(Math.max(maxX - minX, MIN_FRAME_SIZE[0])) + 2 * PADDING;
  const height = Math.ceil(Math.max(maxY - minY, MIN_FRAME_SIZE[1])) + 2 * PADDING;
  const worldOrigin = roundPoint([(width - minX - maxX) / 2, (height - minY - maxY) / 2]);
  const timing = { ip: 0, op: skeletons.length, st: 0 };
  const getLayerIndex = (boneName) => BONE_NAMES.indexOf(boneName) + 1;

  const worldLayer = {
    ind: getLayerIndex('world'),
    ty: LAYER_TYPES.null,
    ...timing,
    ks: createTransform({ p: createConstant(worldOrigin) }),
  };
  const boneLayers = Object.entries(PARENT_BY_BONE).map(([boneName, parentName]) => ({
    ind: getLayerIndex(boneName),
    parent: getLayerIndex(parentName),
    ty: LAYER_TYPES.null,
    ...timing,
    ks: createBoneTransform(boneName, skeletons),
  }));
  const shapeLayers = parts.map(({ bone, shapes }, partIndex) => ({
    ind: BONE_NAMES.length + partIndex + 1,
    parent: getLayerIndex(bone),
    ty: LAYER_TYPES.shape,
    ...timing,
    ks: createTransform(),
    shapes: shapes.map((shape) => createShapeGroup(shape, skeletons)).reverse(),
  }));

  return {
    v: '5.7.0',
    fr: FRAME_RATE,
    ip: 0,
    op: skeletons.length - 1,
    w: width,
    h: height,
    assets: [],
    // Lottie draws the first layer, and the first shape of a layer, on top.
    layers: [...shapeLayers.reverse(), ...boneLayers, worldLayer],
  };
}

/** Returns a dotLottie archive in the version 1 layout, which the iOS, Android and web players read. */
export function createDotLottie(animationId, lottie) {
  const manifest = { version: '1.0', animations: [{ id: animationId, loop: true }] };
  return zipSync(
    {
      'manifest.json': strToU8(JSON.stringify(manifest)),
      [`animations/${animationId}.json`]: strToU8(JSON.stringify(lottie)),
    },
    { level: 9, mtime: ARCHIVE_TIME },
  );
}
