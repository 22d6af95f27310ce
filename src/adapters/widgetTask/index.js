/**
 * registerWidgetTask(loadAppServices) registers the task that the system runs to draw a widget while
 * the app may be closed. `loadAppServices()` resolves with the services.
 */
export { registerWidgetTask } from './platformTask';
