// The walk in memory and its copy in SQLite. Memory changes first, so that no fix waits for a write.
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { recoverWalk } from '../../domain/walk/activeWalk';
import { EMPTY_POLYLINE, extendPolyline } from '../../domain/walk/polyline';
import {
  deleteActiveWalk,
  insertActiveWalk,
  readActiveWalk,
  updateActiveWalk,
} from '../../storage/activeWalkRepository';
import { insertRoutePoints, listRoutePoints } from '../../storage/routePointRepository';
import { createCoalescedTask } from '../createCoalescedTask';

// latestFix is unfiltered. summary is { walkLog, polyline } of the walk that has just been saved.
const IDLE_STATE = { walk: null, polyline: EMPTY_POLYLINE, latestFix: null, summary: null };

export function createWalkState({ adapters, database, runLogged }) {
  const store = createStore(() => IDLE_STATE);
  const enqueueWrite = pLimit(1);
  let unsavedPoints = [];
  let storedWalkId = null;

  async function writeWalk() {
    const { walk } = store.getState();
    if (!walk) return;
    const points = [...unsavedPoints];
    const writeRow = walk.id === storedWalkId ? updateActiveWalk : insertActiveWalk;
    await database.runTransaction(async (transaction) => {
      // No row changes when "Delete my data" has removed the walk.
      const changedRowCount = await writeRow(transaction, walk);
      if (changedRowCount > 0) await insertRoutePoints(transaction, walk.id, points);
    });
    storedWalkId = walk.id;
    unsavedPoints = unsavedPoints.slice(points.length);
  }

  /** Never rejects. The next call also retries a failed write. */
  const persistWalk = createCoalescedTask(() =>
    runLogged('Storing the active walk', () => enqueueWrite(writeWalk)),
  );

  /** Publishes the result of a transition of activeWalk.js. */
  function applyTransition({ walk, points }, polyline = store.getState().polyline) {
    unsavedPoints.push(...points);
    store.setState({ walk, polyline: extendPolyline(polyline, points, walk.track.segmentStarts) });
  }

  /**
   * Deletes the walk in one transaction with `writeResult(transaction)`, which sees the whole route.
   * Rejects and keeps the walk when the transaction fails.
   */
  function endWalk(writeResult, summary = null) {
    return enqueueWrite(async () => {
      await database.runTransaction(async (transaction) => {
        await insertRoutePoints(transaction, store.getState().walk.id, unsavedPoints);
        await deleteActiveWalk(transaction);
        await writeResult(transaction);
      });
      unsavedPoints = [];
      store.setState({ ...IDLE_STATE, summary });
    });
  }

  function loadWalk() {
    return enqueueWrite(async () => {
      const walk = await readActiveWalk(database);
      const points = walk ? await listRoutePoints(database, walk.id) : [];
      storedWalkId = walk?.id;
      unsavedPoints = [];
      if (!walk) return store.setState(IDLE_STATE);
      applyTransition(
        recoverWalk(walk, adapters.clock.getTime().getTime()),
        extendPolyline(EMPTY_POLYLINE, points, walk.track.segmentStarts),
      );
    });
  }

  return { store, applyTransition, persistWalk, endWalk, loadWalk };
}
