// The map above a bottom panel. On a small screen the panel's content shrinks, and the map stays.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import LiveMap from './LiveMap';

const MIN_MAP_HEIGHT = 140;

export default function WalkLayout({ children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      <View style={[styles.map, { minHeight: insets.top + MIN_MAP_HEIGHT }]}>
        <LiveMap coveredHeight={radii.sheet} />
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>{children}</View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    map: { flex: 1, marginBottom: -radii.sheet },
    panel: {
      flexShrink: 1,
      gap: spacing.lg,
      padding: spacing.lg,
      borderTopStartRadius: radii.sheet,
      borderTopEndRadius: radii.sheet,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
  });
