// A ListRow that is a switch. The native Switch follows the system direction, not the app's, so
// the track is drawn here.
import { StyleSheet, View } from 'react-native';
import { addOpacity, radii, spacing } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import ListRow from './ListRow';

export default function ToggleRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles(createStyles);

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      width: 50,
      padding: spacing.xs,
      borderRadius: radii.round,
      backgroundColor: addOpacity(colors.onSurfaceVariant, 0.25),
    },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
    thumb: {
      width: 22,
      height: 22,
      borderRadius: radii.round,
      backgroundColor: colors.onSurfaceVariant,
    },
    thumbOn: { backgroundColor: colors.onAccent },
  });
