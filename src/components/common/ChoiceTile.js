// One selectable option. It shows `label`, or `children` for richer content. Use role 'checkbox'
// where several options can be selected.
import { StyleSheet } from 'react-native';
import { getTintStyle, radii, sizes, spacing } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import AppText from './AppText';
import Touchable from './Touchable';

export default function ChoiceTile({
  label,
  isSelected,
  role = 'radio',
  style,
  children,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {children ?? (
        <AppText weight="bold" align="center" color={isSelected ? 'accent' : 'onSurface'}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.tile,
      borderWidth: 1.5,
      borderColor: colors.surfaceVariant,
      backgroundColor: colors.surface,
    },
    selected: { ...getTintStyle(colors.accent), borderColor: colors.accent },
  });
