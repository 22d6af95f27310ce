// Text in the app's font. It scales with the widget, whose bitmap cannot grow with the system text size.
import { TextWidget } from 'react-native-android-widget';
import { fontFamilies } from '../../constants/theme';

// Vazirmatn reserves space for stacked diacritics, which a negative margin takes back.
const VERTICAL_MARGIN_EM = -0.14;

/** `color` is a key of the palette. */
export default function WidgetText({
  canvas,
  text,
  size,
  weight = 'regular',
  color = 'onSurface',
  maxLines = 1,
}) {
  const fontSize = size * canvas.scale;

  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        color: canvas.palette[color],
        fontFamily: fontFamilies[weight],
        fontSize,
        marginVertical: fontSize * VERTICAL_MARGIN_EM,
        textAlign: 'center',
      }}
    />
  );
}
