// Composition root of the use cases. Screens and background tasks share one instance.
import { createCache } from '../storage/cache';
import { openAppDatabase } from '../storage/database';
import { createActivityService } from './activity';
import { addAdapterTimeouts } from './addAdapterTimeouts';
import { createAppIconService } from './appIcon';
import { createBackupService } from './backup';
import { createBadgeService } from './badges';
import { createCelebrationService } from './celebrationService';
import { createChallengeService } from './challenges';
import { createCueService } from './cueService';
import { createGoalCelebrationService } from './goalCelebrationService';
import { createHealthService } from './health';
import { createHealthWriteService } from './healthWrites';
import { createLifecycleService } from './lifecycleService';
import { createRamadanService } from './ramadan';
import { createReminderService } from './reminders';
import { createSessionService } from './session';
import { createSettingsService } from './settingsService';
import { createSettingsSyncService } from './settingsSync';
import { createStoryService } from './stories';
import { createWalkService } from './walk';
import { createWidgetService } from './widgets';
import { createWorkoutService } from './workouts';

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
  health: createHealthService,
  healthWrites: createHealthWriteService,
  workouts: createWorkoutService,
  session: createSessionService,
  walk: createWalkService,
  ramadan: createRamadanService,
  challenges: createChallengeService,
  badges: createBadgeService,
  stories: createStoryService,
  settingsSync: createSettingsSyncService,
  reminders: createReminderService,
  appIcon: createAppIconService,
  widgets: createWidgetService,
  backup: createBackupService,
};

const servicesPromiseByAdapters = new WeakMap();

async function createServices(adapters) {
  const serviceNames = Object.keys(SERVICE_FACTORIES);
  const services = {
    adapters,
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
    const servicesPromise = createServices(addAdapterTimeouts(adapters)).catch((error) => {
      servicesPromiseByAdapters.delete(adapters);
      throw error;
    });
    servicesPromiseByAdapters.set(adapters, servicesPromise);
  }
  return servicesPromiseByAdapters.get(adapters);
}
