// A metadata pill. With `color` it takes that hue.
import { StyleSheet } from 'react-native';
import { getTintStyle, radii, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function Chip({ label, icon, color, style, testID }) {
  const { colors } = useTheme();
  const fill = color ? getTintStyle(colors[color]) : { backgroundColor: colors.surfaceVariant };
  const foreground = color ?? 'onSurfaceVariant';

  return (
    <Row gap="xs" testID={testID} style={[styles.chip, fill, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="label" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
