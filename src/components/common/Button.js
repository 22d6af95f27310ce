// A labelled button. A screen has one 'primary' button; `isCompact` makes a pill for headers.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceVariant', foreground: 'onSurface' },
  destructive: { background: 'red', foreground: 'onAccent' },
  text: { foreground: 'onSurfaceVariant' },
};

export default function Button({
  label,
  icon,
  iconColor,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];

  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && icon && (
        <Icon name={icon} size={isCompact ? 18 : 22} color={iconColor ?? foreground} />
      )}
      <AppText
        variant={isCompact ? 'caption' : 'cardTitle'}
        weight="bold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.round },
  label: { flexShrink: 1 },
});
