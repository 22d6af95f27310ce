// Subscriptions to the challenges and their live progress.
import { sum } from 'd3-array';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { addDaysToDate, isDateInRange, listDates } from '../domain/dates';
import { useActivityHistory } from './useActivity';
import { useToday } from './useClock';

/** Returns the challenges, newest first, in the shape that QueryContent takes. */
export function useChallengesQuery() {
  const { challenges } = useServices();
  const { records, hasError } = useStore(challenges.store);
  return { data: records ?? undefined, isError: hasError, refetch: challenges.updateChallenges };
}

/** Returns undefined until the challenge of this `period` has been created and read. */
export function useCurrentChallenge(period) {
  const today = useToday();
  return useStore(useServices().challenges.store, ({ records }) =>
    records?.find((challenge) => challenge.period === period && isDateInRange(today, challenge)),
  );
}

/** Live. Returns the steps of a current challenge, including today's. */
export function useChallengeSteps({ startDate }) {
  const today = useActivityHistory((history) => history.today);
  const getPastDaySummary = useActivityHistory((history) => history.getPastDaySummary);
  const pastSteps = useMemo(() => {
    const dates = listDates({ startDate, endDate: addDaysToDate(today, -1) });
    return sum(dates, (date) => getPastDaySummary(date).steps);
  }, [startDate, today, getPastDaySummary]);
  return pastSteps + useStore(useServices().activity.todayStore, ({ summary }) => summary.steps);
}
