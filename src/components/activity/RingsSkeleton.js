// The skeleton of a card with rings and totals.
import { StyleSheet } from 'react-native';
import MiniRing from '../charts/MiniRing';
import { Card, Row, SkeletonBlock } from '../common';
import { RINGS_SIZE } from './ActivityRings';

export default function RingsSkeleton() {
  return (
    <Card style={styles.card}>
      <MiniRing size={RINGS_SIZE} strokeWidth={17} progress={0}>
        <SkeletonBlock width={112} height={40} />
      </MiniRing>
      <SkeletonBlock width={200} height={26} radius="round" />
      <Row gap="xl" style={styles.totals}>
        <SkeletonBlock height={56} style={styles.total} />
        <SkeletonBlock height={56} style={styles.total} />
        <SkeletonBlock height={56} style={styles.total} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  totals: { alignSelf: 'stretch' },
  total: { flex: 1 },
});
