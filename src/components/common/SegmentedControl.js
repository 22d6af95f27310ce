// A choice among two to four options, each { value, label, testID? }.
import { StyleSheet, View } from 'react-native';
import { addOpacity, radii, sizes, spacing } from '../../constants/theme';
import { useStyles, useTheme } from '../../context/ThemeContext';
import AppText from './AppText';
import Touchable from './Touchable';

export default function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const indicatorColor = isDark ? addOpacity(colors.onSurfaceVariant, 0.22) : colors.surface;

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={[styles.indicator, { backgroundColor: indicatorColor }]} />}
            <AppText
              variant="caption"
              align="center"
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radii.tile,
      backgroundColor: addOpacity(colors.onSurfaceVariant, 0.08),
    },
    segment: {
      flex: 1,
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      padding: spacing.xs,
    },
    indicator: {
      position: 'absolute',
      inset: spacing.xs,
      borderRadius: radii.tile - spacing.xs,
      borderWidth: 1,
      borderColor: colors.outline,
    },
  });
