// The projection, calorie target and progress of a weight plan.
import { addDaysToDate, countDaysBetween } from '../dates';
import { toDisplayWeight } from '../units';
import { ROUNDING_TOLERANCE, WEIGHT_LIMITS_KG } from './weightLimits';

export const MIN_BMI = 18.5;
const MAX_HEALTHY_BMI = 24.9;
export const MIN_AGE = 18;
export const MAX_WEEKLY_LOSS_PERCENT = 1;
const ACTIVITY_FACTOR = 1.4;
const KCAL_PER_KG = 7700;
const CALORIE_FLOORS_KCAL = { male: 1500, female: 1200 };
const MIFFLIN_OFFSETS_KCAL = { male: 5, female: -161 };
const ON_TRACK_MARGIN_KG = 0.5;

export function getMinTargetKg(heightCm) {
  return Math.max(WEIGHT_LIMITS_KG.min, MIN_BMI * (heightCm / 100) ** 2);
}

export function getMaxHealthyKg(heightCm) {
  return MAX_HEALTHY_BMI * (heightCm / 100) ** 2;
}

/** Returns the age reached in the year of `date`. */
export function calculateAge(birthYear, date) {
  return Number(date.slice(0, 4)) - birthYear;
}

/** Mifflin-St Jeor resting energy times ACTIVITY_FACTOR. */
function calculateMaintenanceKcal({ kg, heightCm, age, sex }) {
  return (10 * kg + 6.25 * heightCm - 5 * age + MIFFLIN_OFFSETS_KCAL[sex]) * ACTIVITY_FACTOR;
}

export function calculateProjectedDate({ startKg, targetKg, weeklyKg, startDate }) {
  const dayCount = Math.ceil(((startKg - targetKg) / weeklyKg) * 7 - ROUNDING_TOLERANCE);
  return addDaysToDate(startDate, dayCount);
}

/** Returns the nearest whole number of weeks, which is 0 only when `endDate` is not in the future. */
function countWeeksUntil(today, endDate) {
  return endDate > today ? Math.max(1, Math.round(countDaysBetween(today, endDate) / 7)) : 0;
}

/**
 * `input` is { startKg, targetKg, weeklyKg, startDate, heightCm, birthYear, sex }. In the result,
 * weeklyKg is the capped pace and projectedDate follows it. When isFloorApplied, floorDate is the
 * later date that the calorie floor implies, or null if the floor leaves no deficit.
 */
export function calculatePlanProjection(input) {
  const { startKg, startDate, heightCm, birthYear, sex } = input;
  const weeklyKg = Math.min(input.weeklyKg, (startKg * MAX_WEEKLY_LOSS_PERCENT) / 100);
  const projectedDate = calculateProjectedDate({ ...input, weeklyKg });

  const age = calculateAge(birthYear, startDate);
  const maintenanceKcal = calculateMaintenanceKcal({ kg: startKg, heightCm, age, sex });
  const pacedKcal = Math.round(maintenanceKcal - (weeklyKg * KCAL_PER_KG) / 7);
  const floorKcal = CALORIE_FLOORS_KCAL[sex];
  const isFloorApplied = pacedKcal < floorKcal;
  const floorWeeklyKg = (Math.round(maintenanceKcal - floorKcal) * 7) / KCAL_PER_KG;

  return {
    weeklyKg,
    isPaceCapped: weeklyKg < input.weeklyKg,
    projectedDate,
    weekCount: countWeeksUntil(startDate, projectedDate),
    dailyKcal: Math.max(pacedKcal, floorKcal),
    isFloorApplied,
    floorDate:
      isFloorApplied && floorWeeklyKg > 0
        ? calculateProjectedDate({ ...input, weeklyKg: floorWeeklyKg })
        : null,
  };
}

/**
 * The projection of a running plan keeps its pace and date, while its calorie figures follow
 * `currentKg`. They are absent when a settings sync has cleared `heightCm`.
 */
export function calculateActiveProjection(plan, { currentKg, heightCm, sex, today }) {
  const projectedDate = calculateProjectedDate(plan);
  const schedule = {
    weeklyKg: plan.weeklyKg,
    projectedDate,
    weekCount: countWeeksUntil(today, projectedDate),
  };
  if (heightCm === null) return schedule;
  const input = { ...plan, startKg: currentKg, startDate: today, heightCm, sex };
  const { dailyKcal, isFloorApplied, floorDate } = calculatePlanProjection(input);
  return { ...schedule, dailyKcal, isFloorApplied, floorDate };
}

export function calculatePlannedKg({ startKg, targetKg, weeklyKg, startDate }, date) {
  const dayCount = Math.max(0, countDaysBetween(startDate, date));
  return Math.max(targetKg, startKg - (weeklyKg * dayCount) / 7);
}

/** Returns the lost share of the planned loss, from 0 to 1. */
export function calculatePlanProgress({ startKg, targetKg }, currentKg) {
  return Math.min(1, Math.max(0, (startKg - currentKg) / (startKg - targetKg)));
}

/** Returns 'ahead', 'onTrack' or 'behind' for the weight of one day. */
export function compareWithPlan(plan, { date, kg }) {
  const differenceKg = kg - calculatePlannedKg(plan, date);
  if (Math.abs(differenceKg) <= ON_TRACK_MARGIN_KG) return 'onTrack';
  return differenceKg < 0 ? 'ahead' : 'behind';
}

/** Returns the { date, kg } of the days within the plan. A missing first day defaults to startKg. */
export function listPlanDays({ startDate, endDate, startKg }, days) {
  const planDays = days.filter(({ date }) => date >= startDate && (!endDate || date <= endDate));
  if (planDays[0]?.date === startDate) return planDays;
  return [{ date: startDate, kg: startKg }, ...planDays];
}

/**
 * Returns `plan` in the state that the daily weights imply, compared as displayed in `units`. A
 * reached plan becomes active again when the entry that reached it is corrected, but not when
 * `days` starts after its endDate.
 */
export function resolvePlanState(plan, days, units) {
  const isEndDateReadable = days[0]?.date <= plan.endDate;
  if (plan.state === 'stopped' || (plan.state === 'reached' && !isEndDateReadable)) return plan;
  const target = toDisplayWeight(plan.targetKg, units);
  const reachedDay = days.find(
    ({ date, kg }) => date >= plan.startDate && toDisplayWeight(kg, units) <= target,
  );
  return reachedDay
    ? { ...plan, state: 'reached', endDate: reachedDay.date }
    : { ...plan, state: 'active', endDate: null };
}
