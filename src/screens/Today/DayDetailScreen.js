// One day's hourly steps and totals. Route parameter: `date`.
import ActivityGate from '../../components/activity/ActivityGate';
import ActivityRings from '../../components/activity/ActivityRings';
import DayTotals from '../../components/activity/DayTotals';
import HourlyStepsCard from '../../components/activity/HourlyStepsCard';
import RingsSkeleton from '../../components/activity/RingsSkeleton';
import { Card, Divider, PeriodStepper, Screen, StackHeader } from '../../components/common';
import DayStatusChip from '../../components/today/DayStatusChip';
import { useLocale } from '../../context/LocaleContext';
import { addDaysToDate, getWeekday } from '../../domain/dates';
import { getHijriDate } from '../../domain/hijri';
import { useActivityHistory } from '../../hooks/useActivity';
import { useToday } from '../../hooks/useClock';
import { useSettings } from '../../hooks/useSettings';

export default function DayDetailScreen({ navigation, route }) {
  const { date } = route.params;
  const { t, formatFullDate, formatHijriDayMonth, formatWeekday } = useLocale();
  const { hijriOffsetDays } = useSettings();
  const today = useToday();
  const firstDate = useActivityHistory(({ pastDays }) => pastDays[0]?.date ?? today);
  const moveByDays = (dayCount) => navigation.setParams({ date: addDaysToDate(date, dayCount) });

  return (
    <Screen header={<StackHeader title={t('today.dayDetail.title')} />}>
      <PeriodStepper
        title={`${formatWeekday(getWeekday(date))} ${formatFullDate(date)}`}
        subtitle={formatHijriDayMonth(getHijriDate(date, hijriOffsetDays))}
        previousLabel={t('today.dayDetail.previous')}
        nextLabel={t('today.dayDetail.next')}
        onPrevious={date > firstDate ? () => moveByDays(-1) : undefined}
        onNext={date < today ? () => moveByDays(1) : undefined}
      />
      <ActivityGate skeleton={<RingsSkeleton />}>
        <Card latticeColor="accent">
          <ActivityRings date={date} testIDPrefix="day" />
          <DayStatusChip date={date} />
          <Divider />
          <DayTotals date={date} />
        </Card>
        <HourlyStepsCard date={date} />
      </ActivityGate>
    </Screen>
  );
}
