// The current weekly and monthly challenges, then past results. Results stay visible while the
// health store is locked or unreadable.
import { StyleSheet, View } from 'react-native';
import ActivityGate from '../../components/activity/ActivityGate';
import ChallengeResultRow from '../../components/challenges/ChallengeResultRow';
import ChallengeSkeleton from '../../components/challenges/ChallengeSkeleton';
import CurrentChallengeCard from '../../components/challenges/CurrentChallengeCard';
import {
  CardList,
  EmptyState,
  Notice,
  QueryContent,
  Screen,
  SectionHeader,
  StackHeader,
} from '../../components/common';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useActivityState } from '../../hooks/useActivity';
import { useChallengesQuery } from '../../hooks/useChallenges';
import { useToday } from '../../hooks/useClock';

const CARDS_SKELETON = (
  <>
    <ChallengeSkeleton />
    <ChallengeSkeleton />
  </>
);

export default function ChallengesScreen() {
  const { t } = useLocale();
  const today = useToday();
  const challengesQuery = useChallengesQuery();
  const hasSteps = useActivityState() === 'ready';

  function renderChallenges(challenges) {
    const results = challenges.filter(
      ({ state, endDate }) => state !== 'active' && endDate < today,
    );
    const wonCount = results.filter(({ state }) => state === 'won').length;
    const summary = t('challenges.results.summary', { wonCount, totalCount: results.length });
    // Results derive from steps, so without steps an empty list does not mean that there are none.
    const hasResultsSection = hasSteps || results.length > 0;

    const header = (
      <View style={styles.stack}>
        {challengesQuery.isError && (
          <Notice
            message={t('challenges.updateFailed')}
            actionLabel={t('common.retry')}
            onAction={challengesQuery.refetch}
          />
        )}
        <ActivityGate skeleton={CARDS_SKELETON}>
          <CurrentChallengeCard period="week" targetTestID="weekly-target" />
          <CurrentChallengeCard period="month" targetTestID="monthly-target" />
        </ActivityGate>
        {hasResultsSection && (
          <SectionHeader title={t('challenges.results.title')} detail={wonCount > 0 && summary} />
        )}
      </View>
    );

    return (
      <CardList
        data={results}
        renderItem={({ item }) => <ChallengeResultRow challenge={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          hasResultsSection && (
            <EmptyState
              icon="podium"
              color="onSurfaceVariant"
              title={t('challenges.results.emptyTitle')}
              message={t('challenges.results.emptyMessage')}
            />
          )
        }
        style={styles.list}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('challenges.title')} />}
      isScrollable={false}
      contentStyle={styles.content}
    >
      <QueryContent query={challengesQuery} skeleton={CARDS_SKELETON}>
        {renderChallenges}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  stack: { gap: spacing.md },
  // CardList has its own gutters.
  list: { marginHorizontal: -spacing.lg },
});
