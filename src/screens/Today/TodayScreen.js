// The home tab: today's rings and totals, then the streak.
import ActivityGate from '../../components/activity/ActivityGate';
import ActivityRings from '../../components/activity/ActivityRings';
import DayTotals from '../../components/activity/DayTotals';
import RingsSkeleton from '../../components/activity/RingsSkeleton';
import { Card, Divider, Screen } from '../../components/common';
import SourceNotices from '../../components/today/SourceNotices';
import StreakCard from '../../components/today/StreakCard';
import TodayHeader from '../../components/today/TodayHeader';
import YesterdayChip from '../../components/today/YesterdayChip';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../hooks/useClock';

export default function TodayScreen({ navigation }) {
  const { activity } = useServices();
  const today = useToday();

  return (
    <Screen header={<TodayHeader />} onRefresh={activity.refreshActivity}>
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
        <StreakCard />
      </ActivityGate>
    </Screen>
  );
}
