// A bar that fills from the start edge. `progress` is 0 to 1; without `label` it is decorative.
import { StyleSheet, View } from 'react-native';
import { addOpacity, radii } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export default function ProgressBar({ progress, label, color = 'accent', height = 6, style }) {
  const { colors } = useTheme();
  const percent = Math.min(100, Math.max(0, progress * 100));
  const accessibilityProps = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.floor(percent),
      }
    : { 'aria-hidden': true };

  return (
    <View
      {...accessibilityProps}
      style={[styles.bar, { height, backgroundColor: addOpacity(colors.onSurface, 0.12) }, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderRadius: radii.round, overflow: 'hidden' },
});
