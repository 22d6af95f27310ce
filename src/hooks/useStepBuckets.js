// Queries for the timing of steps within a day. The stored total in each key refreshes the result.
import { useQuery } from '@tanstack/react-query';
import { sum } from 'd3-array';
import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { addDaysToDate } from '../domain/dates';
import {
  compareWithYesterday,
  isWholeDayRecord,
  sumStepsUntilClockTime,
} from '../domain/stepBuckets';
import { useActivityHistory, useDaySummary } from './useActivity';
import { useCurrentMinute, useToday } from './useClock';

function useStoredSteps(date) {
  return useActivityHistory(({ storedDays }) => storedDays[date]?.steps ?? 0);
}

/** Returns { query, hourlySteps }. Live steps that the store lacks count toward the current hour. */
export function useHourlySteps(date) {
  const { activity } = useServices();
  const today = useToday();
  const currentHour = useCurrentMinute().getHours();
  const { steps } = useDaySummary(date);
  const query = useQuery({
    queryKey: ['hourlySteps', date, useStoredSteps(date)],
    queryFn: () => activity.readHourlySteps(date),
    placeholderData: (data, previousQuery) =>
      previousQuery?.queryKey[1] === date ? data : undefined,
  });

  if (!query.data || date !== today) return { query, hourlySteps: query.data };
  const hourlySteps = [...query.data];
  hourlySteps[currentHour] += Math.max(0, steps - sum(query.data));
  return { query, hourlySteps };
}

/** Returns the result of compareWithYesterday, or null while yesterday's timing is unknown. */
export function useYesterdayComparison() {
  const { healthStore } = useServices().adapters;
  const today = useToday();
  const yesterday = addDaysToDate(today, -1);
  const time = useCurrentMinute();
  const { steps } = useDaySummary(today);
  const hasStepSource = useActivityHistory((history) => history.hasStepSource);
  const storedSteps = useStoredSteps(yesterday);
  const isPedometerOnly = useDaySummary(yesterday).steps > 0 && storedSteps === 0;
  const { data: minuteBuckets } = useQuery({
    queryKey: ['minuteSteps', yesterday, storedSteps],
    queryFn: () => healthStore.readStepBuckets(yesterday, 'minute'),
    enabled: hasStepSource,
    staleTime: Infinity,
  });

  const yesterdaySteps = useMemo(() => {
    if (!minuteBuckets || isWholeDayRecord(minuteBuckets)) return null;
    return sumStepsUntilClockTime(minuteBuckets, time);
  }, [minuteBuckets, time]);
  if (yesterdaySteps === null || isPedometerOnly) return null;
  return compareWithYesterday(steps, yesterdaySteps);
}
