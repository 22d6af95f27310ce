// Names the series of a chart. An item is { label, color, shape: 'dot', 'line' or 'dashes' }.
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText, Row } from '../common';

const MARK_COUNTS = { dot: 1, line: 1, dashes: 3 };

export default function ChartLegend({ items }) {
  const { colors } = useTheme();

  return (
    <Row aria-hidden isWrapping gap="xs" style={styles.legend}>
      {items.map(({ label, color, shape }) => (
        <Row key={label} gap="xs" style={styles.item}>
          <Row gap="xxs">
            {Array.from({ length: MARK_COUNTS[shape] }, (_, index) => (
              <View key={index} style={[styles[shape], { backgroundColor: colors[color] }]} />
            ))}
          </Row>
          <AppText variant="label" weight="regular" color="onSurfaceVariant">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center' },
  item: { marginHorizontal: spacing.sm },
  dot: { width: 6, height: 6, borderRadius: radii.round },
  line: { width: 16, height: 3, borderRadius: radii.round },
  dashes: { width: 4, height: 2, borderRadius: radii.round },
});
