// Drawing primitives whose lengths are canvas units. They are laid out at the target size instead
// of being transformed, so text and paths stay sharp on screen and in the captured image.
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { fontFamilies } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { AppText, Icon } from '../common';

const UNITLESS_PROPERTY_PATTERN = /^(flex|opacity)/;
const LINE_HEIGHT_RATIO = 1.55;

/** Points per canvas unit. */
export const CanvasScaleContext = createContext(1);

export function useCanvasScale() {
  return useContext(CanvasScaleContext);
}

function useScaledStyle(style = {}) {
  const scale = useCanvasScale();
  return Object.fromEntries(
    Object.entries(style).map(([name, value]) => {
      const isLength = typeof value === 'number' && !UNITLESS_PROPERTY_PATTERN.test(name);
      return [name, isLength ? value * scale : value];
    }),
  );
}

/** `style` is one plain object. */
export function CanvasView({ style, ...viewProps }) {
  return <View style={useScaledStyle(style)} {...viewProps} />;
}

/** Text that ignores the system text size. The font is set directly to keep digits proportional. */
export function CanvasText({ size = 16, weight = 'regular', style, ...textProps }) {
  const scaledStyle = useScaledStyle({
    fontFamily: fontFamilies[weight],
    fontSize: size,
    lineHeight: size * LINE_HEIGHT_RATIO,
    ...style,
  });
  return <AppText isFixedSize style={scaledStyle} {...textProps} />;
}

export function CanvasIcon({ size, ...iconProps }) {
  return <Icon size={size * useCanvasScale()} {...iconProps} />;
}

/** An SVG drawing. With `isDirectional` it mirrors in Arabic, so x = 0 is the start edge. */
export function CanvasDrawing({ width, height, isDirectional = false, style, children }) {
  const scale = useCanvasScale();
  const isMirrored = useLocale().isRtl && isDirectional;

  return (
    <CanvasView aria-hidden style={style}>
      <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
        <G transform={isMirrored ? `translate(${width} 0) scale(-1 1)` : undefined}>{children}</G>
      </Svg>
    </CanvasView>
  );
}

/** Centres `children` over its parent. */
export function CanvasOverlay({ style, children }) {
  return <CanvasView style={{ ...styles.overlay, ...style }}>{children}</CanvasView>;
}

const styles = {
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
};
