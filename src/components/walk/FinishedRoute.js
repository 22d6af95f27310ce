// The whole route of a saved walk, as a map that does not scroll.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { fitRegion } from '../../domain/walk/mapRegion';
import { Card } from '../common';
import RouteMap from '../map/RouteMap';

export const FINISHED_ROUTE_HEIGHT = 250;
const PADDING = { top: spacing.xs, bottom: spacing.md };

export default function FinishedRoute({ polyline }) {
  const region = useMemo(() => fitRegion(polyline.bounds, null), [polyline]);

  return (
    <Card style={styles.card}>
      <RouteMap
        polyline={polyline}
        region={region}
        position={null}
        padding={PADDING}
        renderControls={(tileSwitch) => <View style={styles.controls}>{tileSwitch}</View>}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: FINISHED_ROUTE_HEIGHT, padding: 0 },
  controls: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});
