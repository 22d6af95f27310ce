// GPS walks: recording, saving and reading them back. The store is described in walkState.js.
import uuid from 'react-native-uuid';
import {
  addFixToWalk,
  createWalk,
  getWalkStatus,
  isWalkTooShort,
  pauseWalk,
  resumeWalk,
} from '../../domain/walk/activeWalk';
import { EMPTY_POLYLINE, extendPolyline } from '../../domain/walk/polyline';
import { buildWalkLog } from '../../domain/walk/walkLog';
import {
  deletePendingHealthWrite,
  insertPendingHealthWrite,
} from '../../storage/pendingHealthWriteRepository';
import { deleteRoutePoints, listRoutePoints } from '../../storage/routePointRepository';
import {
  deleteWalkLog,
  insertWalkLog,
  listWalkLogs,
  readWalkLog,
} from '../../storage/walkLogRepository';
import { subscribeToValue } from '../subscribeToValue';
import { createLocationUpdates } from './locationUpdates';
import { createWalkState } from './walkState';
import { createWalkSteps } from './walkSteps';

// A fix dated further ahead would make every later fix stale.
const MAX_CLOCK_SKEW_MS = 60000;

export function createWalkService(services) {
  const { adapters, database, runLogged, lifecycle, settings } = services;
  const { cues, celebrations, health, healthWrites } = services;
  const { store, applyTransition, persistWalk, endWalk, loadWalk } = createWalkState(services);
  const location = createLocationUpdates(services, store);
  const steps = createWalkSteps(services, store);
  const getWalk = () => store.getState().walk;
  const getStatus = () => getWalkStatus(getWalk());
  const getNowMs = () => adapters.clock.getTime().getTime();
  const isWalkActive = () => getWalk() !== null;
  let resumeCelebrations;

  function announceSplit(previousWalk) {
    const { units } = settings.getSettings();
    const times = getWalk().splitTimes[units];
    if (times.length === previousWalk.splitTimes[units].length) return;
    const { t } = settings.getLocale();
    const minutes = Math.round((times.at(-1) - (times.at(-2) ?? 0)) / 60);
    const duration = t('walk.minutes', { count: minutes });
    cues.playCue('success', t(`walk.cue.${units}`, { number: times.length, duration }));
  }

  /** Resolves once the batch is stored, so that a background task stays alive until then. */
  function recordFixes(fixes) {
    // The system restores the registration after a restart, and an earlier stop can have failed.
    if (getStatus() !== 'recording') return location.stopUnusedUpdates();
    const previousWalk = getWalk();
    for (const fix of fixes.filter(({ timeMs }) => timeMs <= getNowMs() + MAX_CLOCK_SKEW_MS)) {
      applyTransition(addFixToWalk(getWalk(), fix, steps.isPedometerCounting()));
      store.setState({ latestFix: fix });
    }
    announceSplit(previousWalk);
    return persistWalk();
  }

  function pauseRecording() {
    if (getStatus() !== 'recording') return;
    applyTransition(pauseWalk(getWalk(), getNowMs()));
    persistWalk();
  }

  async function saveWalk() {
    pauseRecording();
    const [weightKg] = await Promise.all([health.readLatestWeightKg(), steps.reconcileSteps()]);
    const { walk, polyline } = store.getState();
    const walkLog = buildWalkLog(walk, { weightKg, heightCm: settings.getSettings().heightCm });
    await endWalk(
      async (transaction) => {
        await insertWalkLog(transaction, walkLog);
        await insertPendingHealthWrite(transaction, { ...walkLog, activityType: 'walking' });
      },
      { walkLog, polyline },
    );
    healthWrites.flushPendingWrites();
  }

  // Android starts its service only in the foreground, and a revoked permission ends the updates.
  function restoreRecording() {
    if (isWalkActive()) steps.reconcileSteps();
    if (getStatus() === 'recording') runLogged('Restoring location updates', location.startUpdates);
  }

  // These also apply in a background task, where start() is not called.
  adapters.locationTracker.setFixListener(recordFixes);
  subscribeToValue(store, getStatus, location.stopUnusedUpdates);
  subscribeToValue(store, isWalkActive, (isActive) => {
    if (isActive) resumeCelebrations = celebrations.suspendCelebrations();
    else resumeCelebrations();
  });

  return {
    store,
    isWalkActive,
    getLocationAccessState: location.getAccessState,
    watchSignal: location.watchSignal,
    pauseRecording,
    saveWalk,

    /** Starts a walk or resumes the paused one. Rejects and changes nothing if updates cannot start. */
    startRecording: () =>
      location.startUpdates(() => {
        if (getStatus() === 'idle') store.setState({ walk: createWalk(uuid.v4(), getNowMs()) });
        if (getStatus() === 'paused') applyTransition(resumeWalk(getWalk(), getNowMs()));
        persistWalk();
      }),

    /** Pauses the walk and saves it unless it is too short. Resolves with whether it was saved. */
    async stopWalk() {
      pauseRecording();
      if (isWalkTooShort(getWalk(), getNowMs())) return false;
      await saveWalk();
      return true;
    },

    discardWalk: () => endWalk((transaction) => deleteRoutePoints(transaction, getWalk().id)),
    dismissSummary: () => store.setState({ summary: null }),
    listWalkLogs: () => listWalkLogs(database),
    readWalkLog: (id) => readWalkLog(database, id),

    /** Also cancels a pending write. A copy that the health store already has is kept. */
    deleteWalkLog: (id) =>
      database.runTransaction(async (transaction) => {
        await deleteWalkLog(transaction, id);
        await deleteRoutePoints(transaction, id);
        await deletePendingHealthWrite(transaction, id);
      }),

    /** Reads the route from SQLite while its write is pending, and from the health store after. */
    async readPolyline(walkLog) {
      const localPoints = await listRoutePoints(database, walkLog.id);
      const points =
        localPoints.length > 0 ? localPoints : await adapters.healthStore.readWorkoutRoute(walkLog);
      return extendPolyline(EMPTY_POLYLINE, points, walkLog.segmentStarts);
    },

    load: loadWalk,

    start() {
      restoreRecording();
      location.stopUnusedUpdates();
      return [
        steps.subscribeToSensor(),
        lifecycle.subscribeToForeground(restoreRecording),
        lifecycle.subscribeToBackground(persistWalk),
      ];
    },
  };
}
