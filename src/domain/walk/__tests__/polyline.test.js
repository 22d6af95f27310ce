import { createCoordinate } from '../../../../test/walkPoints';
import { chooseScaleLength, createProjection, fitRegion } from '../mapRegion';
import { EMPTY_POLYLINE, extendPolyline, listRouteMarkers, listSegments } from '../polyline';

const toTime = (index) => new Date(index * 1000).toISOString();

function buildPolyline(pointCount, getOffsetsM, segmentStartIndexes = []) {
  const points = Array.from({ length: pointCount }, (_, index) => ({
    time: toTime(index),
    ...createCoordinate(...getOffsetsM(index)),
  }));
  return extendPolyline(EMPTY_POLYLINE, points, segmentStartIndexes.map(toTime));
}

function listMarkerNumbers(polyline, units) {
  return listRouteMarkers(polyline, null, units).flatMap(({ number }) => number ?? []);
}

describe('a route of 10 km north and then 10.5 km east', () => {
  const polyline = buildPolyline(2051, (index) => [
    Math.min(index, 1001) * 10,
    Math.max(0, index - 1001) * 10,
  ]);

  test('has at most 440 vertices', () => {
    expect(polyline.vertices.length).toBeLessThanOrEqual(440);
  });

  test.each([
    ['start', 0, 0],
    ['corner', 10010, 0],
    ['end', 10010, 10490],
  ])('keeps its %s', (_, northM, eastM) => {
    expect(polyline.vertices).toContainEqual({
      ...createCoordinate(northM, eastM),
      segmentIndex: 0,
    });
  });

  test('marks every second kilometre', () => {
    expect(listMarkerNumbers(polyline, 'metric')).toEqual([2, 4, 6, 8, 10, 12, 14, 16, 18, 20]);
  });

  test('marks miles in imperial units', () => {
    expect(listMarkerNumbers(polyline, 'imperial')).toEqual([2, 4, 6, 8, 10, 12]);
  });

  test('is projected to scale inside the view, with north up', () => {
    const { projectCoordinate } = createProjection(fitRegion(polyline.bounds, null), {
      width: 250,
      height: 400,
    });
    const corners = [polyline.vertices[0], polyline.vertices.at(-1)].map(projectCoordinate);
    expect(corners.flat().map(Math.round)).toEqual([-100, 95, 100, -95]);
  });
});

describe('a route of 1.1 km east across the 180th meridian', () => {
  const points = [179.996, 179.999, -179.994].map((longitude, index) => ({
    time: toTime(index),
    latitude: 0,
    longitude,
  }));
  const polyline = extendPolyline(EMPTY_POLYLINE, points, []);
  const region = fitRegion(polyline.bounds, null);

  test('has its region centred on a valid longitude', () => {
    expect(region.longitude).toBeCloseTo(-179.999, 6);
  });

  test('is projected from west to east across the view', () => {
    const { projectCoordinate } = createProjection(region, { width: 250, height: 400 });
    expect(points.map((point) => Math.round(projectCoordinate(point)[0]))).toEqual([
      -100, -40, 100,
    ]);
  });

  test('has its kilometre marker on the line', () => {
    expect(polyline.markers.metric[0].longitude).toBeCloseTo(-179.995017, 6);
  });
});

test('interpolates the position of a kilometre marker', () => {
  const [marker] = buildPolyline(40, (index) => [index * 30]).markers.metric;
  expect(marker.latitude).toBeCloseTo(24.708983, 6);
});

test('does not connect or measure across a segment start', () => {
  const polyline = buildPolyline(4, (index) => [[0, 10, 2000, 2010][index]], [0, 2]);
  expect(listSegments(polyline).map((segment) => segment.length)).toEqual([2, 2]);
  expect(polyline.distanceM).toBeCloseTo(20);
});

test('bounds the vertices of a route with 500 segments', () => {
  const startIndexes = Array.from({ length: 500 }, (_, index) => index * 2);
  const polyline = buildPolyline(1000, (index) => [index * 10], startIndexes);
  expect(polyline.vertices.length).toBeLessThanOrEqual(440);
});

test('has no region before the first fix', () => {
  expect(fitRegion(EMPTY_POLYLINE.bounds, null)).toBeNull();
});

test.each([
  [180, 'metric', { value: 200, unitSize: 'short', lengthM: 200 }],
  [800, 'metric', { value: 1, unitSize: 'long', lengthM: 1000 }],
  [180, 'imperial', { value: 500, unitSize: 'short', lengthM: 152.4 }],
  [3000, 'imperial', { value: 2, unitSize: 'long', lengthM: 3218.688 }],
])('rounds a scale of %i m in %s units', (targetLengthM, units, expected) => {
  expect(chooseScaleLength(targetLengthM, units)).toEqual(expected);
});
