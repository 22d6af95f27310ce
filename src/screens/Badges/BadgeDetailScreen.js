// One badge: its criteria and the date earned or the progress so far. Route params: { badgeKey }.
import BadgeFacts from '../../components/badges/BadgeFacts';
import BadgeHero from '../../components/badges/BadgeHero';
import BadgeSeries from '../../components/badges/BadgeSeries';
import { Button, QueryContent, Screen, SkeletonBlock, StackHeader } from '../../components/common';
import { useLocale } from '../../context/LocaleContext';
import { getBadge } from '../../domain/badges/definitions';
import { useBadgeAwardsQuery } from '../../hooks/useBadges';

export default function BadgeDetailScreen({ navigation, route }) {
  const { t } = useLocale();
  const { badgeKey } = route.params;
  const badge = getBadge(badgeKey);
  const awardsQuery = useBadgeAwardsQuery();
  const badgeAwards = awardsQuery.data?.filter((award) => award.badgeKey === badgeKey) ?? [];

  const footer = badgeAwards.length > 0 && (
    <Button
      icon="share-outline"
      label={t('badges.detail.share')}
      onPress={() => navigation.navigate('BadgeStory', { badgeKey })}
      testID="badge-share"
    />
  );

  return (
    <Screen header={<StackHeader title={t('badges.detail.title')} />} footer={footer}>
      <QueryContent query={awardsQuery} skeleton={<SkeletonBlock height={300} radius="card" />}>
        {(awards) => (
          <>
            <BadgeHero badge={badge} award={badgeAwards[0]} />
            <BadgeFacts badge={badge} awards={badgeAwards} />
            <BadgeSeries
              badge={badge}
              awards={awards}
              onSelect={(selectedKey) => navigation.setParams({ badgeKey: selectedKey })}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
