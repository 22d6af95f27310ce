// The task that receives the fixes of a walk, in the foreground and with the screen locked.
import { defineTask } from 'expo-task-manager';
import { deliverLocations, LOCATION_TASK_NAME } from './locationTracker';
import { logger } from './logger';

export function registerLocationTask(loadAppServices) {
  defineTask(LOCATION_TASK_NAME, async ({ data, error }) => {
    if (error) return logger.logError(`Task ${LOCATION_TASK_NAME} received an error`, error);
    // In a new process, loading recovers the walk and sets the fix listener.
    await loadAppServices();
    return deliverLocations(data.locations);
  });
}
