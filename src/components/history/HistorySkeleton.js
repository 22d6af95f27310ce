// The shapes of History's chart card while steps load.
import { StyleSheet } from 'react-native';
import { Card, Row, SkeletonBlock } from '../common';

const BAR_HEIGHTS = [90, 130, 70, 150, 110, 60, 120];

export default function HistorySkeleton() {
  return (
    <Card>
      <SkeletonBlock width={90} height={16} />
      <SkeletonBlock width={150} height={36} />
      <Row style={styles.bars}>
        {BAR_HEIGHTS.map((height) => (
          <SkeletonBlock key={height} width={26} height={height} />
        ))}
      </Row>
      <SkeletonBlock height={44} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end', justifyContent: 'space-around' },
});
