// Celebrates one award, or several as one summary.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { getBadge } from '../../domain/badges/definitions';
import { isolateLtr } from '../../i18n/bidi';
import BadgeMedal, { getMedalColors } from '../badges/BadgeMedal';
import { formatAwardTitle, formatBadgeCriteria } from '../badges/badgeText';
import { AppText, Chip } from '../common';
import CelebrationOverlay from './CelebrationOverlay';

const SUMMARY_CELL_COUNT = 8;
const SUMMARY_CELL_SIZE = 64;

function AwardDetails({ award }) {
  const locale = useLocale();

  return (
    <>
      <AppText color="onSurfaceVariant" align="center">
        {formatBadgeCriteria(getBadge(award.badgeKey), locale)}
      </AppText>
      <Chip icon="checkmark-circle" color="accent" label={locale.formatFullDate(award.date)} />
    </>
  );
}

function AwardSummary({ awards }) {
  const locale = useLocale();
  // The first award is the emblem. When the others overflow, the last cell counts the omitted ones.
  const otherAwards = awards.slice(1);
  const visibleAwards =
    otherAwards.length > SUMMARY_CELL_COUNT
      ? otherAwards.slice(0, SUMMARY_CELL_COUNT - 1)
      : otherAwards;
  const omittedCount = otherAwards.length - visibleAwards.length;

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={awards.map((award) => formatAwardTitle(award, locale)).join(', ')}
        style={styles.medals}
      >
        {visibleAwards.map(({ id, badgeKey, hijriYear }) => (
          <BadgeMedal key={id} badgeKey={badgeKey} size={SUMMARY_CELL_SIZE} hijriYear={hijriYear} />
        ))}
        {omittedCount > 0 && (
          <AppText
            variant="heading"
            weight="bold"
            color="onSurfaceVariant"
            align="center"
            isFixedSize
            style={styles.omittedCount}
          >
            {isolateLtr(`+${locale.formatNumber(omittedCount)}`)}
          </AppText>
        )}
      </View>
      <AppText color="onSurfaceVariant" align="center">
        {locale.t('badges.celebration.summary')}
      </AppText>
    </>
  );
}

/** `awards` are newest first. */
export default function AwardCelebration({ celebration: { awards }, ...overlayProps }) {
  const locale = useLocale();
  const [award] = awards;
  const isSummary = awards.length > 1;
  const countText = locale.t('badges.celebration.title', { count: awards.length });

  return (
    <CelebrationOverlay
      color="amber"
      glowColor={getMedalColors(getBadge(award.badgeKey)).enamel[0]}
      animationName="badge"
      emblem={<BadgeMedal badgeKey={award.badgeKey} size={184} hijriYear={award.hijriYear} />}
      overline={isSummary ? undefined : countText}
      title={isSummary ? countText : formatAwardTitle(award, locale)}
      {...overlayProps}
    >
      {isSummary ? <AwardSummary awards={awards} /> : <AwardDetails award={award} />}
    </CelebrationOverlay>
  );
}

const styles = StyleSheet.create({
  medals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: 4 * (SUMMARY_CELL_SIZE + spacing.sm),
  },
  omittedCount: { width: SUMMARY_CELL_SIZE },
});
