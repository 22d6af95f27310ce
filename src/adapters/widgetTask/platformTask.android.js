// The headless task that Android runs per widget when it is added or resized, and every 30 minutes.
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { selectWidgetContent } from '../../domain/widgetContent';
import { renderAndroidWidget } from '../../widgets/android';
import { refreshServices } from '../backgroundRefresh/refreshServices';
import { logger } from '../logger';

const DRAW_ACTIONS = ['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'];

export function registerWidgetTask(loadAppServices) {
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
