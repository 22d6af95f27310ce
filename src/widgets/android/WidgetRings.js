// The steps and walking-time rings, with `children` at their centre.
import { FlexWidget, OverlapWidget } from 'react-native-android-widget';
import { drawRing } from './drawings';
import WidgetDrawing from './WidgetDrawing';

/** `strokeWidth` is that of the outer ring, as a percentage of `size`. */
export default function WidgetRings({ canvas, day, size, strokeWidth, children }) {
  const { palette, scale } = canvas;
  const stepsRing = drawRing({
    diameter: 100,
    strokeWidth,
    progress: day.steps / day.stepGoal,
    gradient: palette.stepsGradient,
  });
  const minutesRing = drawRing({
    diameter: 96 - 2 * strokeWidth,
    strokeWidth: strokeWidth * 0.7,
    progress: day.walkingMinutes / day.minutesGoal,
    gradient: palette.minutesGradient,
  });

  return (
    <OverlapWidget>
      <WidgetDrawing canvas={canvas} markup={stepsRing + minutesRing} width={size} />
      <FlexWidget
        style={{
          width: size * scale,
          height: size * scale,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        {children}
      </FlexWidget>
    </OverlapWidget>
  );
}
