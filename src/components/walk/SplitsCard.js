// The pace of each kilometre or mile. A longer bar is faster, and the fastest whole split stands out.
import { least, min } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { listSplits } from '../../domain/walk/walkLog';
import { useSettings } from '../../hooks/useSettings';
import { AppText, Card, CardHeader, Icon, ProgressBar, Row } from '../common';

export default function SplitsCard({ walkLog }) {
  const { t, formatDistance, formatDuration } = useLocale();
  const { units } = useSettings();
  const splits = listSplits(walkLog, units);
  if (splits.length === 0) return null;

  const wholeSplits = splits.filter((split) => !split.isPartial);
  const fastestSplit = wholeSplits.length > 1 && least(wholeSplits, (split) => split.paceSec);
  const minPaceSec = min(splits, (split) => split.paceSec);
  const remainderM = walkLog.distanceM - wholeSplits.at(-1).endDistanceM;

  return (
    <Card testID="walk-splits">
      <CardHeader icon="speedometer" iconColor="blue" title={t(`walk.splits.title.${units}`)} />
      {splits.map((split) => (
        <View key={split.endDistanceM} accessible style={styles.split}>
          <Row>
            <AppText color="onSurfaceVariant">
              {split.isPartial
                ? t('walk.splits.last', { distance: formatDistance(remainderM, 2) })
                : formatDistance(split.endDistanceM, 0)}
            </AppText>
            <Row gap="xxs" style={styles.note}>
              {split === fastestSplit && (
                <>
                  <Icon name="flash" size={12} color="accent" />
                  <AppText variant="label" color="accent">
                    {t('walk.splits.fastest')}
                  </AppText>
                </>
              )}
            </Row>
            <AppText weight="extraBold">{formatDuration(split.paceSec)}</AppText>
          </Row>
          <ProgressBar
            progress={minPaceSec / split.paceSec}
            color={split === fastestSplit ? 'accent' : 'blue'}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  split: { gap: spacing.xxs },
  note: { flex: 1 },
});
