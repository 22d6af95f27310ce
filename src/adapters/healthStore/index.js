/**
 * HealthStore: HealthKit on iOS and Health Connect on Android. A read that fails rejects; it never
 * resolves with zeros. A `range` is { startDate, endDate } in local dates, both included.
 *
 * - provider: 'healthKit' or 'healthConnect'.
 * - getAccessState(): 'providerMissing', 'notRequested', 'denied', 'granted', or 'unverified' when
 *   HealthKit shows no steps and so may be empty or denied.
 * - requestAccess(): shows the system prompt. Resolving does not mean granted.
 * - openSettings(), openProviderListing(): open the permission settings or the store listing.
 * - readDailySteps(range): de-duplicated totals as { [date]: steps }. Dates without data can be absent.
 * - readDailyTotals(metric, range): the same for 'distanceM', 'activeKcal' or 'floors'. A metric
 *   that the user did not share gives {}.
 * - readStepBuckets(date, interval): [{ startTime, steps }] per 'hour' or 'minute'. startTime is a
 *   Date, steps can be fractional and empty buckets can be absent.
 * - readEarliestStepDate(): the date of the earliest readable step sample, or null.
 */
export { healthStore } from './platformStore';
