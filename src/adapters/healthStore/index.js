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
 *
 * Sleep, resting heart rate and weight. Times are Dates and results are unordered.
 *
 * - readSamples('sleep', range): [{ startTime, endTime, isAsleep }]. Intervals can overlap, and one
 *   that is not asleep is time in bed.
 * - readSamples('restingHeartRate', range): [{ time, bpm }]. Dates without data are absent.
 * - readSamples('weight', range): [{ id, time, kg, clientId, version, sourceName }]. clientId is
 *   null for a sample of another app, and sourceName is null when the store does not name the app.
 * - readLatestWeight(): the newest weight sample, or null.
 * - saveWeight({ clientId, version, time, kg }): inserts a sample, or atomically replaces the one
 *   with the same clientId and a lower version.
 * - deleteWeight(id): deletes one of this app's samples.
 *
 * Workouts and their routes. A `workout` is { id, activityType: 'walking' or 'strength', startedAt,
 * endedAt, kcal, distanceM or null }. A `route` is [{ time, latitude, longitude, accuracyM,
 * altitudeM, altitudeAccuracyM }], oldest first; the altitude fields can be null. Times are ISO strings.
 *
 * - saveWorkout(workout, route): resolves once the store has the workout and the route, which can be
 *   empty. Another call with the same `id` adds only what is missing.
 * - readWorkoutRoute({ id, startedAt, endedAt }): [{ time, latitude, longitude }] of a workout that
 *   the app saved, or [] when the store has no readable route for it.
 *
 * A call of the last two groups without its permission rejects with HealthPermissionError, except
 * for a HealthKit read, which resolves with this app's own samples only.
 */
export { healthStore } from './platformStore';
