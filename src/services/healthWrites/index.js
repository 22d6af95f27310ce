// Writes the pending workouts and walks to the health store. A failed write stays pending.
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import {
  deletePendingHealthWrite,
  listPendingHealthWrites,
} from '../../storage/pendingHealthWriteRepository';
import { deleteRoutePoints, listRoutePoints } from '../../storage/routePointRepository';

export function createHealthWriteService({ adapters, database, runLogged, lifecycle }) {
  // failureById maps the id of a write whose last attempt failed to 'denied' or 'failed'.
  const store = createStore(() => ({ failureById: {} }));
  const enqueueFlush = pLimit(1);
  let queuedFlush = null;

  function setFailure(id, failure) {
    store.setState(({ failureById }) => ({ failureById: { ...failureById, [id]: failure } }));
  }

  async function writeWorkout(workout) {
    setFailure(workout.id, undefined);
    try {
      await adapters.healthStore.saveWorkout(workout, await listRoutePoints(database, workout.id));
      await database.runTransaction(async (transaction) => {
        await deleteRoutePoints(transaction, workout.id);
        await deletePendingHealthWrite(transaction, workout.id);
      });
    } catch (error) {
      setFailure(workout.id, error.code === 'PERMISSION_ERROR' ? 'denied' : 'failed');
      adapters.logger.logError(`Health write failed for id ${workout.id}`, error);
    }
  }

  /** Attempts every pending write once. Never rejects. Calls during a flush share one more flush. */
  function flushPendingWrites() {
    queuedFlush ??= enqueueFlush(() =>
      runLogged('flushPendingWrites', async () => {
        queuedFlush = null;
        for (const workout of await listPendingHealthWrites(database)) await writeWorkout(workout);
      }),
    );
    return queuedFlush;
  }

  return {
    store,
    flushPendingWrites,
    listPendingWrites: () => listPendingHealthWrites(database),
    load: () => store.setState({ failureById: {} }),

    start() {
      flushPendingWrites();
      return [lifecycle.subscribeToForeground(flushPendingWrites)];
    },

    refreshInBackground: flushPendingWrites,
  };
}
