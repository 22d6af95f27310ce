// The shapes of a current challenge's card while it loads.
import { StyleSheet } from 'react-native';
import { Card, Divider, Row, SkeletonBlock } from '../common';

export default function ChallengeSkeleton() {
  return (
    <Card>
      <SkeletonBlock width={140} height={22} />
      <SkeletonBlock width={190} height={34} />
      <SkeletonBlock height={10} />
      <Divider />
      <SkeletonBlock width={120} height={16} />
      <Row>
        <SkeletonBlock height={58} radius="tile" style={styles.factor} />
        <SkeletonBlock height={58} radius="tile" style={styles.factor} />
        <SkeletonBlock height={58} radius="tile" style={styles.factor} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  factor: { flex: 1 },
});
