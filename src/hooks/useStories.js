// The cards of the stories, and Today's offer of the Week Review.
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { getEarlierDate } from '../domain/dates';
import { getPeriodRange } from '../domain/history/periods';
import { findOfferedWeek } from '../domain/stories/storyPeriods';
import { STORY_TABLE_NAMES } from '../services/stories';
import { useActivityHistory } from './useActivity';
import { useToday } from './useClock';
import { useDatabaseQuery } from './useDatabaseQuery';

function useLastStepDate() {
  const today = useToday();
  const hasStepsToday = useStore(
    useServices().activity.todayStore,
    ({ summary }) => summary.steps > 0,
  );
  const pastDate = useActivityHistory(
    ({ pastDays }) => pastDays.findLast((day) => day.steps > 0)?.date,
  );
  return hasStepsToday ? today : pastDate;
}

/**
 * Returns { range, query, hasAnySteps } for the `period` that contains `date`, or without a date for
 * the latest one that has steps. The cards follow health store reads, not pedometer events.
 */
export function usePeriodStory(period, date) {
  const { stories } = useServices();
  const today = useToday();
  const lastStepDate = useLastStepDate();
  const storedSteps = useActivityHistory(
    ({ pastProgress, storedDays }) => pastProgress.lifetimeSteps + (storedDays[today]?.steps ?? 0),
  );
  // A period that starts while the story is open must not replace it.
  const [openingDate] = useState(today);
  const range = getPeriodRange(period, date ?? getEarlierDate(lastStepDate ?? today, openingDate));
  const query = useDatabaseQuery({
    tableNames: STORY_TABLE_NAMES,
    queryKey: ['periodStory', range.startDate, period, lastStepDate, storedSteps],
    queryFn: () => stories.readPeriodCards(period, range.startDate),
    placeholderData: (cards, previousQuery) =>
      previousQuery?.queryKey[1] === range.startDate ? cards : undefined,
  });
  return { range, query, hasAnySteps: lastStepDate !== undefined };
}

export function useBadgeStory(badgeKey) {
  const { stories } = useServices();
  return useDatabaseQuery({
    tableNames: ['badge_awards'],
    queryKey: ['badgeStory', badgeKey],
    queryFn: () => stories.readBadgeCards(badgeKey),
  });
}

/** Returns the range of the week that Today offers to review, or null. */
export function useOfferedWeek() {
  const pastDays = useActivityHistory((history) => history.pastDays);
  const today = useActivityHistory((history) => history.today);
  const dismissedDate = useStore(useServices().stories.store, (state) => state.dismissedStartDate);
  const range = useMemo(() => findOfferedWeek(pastDays, today), [pastDays, today]);
  return range?.startDate === dismissedDate ? null : range;
}
