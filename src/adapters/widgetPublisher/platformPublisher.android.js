// Draws each widget on the home screen again.
import { getWidgetInfo, requestWidgetUpdateById } from 'react-native-android-widget';
import { selectWidgetContent } from '../../domain/widgetContent';
import { ANDROID_WIDGET_NAMES, renderAndroidWidget } from '../../widgets/android';

// requestWidgetUpdate does not await rendering, so an error there would be an unhandled rejection.
async function updateWidgets(widgetName, content) {
  for (const { widgetId } of await getWidgetInfo(widgetName)) {
    await requestWidgetUpdateById({
      widgetName,
      widgetId,
      renderWidget: (widgetInfo) => renderAndroidWidget(widgetInfo, content),
    });
  }
}

export const widgetPublisher = {
  async publishSnapshot(snapshot) {
    const content = selectWidgetContent(snapshot, snapshot.date);
    await Promise.all(ANDROID_WIDGET_NAMES.map((name) => updateWidgets(name, content)));
  },
};
