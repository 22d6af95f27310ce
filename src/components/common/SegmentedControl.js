// A choice among two to four options, each { value, label, testID? }.
import { StyleSheet, View } from 'react-native';
import { addOpacity, radii, sizes, spacing } from '../../constants/theme';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import AppText from './AppText';
import Touchable from './Touchable';

// Equal widths would wrap the longest label on a narrow screen. A single word cannot wrap.
function getSegmentLayout(label, isNarrowScreen) {
  if (!isNarrowScreen) return { flex: 1 };
  if (label.includes(' ')) return { flexGrow: 1, flexShrink: 1 };
  return { flexGrow: 1, paddingHorizontal: spacing.sm };
}

export default function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const indicatorColor = isDark ? addOpacity(colors.onSurfaceVariant, 0.22) : colors.surface;
  const isNarrowScreen = useIsNarrowScreen();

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
            style={[styles.segment, getSegmentLayout(option.label, isNarrowScreen)]}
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
      justifyContent: 'center',
      minWidth: sizes.touchTarget,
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
