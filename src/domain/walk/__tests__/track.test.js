import Alea from 'alea';
import fc from 'fast-check';
import { createCoordinate, createStraightWalk } from '../../../../test/walkPoints';
import { getSignalQuality } from '../fixes';
import { addFixToTrack, createTrack, pauseTrack } from '../track';

/** Returns the track after `fixes` and a pause, with all its route points. */
function replayFixes(fixes, endMs = fixes.at(-1).timeMs) {
  const results = [{ track: createTrack(0), points: [] }];
  for (const fix of fixes) results.push(addFixToTrack(results.at(-1).track, fix));
  results.push(pauseTrack(results.at(-1).track, endMs));
  return { ...results.at(-1).track, points: results.flatMap((result) => result.points) };
}

/** Returns 300 fixes scattered uniformly within `radiusM` of a point that moves at `speedMps`. */
function createNoisyFixes({ radiusM, accuracyM, intervalSec = 1, speedMps = 0, ...start }) {
  const { startMs = 0, northM = 0 } = start;
  const random = Alea('noise');
  return Array.from({ length: 300 }, (_, index) => {
    const offsetM = radiusM * Math.sqrt(random());
    const angle = 2 * Math.PI * random();
    const centreM = northM + speedMps * index * intervalSec;
    return {
      timeMs: startMs + index * intervalSec * 1000,
      accuracyM,
      ...createCoordinate(centreM + offsetM * Math.cos(angle), offsetM * Math.sin(angle)),
    };
  });
}

describe('distance', () => {
  test.each([1, 2, 5, 30])('measures 400 m from fixes %i s apart', (intervalSec) => {
    const fixes = createStraightWalk({ distanceM: 400, intervalSec });
    expect(replayFixes(fixes).distanceM).toBeCloseTo(400, 0);
  });

  test('measures a run at 5 m/s as one segment', () => {
    const track = replayFixes(
      createStraightWalk({ distanceM: 500, durationSec: 100, intervalSec: 1 }),
    );
    expect(track.distanceM).toBeCloseTo(500, 0);
    expect(track.segmentStarts).toHaveLength(1);
  });

  test('measures a walk of 419 m with 4 m of noise within 3%', () => {
    const fixes = createNoisyFixes({ radiusM: 4, accuracyM: 8, speedMps: 1.4 });
    expect(Math.abs(replayFixes(fixes).distanceM - 419)).toBeLessThan(12.5);
  });

  test.each([
    [100, 1],
    [100, 5],
    [30, 1],
    [30, 2],
    [15, 2],
  ])(
    'measures 600 m in lengths of %i m within 2%% from fixes %i s apart',
    (lengthM, intervalSec) => {
      const durationSec = lengthM * 0.8;
      const fixes = Array.from({ length: 600 / lengthM }, (_, index) =>
        createStraightWalk({
          startMs: index * durationSec * 1000,
          northM: index % 2 === 0 ? 0 : lengthM,
          distanceM: index % 2 === 0 ? lengthM : -lengthM,
          durationSec,
          intervalSec,
        }),
      ).flat();
      expect(Math.abs(replayFixes(fixes).distanceM - 600)).toBeLessThan(12);
    },
  );

  test('measures 222 m across the 180th meridian', () => {
    const fixes = Array.from({ length: 101 }, (_, index) => ({
      timeMs: index * 1000,
      accuracyM: 5,
      latitude: 0,
      longitude: (index < 50 ? 180 : -180) + (index - 50) * 0.00002,
    }));
    expect(replayFixes(fixes).distanceM).toBeCloseTo(222.6, 0);
  });

  test.each([8, 15, 30])('does not count a ride at %i m/s between two walks', (speedMps) => {
    const rideM = speedMps * 120;
    const fixes = [
      { distanceM: 200 },
      { startMs: 150000, northM: 200, distanceM: rideM, durationSec: 120 },
      { startMs: 270000, northM: 200 + rideM, distanceM: 200 },
    ].flatMap((options) => createStraightWalk({ ...options, intervalSec: 2 }));
    expect(Math.abs(replayFixes(fixes).distanceM - 400)).toBeLessThan(20);
  });
});

describe('accuracy', () => {
  test('accepts fixes with an accuracy of 30 m', () => {
    const fixes = createStraightWalk({ distanceM: 400, accuracyM: 30 });
    expect(replayFixes(fixes).distanceM).toBeCloseTo(400, 0);
  });

  test.each([30.1, 0, -1, null])('discards fixes with an accuracy of %p', (accuracyM) => {
    expect(replayFixes(createStraightWalk({ distanceM: 400, accuracyM })).points).toEqual([]);
  });

  test.each([
    [12, 30000, 'strong'],
    [13, 0, 'fair'],
    [31, 0, 'weak'],
    [5, 30001, 'searching'],
  ])('rates an accuracy of %i m at an age of %i ms as %s', (accuracyM, nowMs, expected) => {
    expect(getSignalQuality({ timeMs: 0, accuracyM }, nowMs)).toBe(expected);
  });
});

describe('drift', () => {
  test.each([
    { radiusM: 4, accuracyM: 10, intervalSec: 1 },
    { radiusM: 4, accuracyM: 5, intervalSec: 10 },
    { radiusM: 8, accuracyM: 10, intervalSec: 2 },
    { radiusM: 14, accuracyM: 25, intervalSec: 5 },
  ])('adds no distance before the first movement for %j', (options) => {
    expect(replayFixes(createNoisyFixes(options)).distanceM).toBe(0);
  });

  test.each([1, 2, 10])('adds under 10 m during a stop with fixes %i s apart', (intervalSec) => {
    const fixes = [
      ...createStraightWalk({ distanceM: 200 }),
      ...createNoisyFixes({ radiusM: 4, accuracyM: 10, intervalSec, startMs: 151000, northM: 200 }),
    ];
    expect(replayFixes(fixes).distanceM).toBeLessThan(210);
  });

  test.each([
    [14, 12],
    [40, 22],
  ])('counts a repeated drift of %i m at most once at an accuracy of %i m', (driftM, accuracyM) => {
    const driftingFixes = Array.from({ length: 600 }, (_, index) => ({
      timeMs: 151000 + index * 1000,
      accuracyM,
      ...createCoordinate(200, (driftM / 2) * (1 - Math.cos(index / 30))),
    }));
    const fixes = [...createStraightWalk({ distanceM: 200, accuracyM }), ...driftingFixes];
    expect(replayFixes(fixes).distanceM).toBeLessThan(201 + driftM);
  });
});

describe('bad fixes', () => {
  test('loses at most one fix interval to a bad fix at any index', () => {
    const cases = fc.record({
      intervalSec: fc.constantFrom(1, 2, 5, 10, 30),
      badIndex: fc.integer({ min: 0, max: 40 }),
      errorM: fc.integer({ min: 100, max: 50000 }),
    });
    const examples = [0, 1, 40].map((badIndex) => [{ intervalSec: 30, badIndex, errorM: 100 }]);
    fc.assert(
      fc.property(cases, ({ intervalSec, badIndex, errorM }) => {
        const stepM = 1.4 * intervalSec;
        const distanceM = 40 * stepM;
        const fixes = createStraightWalk({ distanceM, durationSec: 40 * intervalSec, intervalSec });
        Object.assign(fixes[badIndex], createCoordinate(badIndex * stepM, errorM));

        const track = replayFixes(fixes);
        expect(Math.abs(track.distanceM - distanceM)).toBeLessThan(stepM + 0.1);
        expect(track.points.filter(({ longitude }) => longitude !== 46.7)).toEqual([]);
      }),
      { seed: 5, numRuns: 200, examples },
    );
  });

  test('ignores a bad fix after a long stop', () => {
    const fixes = createStraightWalk({ distanceM: 0, durationSec: 600 });
    Object.assign(fixes[100], createCoordinate(300));
    expect(replayFixes(fixes).distanceM).toBe(0);
  });

  test('starts a new segment when the position shifts permanently', () => {
    const track = replayFixes([
      ...createStraightWalk({ distanceM: 200 }),
      ...createStraightWalk({ startMs: 155000, northM: 200, eastM: 500, distanceM: 200 }),
    ]);
    expect(track.distanceM).toBeCloseTo(400, 0);
    expect(track.segmentStarts).toHaveLength(2);
  });

  test('ignores a fix from before the start', () => {
    const staleFix = { timeMs: -60000, accuracyM: 5, ...createCoordinate(-80) };
    const fixes = [staleFix, ...createStraightWalk({ distanceM: 200 })];
    expect(replayFixes(fixes).distanceM).toBeCloseTo(200, 0);
  });

  test('ignores a batch that is delivered twice', () => {
    const fixes = createStraightWalk({ distanceM: 200 });
    expect(replayFixes([...fixes, ...fixes])).toEqual(replayFixes(fixes));
  });
});

describe('gaps', () => {
  function replayWithSilence(silenceMs) {
    return replayFixes([
      ...createStraightWalk({ distanceM: 200 }),
      ...createStraightWalk({ startMs: 150000 + silenceMs, northM: 300, distanceM: 200 }),
    ]);
  }

  test('connects fixes that are 90 s apart', () => {
    expect(replayWithSilence(90000)).toMatchObject({ distanceM: expect.closeTo(500, 0), gapMs: 0 });
  });

  test('does not connect fixes that are 91 s apart', () => {
    expect(replayWithSilence(91000)).toMatchObject({
      distanceM: expect.closeTo(400, 0),
      gapMs: 91000,
    });
  });

  test('counts the time from the last fix to the end as a gap', () => {
    expect(replayFixes(createStraightWalk({ distanceM: 200 }), 750000).gapMs).toBe(600000);
  });
});

test('keeps no fix history after 4 hours', () => {
  const fixes = createStraightWalk({ distanceM: 19200, intervalSec: 10 });
  const track = fixes.reduce((state, fix) => addFixToTrack(state, fix).track, createTrack(0));
  expect(JSON.stringify(track).length).toBeLessThan(700);
});
