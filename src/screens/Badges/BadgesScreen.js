// The Badges tab: the level card and the badge grid. Stored awards stay visible while the health
// store is locked or unreadable.
import { StyleSheet } from 'react-native';
import ActivityGate from '../../components/activity/ActivityGate';
import BadgeGrid from '../../components/badges/BadgeGrid';
import BadgeGridSkeleton from '../../components/badges/BadgeGridSkeleton';
import ClosestBadgeCard from '../../components/badges/ClosestBadgeCard';
import EarlierHistoryCard from '../../components/badges/EarlierHistoryCard';
import LevelCard from '../../components/badges/LevelCard';
import {
  Button,
  Notice,
  QueryContent,
  Screen,
  SkeletonBlock,
  TabHeader,
} from '../../components/common';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useBadgeAwardsQuery, useHasUncountedStreak } from '../../hooks/useBadges';

export default function BadgesScreen({ navigation }) {
  const { t } = useLocale();
  const { activity } = useServices();
  const awardsQuery = useBadgeAwardsQuery();
  const hasUncountedStreak = useHasUncountedStreak();

  const header = (
    <TabHeader title={t('common.tabs.badges')}>
      <Button
        variant="secondary"
        isCompact
        icon="trophy-outline"
        label={t('challenges.title')}
        onPress={() => navigation.navigate('Challenges')}
        testID="open-challenges"
      />
    </TabHeader>
  );

  function renderAwards(awards) {
    const hasAwards = awards.length > 0;
    const isHistoryOfferFirst = !hasAwards || hasUncountedStreak;
    return (
      <>
        {hasAwards ? (
          <ClosestBadgeCard awards={awards} />
        ) : (
          <Notice icon="ribbon-outline" color="purple" message={t('badges.empty')} />
        )}
        {isHistoryOfferFirst && <EarlierHistoryCard />}
        <BadgeGrid awards={awards} />
        {!isHistoryOfferFirst && <EarlierHistoryCard style={styles.lastCard} />}
      </>
    );
  }

  return (
    <Screen header={header} onRefresh={activity.refreshActivity}>
      <ActivityGate skeleton={<SkeletonBlock height={158} radius="card" />}>
        <LevelCard />
      </ActivityGate>
      <QueryContent query={awardsQuery} skeleton={<BadgeGridSkeleton />}>
        {renderAwards}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lastCard: { marginTop: spacing.md },
});
