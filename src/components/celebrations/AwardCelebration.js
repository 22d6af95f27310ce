// Celebrates one award, or several as one summary.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { getBadge } from '../../domain/badges/definitions';
import BadgeMedal, { getMedalColors } from '../badges/BadgeMedal';
import { formatAwardTitle, formatBadgeCriteria } from '../badges/badgeText';
import { AppText, Chip } from '../common';
import CelebrationOverlay from './CelebrationOverlay';

const MAX_SMALL_MEDAL_COUNT = 8;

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
  const smallAwards = awards.slice(1, 1 + MAX_SMALL_MEDAL_COUNT);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={awards.map((award) => formatAwardTitle(award, locale)).join(', ')}
        style={styles.medals}
      >
        {smallAwards.map(({ id, badgeKey, hijriYear }) => (
          <BadgeMedal key={id} badgeKey={badgeKey} size={64} hijriYear={hijriYear} />
        ))}
      </View>
      <AppText color="onSurfaceVariant" align="center">
        {locale.t('badges.celebration.summary')}
      </AppText>
    </>
  );
}

/** `awards` are newest first. */
export default function AwardCelebration({ awards, onDismiss }) {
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
      onDismiss={onDismiss}
    >
      {isSummary ? <AwardSummary awards={awards} /> : <AwardDetails award={award} />}
    </CelebrationOverlay>
  );
}

const styles = StyleSheet.create({
  medals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: 288,
  },
});
