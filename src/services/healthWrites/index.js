// Writes the pending workouts and walks to the health store. A failed write stays pending.
import { createStore } from 'zustand/vanilla';
import { HealthPermissionError } from '../../domain/health/HealthPermissionError';
import {
  deletePendingHealthWrite,
  listPendingHealthWrites,
} from '../../storage/pendingHealthWriteRepository';
import { deleteRoutePoints, listRoutePoints } from '../../storage/routePointRepository';
import { createCoalescedTask } from '../createCoalescedTask';

export function createHealthWriteService({ adapters, database, runLogged, lifecycle }) {
  // failureById maps the id of a write whose last attempt failed to 'denied' or 'failed'.
  const store = createStore(() => ({ failureById: {} }));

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
      setFailure(workout.id, error instanceof HealthPermissionError ? 'denied' : 'failed');
      adapters.logger.logError(`Health write failed for id ${workout.id}`, error);
    }
  }

  /** Attempts every pending write once. Never rejects. */
  const flushPendingWrites = createCoalescedTask(() =>
    runLogged('flushPendingWrites', async () => {
      for (const workout of await listPendingHealthWrites(database)) await writeWorkout(workout);
    }),
  );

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
