// The distance, time, pace and steps of the active walk. It renders on each fix, step and second.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { getGapSec } from '../../domain/walk/activeWalk';
import { calculateWalkSteps } from '../../domain/walk/walkLog';
import { useSettings } from '../../hooks/useSettings';
import { useActiveWalk } from '../../hooks/useWalk';
import { Divider, StatRow } from '../common';
import DistanceReadout from './DistanceReadout';
import { formatWalkStats } from './formatWalkStats';

export default function LiveStats() {
  const locale = useLocale();
  const { units, heightCm } = useSettings();
  const { walk, activeSec } = useActiveWalk();
  const { distanceM } = walk.track;
  const { duration, pace, steps } = formatWalkStats(
    { distanceM, activeSec, gapSec: getGapSec(walk), ...calculateWalkSteps(walk, heightCm) },
    locale,
    units,
  );

  return (
    <View style={styles.stats}>
      <View>
        <DistanceReadout distanceM={distanceM} variant="timer" testID="walk-distance" />
        <Divider />
      </View>
      <StatRow stats={[duration, pace, steps]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { gap: spacing.md },
});
