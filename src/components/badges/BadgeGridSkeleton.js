// The shape of two rows of the badge grid.
import { range } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { SkeletonBlock } from '../common';
import { TILE_MEDAL_SIZE } from './BadgeTile';

const TILE_COUNT = 6;

export default function BadgeGridSkeleton() {
  return (
    <View style={styles.grid}>
      {range(TILE_COUNT).map((index) => (
        <View key={index} style={styles.tile}>
          <SkeletonBlock width={TILE_MEDAL_SIZE} height={TILE_MEDAL_SIZE} radius="round" />
          <SkeletonBlock width={64} height={14} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { width: '33.33%', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
