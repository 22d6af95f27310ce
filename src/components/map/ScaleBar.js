// A bar of `width` points, labelled with the `length` that chooseScaleLength returns.
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useStyles } from '../../context/ThemeContext';
import { useSettings } from '../../hooks/useSettings';
import { AppText } from '../common';

export default function ScaleBar({ length, width, style }) {
  const styles = useStyles(createStyles);
  const { t, formatDistance } = useLocale();
  const { units } = useSettings();

  return (
    <View style={[styles.scale, style]}>
      <AppText
        variant="label"
        weight="regular"
        color="onSurfaceVariant"
        isFixedSize
        style={styles.label}
      >
        {length.unitSize === 'long'
          ? formatDistance(length.lengthM, 0)
          : t(`walk.map.scale.${units}`, { value: length.value })}
      </AppText>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    scale: { alignItems: 'center' },
    // The route can pass under the label.
    label: {
      paddingHorizontal: spacing.xs,
      borderRadius: radii.round,
      backgroundColor: colors.background,
    },
    bar: { height: 6, borderWidth: 1, borderTopWidth: 0, borderColor: colors.onSurfaceVariant },
  });
