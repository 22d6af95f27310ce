// The drawable form of a route: a bounded list of vertices, its bounds and its distance markers.
import { bisectRight, groups, median } from 'd3-array';
import { getDistanceUnitM } from '../units';
import { interpolateCoordinate, wrapLongitude } from './coordinates';
import { measureDistanceM } from './fixes';
import { extendBounds } from './mapRegion';

// A map strokes the line twice, so this keeps it under 1,000 drawn vertices.
const MAX_VERTEX_COUNT = 440;
const MAX_MARKER_COUNT = 10;

export const EMPTY_POLYLINE = {
  // [{ latitude, longitude, segmentIndex }]
  vertices: [],
  bounds: null,
  distanceM: 0,
  // The coordinate of each whole kilometre and mile.
  markers: { metric: [], imperial: [] },
};

/** Returns twice the area, in square degrees, that the line loses without the vertex at `index`. */
function calculateEffectiveArea(vertices, index) {
  const previous = vertices[index - 1];
  const vertex = vertices[index];
  const next = vertices[index + 1];
  if (previous.segmentIndex !== next?.segmentIndex) return Number.MAX_VALUE;
  return Math.abs(
    wrapLongitude(vertex.longitude - previous.longitude) * (next.latitude - previous.latitude) -
      (vertex.latitude - previous.latitude) * wrapLongitude(next.longitude - previous.longitude),
  );
}

/** Removes the straighter half of the odd vertices, so corners stay and no two neighbours go. */
function simplifyVertices(vertices) {
  const areas = vertices.map((_, index) =>
    index % 2 === 1 ? calculateEffectiveArea(vertices, index) : null,
  );
  const medianArea = median(areas);
  return vertices.filter((_, index) => areas[index] === null || areas[index] > medianArea);
}

function extendMarkers(polyline, point, edgeLengthM) {
  const from = polyline.vertices.at(-1);
  const markers = { ...polyline.markers };
  for (const units of Object.keys(markers)) {
    const markerDistanceM = (markers[units].length + 1) * getDistanceUnitM(units);
    const fraction = (markerDistanceM - polyline.distanceM) / edgeLengthM;
    if (fraction > 1) continue;
    markers[units] = [...markers[units], interpolateCoordinate(from, point, fraction)];
  }
  return markers;
}

function appendVertex(polyline, vertex) {
  const previous = polyline.vertices.at(-1);
  const isConnected = previous?.segmentIndex === vertex.segmentIndex;
  const edgeLengthM = isConnected ? measureDistanceM(previous, vertex) : 0;
  const vertices = polyline.vertices.concat(vertex);
  return {
    vertices: vertices.length > MAX_VERTEX_COUNT ? simplifyVertices(vertices) : vertices,
    bounds: extendBounds(polyline.bounds, vertex),
    distanceM: polyline.distanceM + edgeLengthM,
    markers: edgeLengthM > 0 ? extendMarkers(polyline, vertex, edgeLengthM) : polyline.markers,
  };
}

/** Appends route `points`. `segmentStarts` lists the ISO times at which a new line begins. */
export function extendPolyline(polyline, points, segmentStarts) {
  return points
    .map(({ time, latitude, longitude }) => ({
      latitude,
      longitude,
      segmentIndex: bisectRight(segmentStarts, time),
    }))
    .reduce(appendVertex, polyline);
}

/** Returns one array of vertices for each connected line. */
export function listSegments({ vertices }) {
  return groups(vertices, (vertex) => vertex.segmentIndex).map(([, segment]) => segment);
}

/**
 * Returns [{ key, type, coordinate, number? }] in drawing order. Without a `position` the route is
 * finished. A long route marks only every nth kilometre or mile.
 */
export function listRouteMarkers({ vertices, markers }, position, units) {
  const interval = Math.ceil(markers[units].length / MAX_MARKER_COUNT);
  const distanceMarkers = markers[units]
    .map((coordinate, index) => ({ key: index, type: 'distance', coordinate, number: index + 1 }))
    .filter(({ number }) => number % interval === 0);
  return [
    { key: 'start', type: 'start', coordinate: vertices[0] },
    ...distanceMarkers,
    { key: 'end', type: position ? 'position' : 'finish', coordinate: position ?? vertices.at(-1) },
  ].filter(({ coordinate }) => coordinate !== undefined);
}
