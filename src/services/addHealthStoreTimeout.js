// Makes a health store call that never settles reject, so that no screen waits forever.
import pTimeout from 'p-timeout';

export const HEALTH_STORE_TIMEOUT_MS = 20000;

// Permission requests wait for the user and subscriptions never settle, so they have no timeout.
const DATA_METHOD_PATTERN = /^(get|read|save|delete)/;

export function addHealthStoreTimeout(healthStore) {
  const timedStore = { ...healthStore };
  for (const name of Object.keys(healthStore).filter((key) => DATA_METHOD_PATTERN.test(key))) {
    timedStore[name] = async (...args) =>
      pTimeout(healthStore[name](...args), {
        milliseconds: HEALTH_STORE_TIMEOUT_MS,
        message: `healthStore.${name} timed out after ${HEALTH_STORE_TIMEOUT_MS} ms`,
      });
  }
  return timedStore;
}
