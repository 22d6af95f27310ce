// The locked badge that the user is closest to.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { findClosestBadge } from '../../domain/badges/badgeProgress';
import { getBadgeTitle } from '../../domain/badges/definitions';
import { useBadgeTotals } from '../../hooks/useBadges';
import { AppText, Card, Row } from '../common';
import BadgeMedal from './BadgeMedal';
import BadgeProgress from './BadgeProgress';

export default function ClosestBadgeCard({ awards }) {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const badge = useBadgeTotals((totals) => findClosestBadge(awards, totals));
  if (!badge) return null;
  const title = t('badges.closest', { title: getBadgeTitle(badge.key, language) });

  return (
    <Card label={title} onPress={() => navigation.navigate('BadgeDetail', { badgeKey: badge.key })}>
      <Row gap="md">
        <BadgeMedal badgeKey={badge.key} size={60} isLocked />
        <View style={styles.texts}>
          <AppText weight="bold">{title}</AppText>
          <BadgeProgress badge={badge} />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
