// Steps by week, month or year, and the ways to the stories, past walks and rest days.
import { useState } from 'react';
import ActivityGate from '../../components/activity/ActivityGate';
import CalendarCard from '../../components/activity/CalendarCard';
import {
  CardHeader,
  DeferredContent,
  PeriodStepper,
  Screen,
  SegmentedControl,
  StackHeader,
} from '../../components/common';
import HistoryLinks from '../../components/history/HistoryLinks';
import HistorySkeleton from '../../components/history/HistorySkeleton';
import PeriodOverview from '../../components/history/PeriodOverview';
import RingCalendar from '../../components/history/RingCalendar';
import StoryLinks from '../../components/stories/StoryLinks';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { addDaysToDate, getEarlierDate, getMonthRange } from '../../domain/dates';
import { getPeriodRange, PERIODS } from '../../domain/history/periods';
import { useActivityHistory } from '../../hooks/useActivity';
import { useToday } from '../../hooks/useClock';
import { formatPeriodName } from '../../i18n/periodFormatters';

export default function HistoryScreen() {
  const locale = useLocale();
  const { t } = locale;
  const { activity } = useServices();
  const today = useToday();
  const firstDate = useActivityHistory(({ pastDays }) => pastDays[0]?.date ?? today);
  const [period, setPeriod] = useState('week');
  // null follows today, also across midnight.
  const [selectedDate, setSelectedDate] = useState(null);

  const range = getPeriodRange(period, selectedDate ?? today);
  const lastDate = getEarlierDate(range.endDate, today);
  const isCurrent = lastDate === today;
  const pastSubtitle = period === 'week' ? locale.formatYear(lastDate) : undefined;

  function showPeriod(nextPeriod, date) {
    setPeriod(nextPeriod);
    setSelectedDate(getPeriodRange(nextPeriod, date).endDate < today ? date : null);
  }
  const showPrevious = () => showPeriod(period, addDaysToDate(range.startDate, -1));
  const showNext = () => showPeriod(period, addDaysToDate(range.endDate, 1));

  return (
    <Screen
      header={<StackHeader title={t('today.history')} />}
      onRefresh={activity.refreshActivity}
    >
      <StoryLinks date={selectedDate} />
      <ActivityGate skeleton={<HistorySkeleton />} lockedTestID="history-locked">
        <SegmentedControl
          options={PERIODS.map((value) => ({
            value,
            label: t(`history.${value}.name`),
            testID: `history-${value}`,
          }))}
          value={period}
          onChange={setPeriod}
        />
        <PeriodStepper
          title={formatPeriodName(locale, period, range)}
          subtitle={isCurrent ? t(`history.${period}.current`) : pastSubtitle}
          previousLabel={t(`history.${period}.previous`)}
          nextLabel={t(`history.${period}.next`)}
          onPrevious={range.startDate > firstDate ? showPrevious : undefined}
          onNext={isCurrent ? undefined : showNext}
        />
        <PeriodOverview
          period={period}
          date={lastDate}
          onOpenMonth={(date) => showPeriod('month', date)}
        />
        {period !== 'year' && (
          <DeferredContent>
            <CalendarCard testID="history-calendar">
              <CardHeader icon="calendar" title={locale.formatMonthYear(lastDate)} />
              <RingCalendar range={getMonthRange(lastDate)} />
            </CalendarCard>
          </DeferredContent>
        )}
      </ActivityGate>
      <DeferredContent>
        <HistoryLinks />
      </DeferredContent>
    </Screen>
  );
}
