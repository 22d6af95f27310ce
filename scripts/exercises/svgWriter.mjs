// Writes one skeleton of a scene as SVG. It uses only <g>, <path>, translate, rotate and line and
// cubic commands: the iOS decoder misreads arc flags, and neither native decoder has full CSS.
import { getDistance, roundNumber, subtractPoints } from './geometry.mjs';
import { listSegments } from './paths.mjs';
import { OUTLINE_WIDTH, resolvePath } from './shapes.mjs';

const PADDING = 6;
// Keeps a compact pose, such as kneeling, from being drawn much larger than a standing one.
const MIN_FRAME_SIZE = 270;
const SILHOUETTE = { color: '#8794A8', opacity: 0.4 };

const roundPoint = (point) => point.map((value) => roundNumber(value));

function formatPoints(points) {
  return points.flatMap(roundPoint).join(' ').replaceAll(' -', '-');
}

function formatSegment(segment) {
  const [start, ...points] = segment.map(roundPoint);
  const [firstControl, secondControl, end] = points;
  const offsets = points.map((point) => subtractPoints(point, start));
  const isLine = getDistance(start, firstControl) === 0 && getDistance(secondControl, end) === 0;
  return isLine ? `l${formatPoints(offsets.slice(2))}` : `c${formatPoints(offsets)}`;
}

function formatShape(shape, skeleton) {
  const path = resolvePath(shape, skeleton);
  const segments = listSegments(path).map(formatSegment).join('');
  const attributes = {
    d: `M${formatPoints([path.vertices[0].point])}${segments}${path.isClosed ? 'z' : ''}`,
    fill: shape.fill,
    'fill-opacity': shape.opacity,
    stroke: shape.stroke,
    'stroke-width': shape.strokeWidth === OUTLINE_WIDTH ? undefined : shape.strokeWidth,
  };
  const attributeTexts = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}="${value}"`);
  return `<path ${attributeTexts.join(' ')}/>`;
}

function formatPart({ bone, shapes }, skeleton) {
  const { position, rotation } = skeleton.bones[bone];
  const transform = `translate(${roundPoint(position).join(' ')}) rotate(${roundNumber(rotation)})`;
  const markup = shapes.map((shape) => formatShape(shape, skeleton)).join('');
  return bone === 'world' ? markup : `<g transform="${transform}">${markup}</g>`;
}

/** Returns the smallest square with `bounds` at its centre. */
export function expandToSquare({ minX, minY, maxX, maxY }) {
  const halfSize = Math.max(maxX - minX, maxY - minY, MIN_FRAME_SIZE) / 2;
  const [x, y] = [(minX + maxX) / 2, (minY + maxY) / 2];
  return { minX: x - halfSize, minY: y - halfSize, maxX: x + halfSize, maxY: y + halfSize };
}

function formatSilhouette({ parts, skeleton }) {
  const elements = parts.map((part) => formatPart(part, skeleton));
  return `<g fill="${SILHOUETTE.color}" opacity="${SILHOUETTE.opacity}">${elements.join('')}</g>`;
}

export function createSvg({ parts, silhouette, bounds: { minX, minY, maxX, maxY } }, skeleton) {
  const [width, height] = [maxX - minX, maxY - minY].map((size) => Math.round(size) + 2 * PADDING);
  const origin = roundPoint([minX - PADDING, minY - PADDING]);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"`,
    ` viewBox="${origin.join(' ')} ${width} ${height}">`,
    `<g fill="none" stroke-width="${OUTLINE_WIDTH}" stroke-linecap="round" stroke-linejoin="round">`,
    silhouette ? formatSilhouette(silhouette) : '',
    ...parts.map((part) => formatPart(part, skeleton)),
    '</g></svg>\n',
  ].join('');
}
