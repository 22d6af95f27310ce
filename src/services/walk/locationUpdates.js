// Calls to the location tracker. Starts and stops run in order, and none can wait forever.
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { getWalkStatus } from '../../domain/walk/activeWalk';

export const LOCATION_TIMEOUT_MS = 10000;

function addTimeout(promise) {
  return pTimeout(promise, { milliseconds: LOCATION_TIMEOUT_MS });
}

export function createLocationUpdates({ adapters, runLogged, settings }, store) {
  const { locationTracker } = adapters;
  const enqueueCall = pLimit(1);

  return {
    getAccessState: () => addTimeout(locationTracker.getAccessState()),

    /** `onStarted` runs before any queued stop, so that a first fix cannot stop the updates. */
    startUpdates: (onStarted) =>
      enqueueCall(async () => {
        const { t } = settings.getLocale();
        await addTimeout(
          locationTracker.startUpdates({
            title: t('walk.notification.title'),
            body: t('walk.notification.body'),
          }),
        );
        onStarted?.();
      }),

    /** Stops the updates unless a walk is recording. Never rejects. */
    stopUnusedUpdates: () =>
      enqueueCall(() =>
        runLogged('Stopping location updates', async () => {
          if (getWalkStatus(store.getState().walk) === 'recording') return;
          await addTimeout(locationTracker.stopUpdates());
        }),
      ),

    /** Updates latestFix before a walk starts. Returns the unsubscribe function. */
    watchSignal() {
      let isWatching = true;
      let unsubscribe;
      runLogged('Watching the position', async () => {
        unsubscribe = await locationTracker.watchPosition((latestFix) =>
          store.setState({ latestFix }),
        );
        if (!isWatching) unsubscribe();
      });
      return () => {
        isWatching = false;
        unsubscribe?.();
      };
    },
  };
}
