// Past walks, recorded by the app's own rules from simulated fixes.
import { addDaysToDate, getDayStartTime, toLocalDate } from '../../src/domain/dates';
import { addFixToWalk, createWalk, pauseWalk } from '../../src/domain/walk/activeWalk';
import { buildWalkLog } from '../../src/domain/walk/walkLog';
import { toWalkLogRow } from '../../src/storage/walkLogRepository';
import { getRouteCoordinate } from '../fakes/simulatedRoute';
import { createDateRandom } from './createDateRandom';

// The preview saves every route to localStorage, so the walks are few and their fixes sparse.
const MAX_WALK_COUNT = 8;
const FIX_INTERVAL_SEC = 30;
const WALK_PROBABILITY = 0.25;

function generateWalk(date) {
  const random = createDateRandom(date, 'walkRoute');
  const startHour = random() < 0.35 ? 6 : 18;
  const startMs = getDayStartTime(date).setHours(startHour, Math.floor(random() * 90));
  const lengthM = 1700 + random() * 900;
  const shape = random() * 2 * Math.PI;
  const route = [];
  let walk = createWalk(`walk-${date}`, startMs);
  let timeMs = startMs;

  for (let distanceM = 0; distanceM < lengthM; timeMs += FIX_INTERVAL_SEC * 1000) {
    const fix = { timeMs, ...getRouteCoordinate(distanceM, shape), accuracyM: 5 };
    const result = addFixToWalk(walk, fix);
    walk = result.walk;
    route.push(...result.points);
    distanceM += FIX_INTERVAL_SEC * (1.4 + 0.2 * Math.sin(shape + distanceM / 500));
  }
  const walkLog = buildWalkLog(
    { ...pauseWalk(walk, timeMs).walk, pedometerSteps: Math.round(lengthM * 1.38) },
    {},
  );
  return { walkLog, route };
}

/** Returns the walk_logs rows and the health store's samples for the days before `endTime`. */
export function generateWalks({ endTime, dayCount }) {
  const walks = [];
  for (let offset = 1; offset <= dayCount && walks.length < MAX_WALK_COUNT; offset += 1) {
    const date = addDaysToDate(toLocalDate(endTime), -offset);
    if (createDateRandom(date, 'walk')() < WALK_PROBABILITY) walks.push(generateWalk(date));
  }
  return {
    walkLogs: walks.map(({ walkLog }) => toWalkLogRow(walkLog)),
    workoutSamples: walks.map(
      ({ walkLog: { id, startedAt, endedAt, kcal, distanceM }, route }) => ({
        id,
        activityType: 'walking',
        startedAt,
        endedAt,
        kcal,
        distanceM,
        route,
      }),
    ),
  };
}
