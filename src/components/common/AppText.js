// The only text component. It sets the font, the colour and an explicit alignment, which iOS needs
// in order to mirror text.
import { StyleSheet, Text } from 'react-native';
import { fontFamilies, typography } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';

// Tabular Arabic-Indic digits are so far apart that they read as separate numbers outside a timer.
const TABULAR_VARIANTS = { latn: ['timer', 'counter'], arab: ['timer'] };

/**
 * `variant` is a key of `typography`, `color` a key of `colors` and `align` 'start', 'center' or
 * 'end'. `isFixedSize` ignores the system text size, for text inside a drawing.
 */
export default function AppText({
  variant = 'body',
  color = 'onSurface',
  weight = typography[variant].weight,
  align = 'start',
  isFixedSize = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const { direction, numberingSystem } = useLocale();
  const { fontSize, lineHeight, maxScale } = typography[variant];

  return (
    <Text
      allowFontScaling={!isFixedSize}
      maxFontSizeMultiplier={maxScale}
      style={[
        isFixedSize ? { fontSize, lineHeight } : sizeStyles[variant],
        styles[align],
        TABULAR_VARIANTS[numberingSystem].includes(variant) && styles.tabularDigits,
        { color: colors[color], fontFamily: fontFamilies[weight], writingDirection: direction },
        style,
      ]}
      {...textProps}
    />
  );
}

const sizeStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typography).map(([variant, { fontSize, lineHeight }]) => [
      variant,
      { fontSize, lineHeight },
    ]),
  ),
);

// In a Text, 'left' and 'right' mean start and end.
const styles = StyleSheet.create({
  start: { textAlign: 'left' },
  center: { textAlign: 'center' },
  end: { textAlign: 'right' },
  tabularDigits: { fontVariant: ['tabular-nums'] },
});
