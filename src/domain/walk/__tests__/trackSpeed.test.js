import { createCoordinate, createStraightWalk } from '../../../../test/walkPoints';
import { addFixToTrack, createTrack } from '../track';

const WALK_FIXES = createStraightWalk({ distanceM: 400, intervalSec: 2 });

function addReportedSpeed(fixes, reportedSpeedMps) {
  return fixes.map((fix) => ({ ...fix, reportedSpeedMps }));
}

function measureTrackM(fixes) {
  return fixes.reduce((track, fix) => addFixToTrack(track, fix).track, createTrack(0)).distanceM;
}

test.each([0, -1])('adds no distance for 20 m of drift at a reported speed of %i', (speedMps) => {
  const driftFixes = Array.from({ length: 300 }, (_, index) => ({
    timeMs: WALK_FIXES.at(-1).timeMs + (index + 1) * 2000,
    accuracyM: 20,
    ...createCoordinate(400, 20 * Math.sin(index / 10)),
  }));

  const distanceM = measureTrackM([
    ...addReportedSpeed(WALK_FIXES, 1.3),
    ...addReportedSpeed(driftFixes, speedMps),
  ]);

  expect(distanceM).toBeCloseTo(400, 0);
});

test.each([0, -1])('measures a walk whose reported speed is always %i', (reportedSpeedMps) => {
  expect(measureTrackM(addReportedSpeed(WALK_FIXES, reportedSpeedMps))).toBeCloseTo(400, 0);
});

test('measures 40 m out and back at an accuracy of 22 m when a walking speed is reported', () => {
  const fixes = [{ distanceM: 40 }, { startMs: 30000, northM: 40, distanceM: -40 }].flatMap(
    (options) => createStraightWalk({ ...options, durationSec: 30, intervalSec: 2, accuracyM: 22 }),
  );

  expect(measureTrackM(addReportedSpeed(fixes, 1.3))).toBeCloseTo(80, 0);
});

test('loses at most 35 m when the phone stops reporting a speed during a walk', () => {
  const fixes = [
    ...addReportedSpeed(WALK_FIXES.slice(0, 30), 1.3),
    ...addReportedSpeed(WALK_FIXES.slice(30), 0),
  ];

  expect(measureTrackM(fixes)).toBeGreaterThan(365);
});
