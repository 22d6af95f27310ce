// Builds DaySummary values from the cached store totals and the app's own records.
import { addDaysToDate, getEarlierDate, listDates } from './dates';
import { getStepGoal, listStepGoals } from './goals';

export const DEFAULT_WEIGHT_KG = 70;
const DEFAULT_HEIGHT_CM = 170;
const STRIDE_M_PER_HEIGHT_CM = 0.00414;
const WALKING_KCAL_PER_KG_KM = 0.5;
const STEPS_PER_ESTIMATED_MINUTE = 155;
const EMPTY_STORED_DAY = { steps: 0, distanceM: 0, activeKcal: 0, floors: 0 };

const dateSetByRestDates = new WeakMap();

function getRestDateSet(restDates) {
  if (!dateSetByRestDates.has(restDates)) dateSetByRestDates.set(restDates, new Set(restDates));
  return dateSetByRestDates.get(restDates);
}

export function estimateStrideM(heightCm) {
  return (heightCm ?? DEFAULT_HEIGHT_CM) * STRIDE_M_PER_HEIGHT_CM;
}

export function estimateWalkingKcal(distanceM, weightKg = DEFAULT_WEIGHT_KG) {
  return (WALKING_KCAL_PER_KG_KM * weightKg * distanceM) / 1000;
}

/**
 * `sources` is { settings, storedDays, pedometerTotals, metGoals, hasFloorSource }. metGoals maps a
 * date to the highest goal met on it, so a met date survives a lower total but not a higher goal.
 */
export function buildDaySummary(
  date,
  steps,
  sources,
  stepGoal = getStepGoal(sources.settings, date),
) {
  const { settings } = sources;
  const storedDay = sources.storedDays[date] ?? EMPTY_STORED_DAY;

  const strideM = estimateStrideM(settings.heightCm);
  const isDistanceEstimated = storedDay.distanceM < (steps * strideM) / 2;
  const distanceM = isDistanceEstimated ? steps * strideM : storedDay.distanceM;
  const isActiveKcalEstimated = steps > 0 && storedDay.activeKcal === 0;
  const measuredMinutes = steps === 0 ? 0 : (storedDay.walkingMinutes ?? null);

  return {
    date,
    steps,
    stepGoal,
    goalMet: steps >= stepGoal || sources.metGoals[date] >= stepGoal,
    isRestDay: getRestDateSet(settings.restDates).has(date),
    walkingMinutes: measuredMinutes ?? Math.round(steps / STEPS_PER_ESTIMATED_MINUTE),
    isWalkingMinutesEstimated: measuredMinutes === null,
    distanceM,
    isDistanceEstimated,
    activeKcal: isActiveKcalEstimated ? estimateWalkingKcal(distanceM) : storedDay.activeKcal,
    isActiveKcalEstimated,
    floors: sources.hasFloorSource ? storedDay.floors : null,
  };
}

export function buildPastDaySummary(date, sources, stepGoal) {
  const steps = Math.max(sources.storedDays[date]?.steps ?? 0, sources.pedometerTotals[date] ?? 0);
  return buildDaySummary(date, steps, sources, stepGoal);
}

/** Returns one DaySummary for every date from the earliest record through yesterday. */
export function buildPastDaySummaries(today, sources) {
  const startDate = [sources.storedDays, sources.pedometerTotals, sources.metGoals]
    .flatMap((valueByDate) => Object.keys(valueByDate))
    .reduce(getEarlierDate, sources.settings.installDate ?? today);
  const dates = listDates({ startDate, endDate: addDaysToDate(today, -1) });
  const stepGoals = listStepGoals(sources.settings, dates);
  return dates.map((date, index) => buildPastDaySummary(date, sources, stepGoals[index]));
}
