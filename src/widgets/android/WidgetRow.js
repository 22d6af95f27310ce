// A full-width row in reading order. Widgets are always laid out left to right.
import { FlexWidget } from 'react-native-android-widget';

export default function WidgetRow({ canvas, children }) {
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
      {canvas.isRtl ? [...children].reverse() : children}
    </FlexWidget>
  );
}
