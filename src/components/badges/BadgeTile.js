// A cell of the badge grid: the medal and title, then the date earned or the progress so far.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, typography } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { getProgressRatio } from '../../domain/badges/badgeProgress';
import { getBadgeTitle } from '../../domain/badges/definitions';
import { useBadgeTotals } from '../../hooks/useBadges';
import { AppText, ProgressBar, Touchable } from '../common';
import BadgeMedal from './BadgeMedal';
import { formatAwardTitle } from './badgeText';

export const TILE_MEDAL_SIZE = 80;
// An empty tile has the height of a drawn one, so that the grid does not shift.
const TILE_HEIGHT = TILE_MEDAL_SIZE + spacing.sm + 2 * typography.label.lineHeight;

function TileContent({ badge, award, title, percent }) {
  const { formatDayMonth, formatYear } = useLocale();

  return (
    <>
      <View style={styles.medal}>
        <BadgeMedal
          badgeKey={badge.key}
          size={TILE_MEDAL_SIZE}
          isLocked={!award}
          hijriYear={award?.hijriYear}
        />
      </View>
      <AppText variant="label" align="center" color={award ? 'onSurface' : 'onSurfaceVariant'}>
        {title}
      </AppText>
      {award && (
        <AppText variant="label" weight="regular" align="center" color="onSurfaceVariant">
          {`${formatDayMonth(award.date, 'abbreviated')} ${formatYear(award.date)}`}
        </AppText>
      )}
      {!award && percent > 0 && (
        <ProgressBar progress={percent / 100} color="onSurfaceVariant" style={styles.bar} />
      )}
    </>
  );
}

/** Without `award` the badge is locked. While `isDeferred`, the tile stays empty. */
export default memo(function BadgeTile({ badge, award, isDeferred }) {
  const locale = useLocale();
  const { t, language, formatFullDate, formatPercent } = locale;
  const navigation = useNavigation();
  const title = getBadgeTitle(badge.key, language);
  // Whole percentages, so that most pedometer events render no tile.
  const percent = useBadgeTotals((totals) =>
    award ? 100 : Math.floor(getProgressRatio(badge, totals) * 100),
  );
  const label = award
    ? t('badges.earnedLabel', {
        title: formatAwardTitle(award, locale),
        date: formatFullDate(award.date),
      })
    : t('badges.lockedLabel', { title, percent: formatPercent(percent) });

  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('BadgeDetail', { badgeKey: badge.key })}
      style={styles.tile}
      testID={`${award ? 'earned' : 'locked'}-badge-${badge.key}`}
    >
      {!isDeferred && <TileContent badge={badge} award={award} title={title} percent={percent} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: '33.33%',
    minHeight: TILE_HEIGHT,
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
  },
  medal: { marginBottom: spacing.sm },
  bar: { width: 56, marginTop: 6 },
});
