// Composition root of the use cases. Screens and background tasks share one instance.
import { createCache } from '../storage/cache';
import { openAppDatabase } from '../storage/database';
import { createActivityService } from './activity';
import { addHealthStoreTimeout } from './addHealthStoreTimeout';
import { createCelebrationService } from './celebrationService';
import { createCueService } from './cueService';
import { createGoalCelebrationService } from './goalCelebrationService';
import { createLifecycleService } from './lifecycleService';
import { createReminderService } from './reminders';
import { createSettingsService } from './settingsService';

// A factory receives the services listed before it. A service can implement:
// - load(): reads its stored state into memory, at launch and after an import or a deletion.
// - start(): subscribes while the user interface is mounted; returns the unsubscribe functions.
// - refreshInBackground(): does its periodic work when a background task wakes the app.
const SERVICE_FACTORIES = {
  lifecycle: createLifecycleService,
  settings: createSettingsService,
  cues: createCueService,
  celebrations: createCelebrationService,
  activity: createActivityService,
  goalCelebration: createGoalCelebrationService,
  reminders: createReminderService,
};

const servicesPromiseByAdapters = new WeakMap();

async function createServices(adapters) {
  const serviceNames = Object.keys(SERVICE_FACTORIES);
  const services = {
    adapters: { ...adapters, healthStore: addHealthStoreTimeout(adapters.healthStore) },
    database: await openAppDatabase(adapters.openDatabase),
    cache: createCache(adapters),

    /** Runs `task` for a caller that cannot show a failure, and logs a rejection. */
    async runLogged(taskName, task) {
      try {
        await task();
      } catch (error) {
        adapters.logger.logError(`${taskName} failed`, error);
      }
    },

    async loadAll() {
      for (const name of serviceNames) await services[name].load?.();
    },

    startAll() {
      const unsubscribeFunctions = serviceNames.flatMap((name) => services[name].start?.() ?? []);
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },

    async refreshAllInBackground() {
      for (const name of serviceNames) {
        await services.runLogged(`${name}.refreshInBackground`, () =>
          services[name].refreshInBackground?.(),
        );
      }
    },
  };

  for (const name of serviceNames) services[name] = SERVICE_FACTORIES[name](services);
  await services.loadAll();
  return services;
}

/** Resolves with the one instance for `adapters`. A call after a rejection starts a new attempt. */
export function loadServices(adapters) {
  if (!servicesPromiseByAdapters.has(adapters)) {
    const servicesPromise = createServices(adapters).catch((error) => {
      servicesPromiseByAdapters.delete(adapters);
      throw error;
    });
    servicesPromiseByAdapters.set(adapters, servicesPromise);
  }
  return servicesPromiseByAdapters.get(adapters);
}
