// The rings with the step count, and the walking time where the launcher's cells are tall.
import { FlexWidget } from 'react-native-android-widget';
import { spacing } from '../../constants/theme';
import WidgetRings from './WidgetRings';
import WidgetText from './WidgetText';

export const SMALL_WIDGET_SIZE = { width: 150, height: 150 };
const MINUTES_MIN_HEIGHT = 176;

export default function SmallWidget({ canvas, day }) {
  return (
    <FlexWidget style={{ alignItems: 'center', flexGap: spacing.sm * canvas.scale }}>
      <WidgetRings canvas={canvas} day={day} size={130} strokeWidth={8}>
        <WidgetText
          canvas={canvas}
          text={day.stepsText}
          size={Math.min(26, 132 / day.stepsText.length)}
          weight="extraBold"
        />
        <WidgetText canvas={canvas} text={day.stepGoalText} size={10} color="onSurfaceVariant" />
      </WidgetRings>
      {canvas.height >= MINUTES_MIN_HEIGHT && (
        <WidgetText
          canvas={canvas}
          text={day.minutesText}
          size={13}
          weight="bold"
          color="minutes"
        />
      )}
    </FlexWidget>
  );
}
