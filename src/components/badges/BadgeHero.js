// A large medal with the badge's title, tier and state.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { getBadgeTitle } from '../../domain/badges/definitions';
import { AppText, Card, Chip, Row } from '../common';
import BadgeMedal, { getMedalColors } from './BadgeMedal';
import RadialGlow from './RadialGlow';

/** `award` is the latest award, or undefined while the badge is locked. */
export default function BadgeHero({ badge, award }) {
  const { t, language } = useLocale();

  return (
    <Card latticeColor={award ? undefined : 'onSurfaceVariant'} style={styles.card}>
      <View>
        {award && <RadialGlow color={getMedalColors(badge).enamel[0]} size={400} hasBeams />}
        <BadgeMedal
          badgeKey={badge.key}
          size={168}
          isLocked={!award}
          hijriYear={award?.hijriYear}
        />
      </View>
      <AppText variant="title" role="heading" align="center">
        {getBadgeTitle(badge.key, language)}
      </AppText>
      <Row isWrapping style={styles.chips}>
        <Chip icon="medal" label={t(`badges.tiers.${badge.tier}`)} />
        {!award && <Chip icon="lock-closed" label={t('badges.detail.locked')} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  chips: { justifyContent: 'center' },
});
