// The refresh that the periodic task, HealthKit deliveries and Android widget updates share.
import pTimeout from 'p-timeout';

// A HealthKit delivery lasts 25 seconds and a widget task 30, which include loading the services.
const REFRESH_TIMEOUT_MS = 24000;

let refreshPromise = null;

/** A call during a refresh joins it, because a second refresh would cancel the first one's reads. */
export function refreshServices(services) {
  refreshPromise ??= pTimeout(services.refreshAllInBackground(), {
    milliseconds: REFRESH_TIMEOUT_MS,
    message: `refreshAllInBackground timed out after ${REFRESH_TIMEOUT_MS} ms`,
  }).finally(() => {
    refreshPromise = null;
  });
  return refreshPromise;
}
