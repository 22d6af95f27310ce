// The Android widgets. The library calls their components as plain functions, so they can use no
// hooks, context or fragments and cannot return null.
import MediumWidget, { MEDIUM_WIDGET_SIZE } from './MediumWidget';
import SmallWidget, { SMALL_WIDGET_SIZE } from './SmallWidget';
import WidgetCard from './WidgetCard';
import WidgetNotice from './WidgetNotice';

// The names are those in plugins/features/widgets.js.
const WIDGETS = {
  SmallWidget: { Layout: SmallWidget, designSize: SMALL_WIDGET_SIZE },
  MediumWidget: { Layout: MediumWidget, designSize: MEDIUM_WIDGET_SIZE },
};

export const ANDROID_WIDGET_NAMES = Object.keys(WIDGETS);

/**
 * Returns the { light, dark } elements for `content`, a result of selectWidgetContent. Every
 * component receives `canvas`: { palette, isRtl, scale, width, height }. Launchers differ in cell
 * size, so lengths are design units, and `scale` converts them to dp.
 */
export function renderAndroidWidget({ widgetName, width, height }, content) {
  const { isRtl, palettes, day, notice } = content;
  const { Layout, designSize } = WIDGETS[widgetName];
  const scale = Math.min(width / designSize.width, height / designSize.height);

  function renderCard(palette) {
    const canvas = { palette, isRtl, scale, width: width / scale, height: height / scale };
    return day ? (
      <WidgetCard canvas={canvas} label={day.spokenSummary}>
        <Layout canvas={canvas} day={day} />
      </WidgetCard>
    ) : (
      <WidgetCard canvas={canvas} label={`${notice.title}. ${notice.message}`}>
        <WidgetNotice canvas={canvas} notice={notice} />
      </WidgetCard>
    );
  }

  return { light: renderCard(palettes.light), dark: renderCard(palettes.dark) };
}
