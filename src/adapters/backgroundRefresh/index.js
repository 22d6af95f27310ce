// Runs services.refreshAllInBackground() whenever the system wakes the app: from the periodic task
// on both platforms, and from HealthKit's delivery of new steps on iOS.
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { appState } from '../appState';
import { logger } from '../logger';
import { refreshServices } from './refreshServices';
import { observeSteps } from './stepObserver';

const TASK_NAME = 'background-refresh';
const MINIMUM_INTERVAL_MIN = 15;

// HealthKit refuses an observer before authorization. The access state is cached, so a launch in
// the background does not wait.
function waitForHealthAccess(statusStore) {
  return new Promise((resolve) => {
    function checkAccessState({ accessState }) {
      if (accessState !== 'granted') return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = statusStore.subscribe(checkAccessState);
    checkAccessState(statusStore.getState());
  });
}

/** Call once, at module scope. */
export function registerBackgroundRefresh(loadAppServices) {
  async function runTask() {
    try {
      await refreshServices(await loadAppServices());
      return BackgroundTaskResult.Success;
    } catch (error) {
      logger.logError(`Task ${TASK_NAME} failed`, error);
      return BackgroundTaskResult.Failed;
    }
  }

  async function startStepObserver() {
    const { activity } = await loadAppServices();
    await waitForHealthAccess(activity.statusStore);
    // In the foreground the services poll the health store themselves.
    await observeSteps(() => {
      if (!appState.isForeground()) runTask();
    });
  }

  defineTask(TASK_NAME, runTask);
  Promise.all([
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }),
    startStepObserver(),
  ]).catch((error) => logger.logError(`Registering ${TASK_NAME} failed`, error));
}
