// A labelled input with an optional `unit`, `hint` and `error`. Numeric fields set inputMode and
// read their text with parseLocalizedNumber. `isLarge` centres a short value as the main figure.
// `leading` and `trailing` are controls inside the box.
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { fontFamilies, radii, sizes, spacing, typography } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useStyles, useTheme } from '../../context/ThemeContext';
import AppText from './AppText';
import Row from './Row';

const LARGE_STYLE = { minHeight: 88, fontSize: typography.counter.fontSize, textAlign: 'center' };

export default function TextField({
  label,
  unit,
  hint,
  error,
  isLarge = false,
  leading,
  trailing,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const { t, isRtl } = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const footnote = error || hint;

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      <AppText variant="caption" weight="bold" color="onSurfaceVariant">
        {label}
      </AppText>
      <Row style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          allowFontScaling={!isLarge}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={typography.cardTitle.maxScale}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.accent}
          returnKeyType="done"
          // iOS number pads have no return key, and the label of the added button defaults to English.
          inputAccessoryViewButtonLabel={t('common.done')}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          // Unlike in a Text, textAlign is physical in a TextInput.
          style={[styles.input, { textAlign: isRtl ? 'right' : 'left' }, isLarge && LARGE_STYLE]}
          {...inputProps}
        />
        {unit && <AppText color="onSurfaceVariant">{unit}</AppText>}
        {trailing}
      </Row>
      {footnote && (
        <AppText
          variant="caption"
          role={error ? 'alert' : undefined}
          color={error ? 'red' : 'onSurfaceVariant'}
        >
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    box: {
      paddingHorizontal: spacing.lg,
      borderRadius: radii.tile,
      borderWidth: 1.5,
      borderColor: colors.outline,
      backgroundColor: colors.surfaceVariant,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.red },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.button,
      paddingVertical: 0,
      outlineStyle: 'solid',
      outlineWidth: 0,
      color: colors.onSurface,
      fontFamily: fontFamilies.bold,
      fontSize: typography.cardTitle.fontSize,
    },
  });
