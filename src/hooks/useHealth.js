// Queries of the health store's sleep, heart rate and weight. Their in-memory cache is the app's
// only copy of these samples.
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { hasHeartRate } from '../domain/health/heartRate';
import { isRecordedNight } from '../domain/health/sleep';
import {
  findHeartRateNote,
  findLowActivityNote,
  findShortSleepNote,
} from '../domain/health/smartNotes';
import { useActivityHistory, useActivityState, useActivityStatus } from './useActivity';
import { useToday } from './useClock';
import { useSettings } from './useSettings';

const ROOT_QUERY_KEY = 'healthSamples';

export function useSleepNights() {
  const { health } = useServices();
  const today = useToday();
  return useQuery({
    queryKey: [ROOT_QUERY_KEY, 'sleep', today],
    queryFn: () => health.readSleepNights(today),
  });
}

export function useHeartRateDays() {
  const { health } = useServices();
  const today = useToday();
  return useQuery({
    queryKey: [ROOT_QUERY_KEY, 'heartRate', today],
    queryFn: () => health.readHeartRateDays(today),
  });
}

/** The weight screens stay mounted while access is locked, so a grant must start a new read. */
export function useWeightHistory() {
  const { health } = useServices();
  const isLocked = useActivityState() === 'locked';
  return useQuery({
    queryKey: [ROOT_QUERY_KEY, 'weight', isLocked],
    queryFn: health.readWeightHistory,
    placeholderData: keepPreviousData,
  });
}

/**
 * `metric` is 'sleep', 'heartRate' or 'weight'; without it the functions apply to all three.
 * refreshSamples keeps the cached result on screen, and restartRead abandons a slow first read.
 */
export function useSampleRefresh(metric) {
  const queryClient = useQueryClient();
  const queryKey = metric ? [ROOT_QUERY_KEY, metric] : [ROOT_QUERY_KEY];
  return {
    async refreshSamples() {
      // Invalidation alone would reuse a first read that started before the change.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    },
    restartRead: () => queryClient.resetQueries({ queryKey }),
  };
}

/**
 * Returns { notes: [{ metric, figures }], isPending, isConclusive }. isConclusive is false when an
 * empty `notes` could result from failed reads or a lack of samples.
 */
export function useSmartNotes() {
  // Reads start in this order, and heart rate is the first chart on screen.
  const heartRateQuery = useHeartRateDays();
  const sleepQuery = useSleepNights();
  const pastDays = useActivityHistory((history) => history.pastDays);
  const today = useToday();
  // Until today's sync ends, the cache can lack recent days, which would look like low activity.
  const isActivityCurrent = useActivityStatus((status) => status.syncDate === today);
  const isTodayRestDay = useSettings().restDates.includes(today);

  const nights = sleepQuery.data ?? [];
  const heartRateDays = heartRateQuery.data ?? [];
  const hasSamples = nights.some(isRecordedNight) || heartRateDays.some(hasHeartRate);
  const notes = Object.entries({
    sleep: findShortSleepNote(nights),
    heartRate: findHeartRateNote(heartRateDays),
    activity: isActivityCurrent && findLowActivityNote(pastDays, { isTodayRestDay }),
  }).flatMap(([metric, figures]) => (figures ? [{ metric, figures }] : []));

  return {
    notes,
    isPending: sleepQuery.isPending || heartRateQuery.isPending,
    isConclusive: isActivityCurrent && !sleepQuery.isError && !heartRateQuery.isError && hasSamples,
  };
}
