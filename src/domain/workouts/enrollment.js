// PlanEnrollment rules. A plan advances by completed days, so a missed date loses nothing.
import { countDaysBetween } from '../dates';
import { findPlan, listPlans } from './plans';

export const DAYS_PER_WEEK = 7;

/** A session completes its plan day when at least half of its steps were completed. */
export function countRequiredSteps(stepCount) {
  return Math.ceil(stepCount / 2);
}

/** Returns { plan, completedCount, nextDay }. nextDay is undefined once every day is completed. */
export function getPlanProgress({ planKey, completedDays }) {
  const plan = findPlan(planKey);
  const remainingDays = plan.days.filter(({ dayId }) => !completedDays.includes(dayId));
  return {
    plan,
    completedCount: plan.days.length - remainingDays.length,
    nextDay: remainingDays[0],
  };
}

export function findLastCompletedDay({ planKey, completedDays }) {
  return findPlan(planKey).days.find(({ dayId }) => dayId === completedDays.at(-1));
}

/** Adds `dayId` once, and completes the enrollment on `date` when no day remains. */
export function completePlanDay(enrollment, dayId, date) {
  const completedDays = [...new Set([...enrollment.completedDays, dayId])];
  const updatedEnrollment = { ...enrollment, completedDays };
  return getPlanProgress(updatedEnrollment).nextDay
    ? updatedEnrollment
    : { ...updatedEnrollment, state: 'completed', endDate: date };
}

/**
 * Returns what an active plan advises for `today`: 'due', 'done' or 'rest'.
 * `enrollment.lastSessionDate` is the date of its last completed day, or null.
 */
export function getPlanDayStatus(enrollment, today) {
  if (!enrollment.lastSessionDate) return 'due';
  const elapsedDayCount = countDaysBetween(enrollment.lastSessionDate, today);
  if (elapsedDayCount <= 0) return 'done';

  const lastDay = findLastCompletedDay(enrollment);
  const { nextDay } = getPlanProgress(enrollment);
  const scheduledGap = (nextDay.week - lastDay.week) * DAYS_PER_WEEK + nextDay.day - lastDay.day;
  return elapsedDayCount < scheduledGap ? 'rest' : 'due';
}

export function findActiveEnrollment(enrollments) {
  return enrollments.find(({ state }) => state === 'active');
}

/** Returns the active enrollment in `planKey`, else a completed one, else undefined. */
export function findPlanEnrollment(planKey, enrollments) {
  const planEnrollments = enrollments.filter((enrollment) => enrollment.planKey === planKey);
  return (
    findActiveEnrollment(planEnrollments) ??
    planEnrollments.find(({ state }) => state === 'completed')
  );
}

export function isPlanCompleted(planKey, enrollments) {
  return enrollments.some((entry) => entry.planKey === planKey && entry.state === 'completed');
}

/** Outside Ramadan, returns the level above the highest completed one, or the advanced plan again. */
export function recommendPlan({ sex, enrollments, isRamadan }) {
  const [beginner, intermediate, advanced, ramadan] = listPlans(sex);
  if (isRamadan) return ramadan;
  const isCompleted = (plan) => isPlanCompleted(plan.key, enrollments);
  if (isCompleted(intermediate) || isCompleted(advanced)) return advanced;
  return isCompleted(beginner) ? intermediate : beginner;
}
