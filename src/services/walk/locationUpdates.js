// Calls to the location tracker. Starts and stops run in order.
import pLimit from 'p-limit';
import { getWalkStatus } from '../../domain/walk/activeWalk';

export function createLocationUpdates({ adapters, runLogged, settings }, store) {
  const { locationTracker } = adapters;
  const enqueueCall = pLimit(1);

  return {
    getAccessState: locationTracker.getAccessState,

    /** `onStarted` runs before any queued stop, so that a first fix cannot stop the updates. */
    startUpdates: (onStarted) =>
      enqueueCall(async () => {
        const { t } = settings.getLocale();
        await locationTracker.startUpdates({
          title: t('walk.notification.title'),
          body: t('walk.notification.body'),
        });
        onStarted?.();
      }),

    /** Stops the updates unless a walk is recording. Never rejects. */
    stopUnusedUpdates: () =>
      enqueueCall(() =>
        runLogged('Stopping location updates', async () => {
          if (getWalkStatus(store.getState().walk) === 'recording') return;
          await locationTracker.stopUpdates();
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
