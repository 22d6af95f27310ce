// The live progress toward a locked badge: what is counted, the figures and a bar.
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { getBadgeProgress } from '../../domain/badges/badgeProgress';
import { useBadgeTotals } from '../../hooks/useBadges';
import { useToday } from '../../hooks/useClock';
import { useSettings } from '../../hooks/useSettings';
import { AppText, ProgressBar, Row } from '../common';

export default function BadgeProgress({ badge }) {
  const { t, formatDistance, formatDistanceValue } = useLocale();
  const isInstallDate = useSettings().installDate === useToday();
  const progress = useBadgeTotals(useShallow((totals) => getBadgeProgress(badge, totals)));
  if (!progress) return null;

  const { value, target } = progress;
  const figures =
    badge.kind === 'distance'
      ? { value: formatDistanceValue(value * 1000), target: formatDistance(target * 1000, 0) }
      : progress;

  return (
    <View style={styles.container}>
      <Row isWrapping style={styles.figures}>
        <AppText variant="caption" color="onSurfaceVariant" style={styles.shrinkable}>
          {t(`badges.progress.${badge.kind}`)}
        </AppText>
        <AppText variant="caption" weight="bold" style={styles.shrinkable}>
          {t('common.fraction', figures)}
        </AppText>
      </Row>
      <ProgressBar progress={value / target} />
      {isInstallDate && value >= target && (
        <AppText variant="caption" color="accent">
          {t('badges.firstDayNotice')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  figures: { justifyContent: 'space-between', rowGap: 0 },
  shrinkable: { flexShrink: 1 },
});
