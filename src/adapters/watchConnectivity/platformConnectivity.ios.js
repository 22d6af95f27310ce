// Sends the snapshot as the WCSession application context, which targets/watch/PhoneSession.swift reads.
import {
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';
import { logger } from '../logger';

let latestContext = null;

function subscribeToSession() {
  // The watch app counts as not installed until the session activates, which cannot be awaited.
  watchEvents.addListener('installed', (isInstalled) => {
    if (isInstalled) updateApplicationContext(latestContext);
  });
  watchEvents.addListener('application-context-error', ({ error }) =>
    logger.logError('updateApplicationContext failed', error),
  );
}

export const watchConnectivity = {
  async sendSnapshot(snapshot) {
    if (latestContext === null) subscribeToSession();
    latestContext = { snapshotJson: JSON.stringify(snapshot) };
    if (await getIsWatchAppInstalled()) updateApplicationContext(latestContext);
  },
};
