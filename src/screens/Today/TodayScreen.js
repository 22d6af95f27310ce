// The home tab: today's rings and totals, then one card from each feature.
import ActivityGate from '../../components/activity/ActivityGate';
import ActivityRings from '../../components/activity/ActivityRings';
import DayTotals from '../../components/activity/DayTotals';
import RingsSkeleton from '../../components/activity/RingsSkeleton';
import LevelButton from '../../components/badges/LevelButton';
import TodayChallengeCard from '../../components/challenges/TodayChallengeCard';
import { Card, Divider, IconButton, Screen } from '../../components/common';
import HistoryEntry from '../../components/history/HistoryEntry';
import TodayRamadanCard from '../../components/ramadan/TodayRamadanCard';
import WeekReviewOffer from '../../components/stories/WeekReviewOffer';
import SourceNotices from '../../components/today/SourceNotices';
import StreakCard from '../../components/today/StreakCard';
import TodayHeader from '../../components/today/TodayHeader';
import YesterdayChip from '../../components/today/YesterdayChip';
import TodayWalkEntry from '../../components/walk/TodayWalkEntry';
import TodayWorkoutCard from '../../components/workouts/TodayWorkoutCard';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useActivityState } from '../../hooks/useActivity';
import { useToday } from '../../hooks/useClock';

export default function TodayScreen({ navigation }) {
  const { t } = useLocale();
  const { activity } = useServices();
  const today = useToday();
  const hasSteps = useActivityState() === 'ready';

  const header = (
    <TodayHeader>
      {hasSteps && <LevelButton />}
      <IconButton
        icon="settings-outline"
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
        testID="open-settings"
      />
    </TodayHeader>
  );

  return (
    <Screen header={header} onRefresh={activity.refreshActivity}>
      <ActivityGate skeleton={<RingsSkeleton />} lockedTestID="today-locked">
        <Card latticeColor="accent">
          <ActivityRings
            date={today}
            onPress={() => navigation.navigate('DayDetail', { date: today })}
            testIDPrefix="today"
          />
          <YesterdayChip />
          <Divider />
          <DayTotals date={today} />
        </Card>
        <SourceNotices />
        <TodayWalkEntry />
        <StreakCard />
        <WeekReviewOffer />
        <TodayRamadanCard />
        <TodayChallengeCard />
      </ActivityGate>
      <TodayWorkoutCard />
      {!hasSteps && <TodayWalkEntry variant="secondary" />}
      {!hasSteps && <HistoryEntry />}
    </Screen>
  );
}
