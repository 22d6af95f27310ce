// The surface of a widget, with `children` at its centre. A tap anywhere opens Today.
import { FlexWidget, OverlapWidget } from 'react-native-android-widget';
import { radii, spacing } from '../../constants/theme';
import { drawLattice } from './drawings';
import WidgetDrawing from './WidgetDrawing';

const FULL_SIZE = { width: 'match_parent', height: 'match_parent' };

export default function WidgetCard({ canvas, label, children }) {
  const { palette, scale, width, height } = canvas;

  return (
    <OverlapWidget
      accessibilityLabel={label}
      clickAction="OPEN_URI"
      clickActionData={{ uri: 'mamsha://today' }}
      style={{
        ...FULL_SIZE,
        backgroundColor: palette.surface,
        borderRadius: radii.card,
        overflow: 'hidden',
      }}
    >
      <WidgetDrawing
        canvas={canvas}
        markup={drawLattice(canvas)}
        width={width}
        height={height}
        viewBox={`0 0 ${width} ${height}`}
      />
      <FlexWidget
        style={{
          ...FULL_SIZE,
          alignItems: 'center',
          justifyContent: 'center',
          paddingHorizontal: spacing.sm * scale,
        }}
      >
        {children}
      </FlexWidget>
    </OverlapWidget>
  );
}
