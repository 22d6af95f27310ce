// Location points for tests, placed in metres from one origin.
const ORIGIN = { latitude: 24.7, longitude: 46.7 };
const METRES_PER_DEGREE = (6378137 * Math.PI) / 180;

export function createCoordinate(northM, eastM = 0) {
  return {
    latitude: ORIGIN.latitude + northM / METRES_PER_DEGREE,
    longitude:
      ORIGIN.longitude + eastM / METRES_PER_DEGREE / Math.cos((ORIGIN.latitude * Math.PI) / 180),
  };
}

/** Returns the fixes of a walk to the north, both ends included. The default pace is 12:30 per km. */
export function createStraightWalk({
  startMs = 0,
  distanceM,
  durationSec = distanceM * 0.75,
  intervalSec = 5,
  northM = 0,
  eastM = 0,
  accuracyM = 5,
}) {
  return Array.from({ length: Math.floor(durationSec / intervalSec) + 1 }, (_, index) => {
    const timeMs = startMs + index * intervalSec * 1000;
    const offsetM = (distanceM * index * intervalSec) / durationSec;
    return { timeMs, accuracyM, ...createCoordinate(northM + offsetM, eastM) };
  });
}

/** Converts fixes to the argument of emitLocations. */
export function toLocationPoints(fixes) {
  return fixes.map(({ timeMs, ...position }) => ({
    time: new Date(timeMs).toISOString(),
    ...position,
  }));
}

/** Emits a straight walk that starts now on a test device. */
export function emitStraightWalk({ adapters, controls }, options) {
  const startMs = adapters.clock.getTime().getTime();
  controls.emitLocations(toLocationPoints(createStraightWalk({ startMs, ...options })));
}
