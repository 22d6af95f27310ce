// The inspected value of a chart: a figure, its `unit`, a `caption` and a chip as `children`.
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../common';

export default function ChartReadout({
  value,
  unit,
  caption,
  variant = 'heading',
  testID,
  children,
}) {
  return (
    <Row accessible isWrapping aria-live="polite" testID={testID} style={styles.readout}>
      <View style={styles.texts}>
        <Row isWrapping gap="xs" style={styles.figure}>
          <AppText variant={variant} style={styles.texts}>
            {value}
          </AppText>
          {unit && <AppText color="onSurfaceVariant">{unit}</AppText>}
        </Row>
        <AppText variant="caption" color="onSurfaceVariant">
          {caption}
        </AppText>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  readout: { justifyContent: 'space-between' },
  texts: { flexShrink: 1 },
  figure: { alignItems: 'baseline' },
});
