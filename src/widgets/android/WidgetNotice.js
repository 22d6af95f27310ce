// Explains why a widget has no steps to display.
import { FlexWidget } from 'react-native-android-widget';
import { spacing } from '../../constants/theme';
import { drawBrandMark, drawGlyph, drawStar } from './drawings';
import WidgetDrawing from './WidgetDrawing';
import WidgetText from './WidgetText';

const GLYPH_NAMES = { locked: 'lock', outdated: 'refresh' };

export default function WidgetNotice({ canvas, notice }) {
  const { palette, scale } = canvas;
  const markup =
    notice.kind === 'onboarding'
      ? drawBrandMark(palette)
      : drawStar(palette.accent) + drawGlyph(GLYPH_NAMES[notice.kind], palette.surface, 46);

  return (
    <FlexWidget
      style={{
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        flexGap: spacing.sm * scale,
      }}
    >
      <WidgetDrawing canvas={canvas} markup={markup} width={48} />
      <WidgetText canvas={canvas} text={notice.title} size={14} weight="bold" />
      <WidgetText
        canvas={canvas}
        text={notice.message}
        size={12}
        color="onSurfaceVariant"
        maxLines={2}
      />
    </FlexWidget>
  );
}
