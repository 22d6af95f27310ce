// The headless task that Android runs per widget when it is added or resized, and every 30 minutes.
import pTimeout from 'p-timeout';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { selectWidgetContent } from '../../domain/widgetContent';
import { renderAndroidWidget } from '../../widgets/android';
import { logger } from '../logger';

const DRAW_ACTIONS = ['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'];
// Android ends the task after 30 seconds, which include loading the services.
const REFRESH_TIMEOUT_MS = 24000;

export function registerWidgetTask(loadAppServices) {
  let refreshPromise = null;

  // The tasks of several widgets start together, and a second refresh would cancel the first.
  function refreshServices(services) {
    refreshPromise ??= pTimeout(services.refreshAllInBackground(), {
      milliseconds: REFRESH_TIMEOUT_MS,
    }).finally(() => {
      refreshPromise = null;
    });
    return refreshPromise;
  }

  async function updateWidget({ widgetInfo, renderWidget }) {
    const services = await loadAppServices();
    const { runLogged, lifecycle, widgets } = services;

    function drawSnapshot(snapshot) {
      const content = selectWidgetContent(snapshot, lifecycle.getToday());
      renderWidget(renderAndroidWidget(widgetInfo, content));
    }

    await runLogged('Drawing the cached snapshot', () => widgets.readSnapshot().then(drawSnapshot));
    await runLogged('Refreshing for a widget', () => refreshServices(services));
    drawSnapshot(widgets.buildSnapshot());
  }

  registerWidgetTaskHandler(async (task) => {
    if (!DRAW_ACTIONS.includes(task.widgetAction)) return;
    try {
      await updateWidget(task);
    } catch (error) {
      logger.logError(`${task.widgetAction} of ${task.widgetInfo.widgetName} failed`, error);
    }
  });
}
