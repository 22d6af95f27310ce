// Publishes the snapshot to the widgets, the watch and the cache when its content changes.
import { countDaysBetween } from '../../domain/dates';
import { readCachedSnapshot, writeCachedSnapshot } from '../../storage/widgetSnapshotCache';
import { isAccessLocked } from '../activity/healthAccess';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';

// Keeps the first publish off the launch path and merges the store updates of one sync.
const CHANGE_DELAY_MS = 1000;
const LIVE_STEPS_DELAY_MS = 15000;

export function createWidgetService({ adapters, cache, runLogged, lifecycle, settings, activity }) {
  const destinations = {
    widgets: (snapshot) => adapters.widgetPublisher.publishSnapshot(snapshot),
    watch: (snapshot) => adapters.watchConnectivity.sendSnapshot(snapshot),
    cache: (snapshot) => writeCachedSnapshot(cache, snapshot),
  };
  let sentJsonByDestination = {};
  let publishTimer;
  let pendingDelayMs = Infinity;

  function getStatus(today) {
    const { accessState, hasTotals, hasSyncError, syncDate } = activity.statusStore.getState();
    if (!settings.store.getState().isOnboardingComplete) return 'onboarding';
    if (isAccessLocked(accessState)) return 'locked';
    // A whole day without a successful read would be displayed as 0 steps and a broken streak.
    const hasUnreadDay = hasSyncError && countDaysBetween(syncDate ?? today, today) > 1;
    return hasTotals && !hasUnreadDay ? 'ready' : 'outdated';
  }

  function buildSnapshot() {
    const today = lifecycle.getToday();
    return buildWidgetSnapshot({
      status: getStatus(today),
      today,
      settings: settings.getSettings(),
      locale: settings.getLocale(),
      pastProgress: activity.historyStore.getState().pastProgress,
      getDaySummary: activity.getDaySummary,
    });
  }

  /** Skips a snapshot that the destination has. After a failure, the next publish sends it again. */
  async function sendSnapshot(destinationName, snapshot, json) {
    if (sentJsonByDestination[destinationName] === json) return;
    sentJsonByDestination[destinationName] = json;
    try {
      await destinations[destinationName](snapshot);
    } catch (error) {
      delete sentJsonByDestination[destinationName];
      adapters.logger.logError(`Sending the snapshot to the ${destinationName} failed`, error);
    }
  }

  function cancelScheduledPublish() {
    clearTimeout(publishTimer);
    pendingDelayMs = Infinity;
  }

  function publishSnapshot() {
    cancelScheduledPublish();
    return runLogged('Publishing the widget snapshot', () => {
      const snapshot = buildSnapshot();
      const json = JSON.stringify(snapshot);
      return Promise.all(
        Object.keys(destinations).map((name) => sendSnapshot(name, snapshot, json)),
      );
    });
  }

  /** Does nothing while a publish with the same or a shorter delay is pending. */
  function schedulePublish(delayMs) {
    if (pendingDelayMs <= delayMs) return;
    clearTimeout(publishTimer);
    pendingDelayMs = delayMs;
    publishTimer = setTimeout(publishSnapshot, delayMs);
  }

  function clearSentSnapshots() {
    sentJsonByDestination = {};
  }

  function handleChange() {
    schedulePublish(CHANGE_DELAY_MS);
  }

  // The watch does not confirm delivery, so each return to the foreground sends the snapshot again.
  function handleForeground() {
    clearSentSnapshots();
    handleChange();
  }

  return {
    buildSnapshot,

    /** Resolves with the latest published snapshot, or a new one on a cache miss. */
    readSnapshot: async () => (await readCachedSnapshot(cache)) ?? buildSnapshot(),

    load: clearSentSnapshots,

    start() {
      handleChange();
      return [
        settings.store.subscribe(handleChange),
        activity.statusStore.subscribe(handleChange),
        activity.historyStore.subscribe(handleChange),
        activity.todayStore.subscribe(() => schedulePublish(LIVE_STEPS_DELAY_MS)),
        lifecycle.subscribeToForeground(handleForeground),
        lifecycle.subscribeToBackground(publishSnapshot),
        cancelScheduledPublish,
      ];
    },

    refreshInBackground: publishSnapshot,
  };
}
