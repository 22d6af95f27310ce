// Workout logs on about two days a week, a plan in its second week and one custom workout.
import { addDaysToDate, getDayStartTime, listDates, toLocalDate } from '../../src/domain/dates';
import { DAYS_PER_WEEK } from '../../src/domain/workouts/enrollment';
import { findPlan, getPlanWorkout } from '../../src/domain/workouts/plans';
import { listSingleSessions, SESSION_CATEGORIES } from '../../src/domain/workouts/singleSessions';
import {
  createStep,
  estimateActiveKcal,
  estimateDurationMin,
} from '../../src/domain/workouts/steps';
import { createDateRandom } from './createDateRandom';

const DAILY_SESSION_PROBABILITY = 0.275;
const WEIGHT_KG = 74;
const PLAN_KEY = 'beginner-female';
const PLAN_AGE_DAYS = 10;
const COMPLETED_DAY_COUNT = 6;
const CUSTOM_EXERCISE_KEYS = ['cat-cow', 'bird-dog', 'glute-bridge', 'cobra-stretch', 'child-pose'];

function generateLog(workout, date) {
  const getRandom = createDateRandom(date, 'workoutTime');
  const startMs = getDayStartTime(date).getTime() + Math.round((16 + getRandom() * 4) * 3600000);
  const activeSec = Math.round(estimateDurationMin(workout.steps) * (56 + getRandom() * 8));
  return {
    id: `workout-${date}`,
    workoutId: workout.id,
    workoutName: workout.name,
    date,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + activeSec * 1000).toISOString(),
    activeSec,
    completedSteps: workout.steps.length,
    kcal: estimateActiveKcal(workout.steps, WEIGHT_KG),
  };
}

function generateSingleSessionLogs(range) {
  const workouts = SESSION_CATEGORIES.flatMap((category) => listSingleSessions(category, 'ar'));
  return listDates(range).flatMap((date) => {
    const getRandom = createDateRandom(date, 'workout');
    if (getRandom() > DAILY_SESSION_PROBABILITY) return [];
    return generateLog(workouts[Math.floor(getRandom() * workouts.length)], date);
  });
}

/** Returns { [tableName]: rows } for the `dayCount` days before `endTime`. */
export function generateWorkoutRows({ endTime, dayCount }) {
  const today = toLocalDate(endTime);
  const plan = findPlan(PLAN_KEY);
  const planStartDate = addDaysToDate(today, -PLAN_AGE_DAYS);
  const completedDays = plan.days.slice(0, COMPLETED_DAY_COUNT);
  const planLogs = completedDays.map((planDay) => {
    const dayOffset = (planDay.week - 1) * DAYS_PER_WEEK + planDay.day - 1;
    return generateLog(
      getPlanWorkout(plan, planDay, 'ar'),
      addDaysToDate(planStartDate, dayOffset),
    );
  });
  const earlierLogs = generateSingleSessionLogs({
    startDate: addDaysToDate(today, -dayCount),
    endDate: addDaysToDate(planStartDate, -1),
  });

  return {
    workout_logs: [...earlierLogs, ...planLogs],
    plan_enrollments: [
      {
        id: 'enrollment-1',
        planKey: PLAN_KEY,
        startDate: planStartDate,
        endDate: null,
        completedDaysJson: JSON.stringify(completedDays.map(({ dayId }) => dayId)),
        state: 'active',
      },
    ],
    custom_workouts: [
      {
        id: 'custom-1',
        name: 'تمرين الإطالة لأسفل الظهر والكتفين',
        stepsJson: JSON.stringify(
          CUSTOM_EXERCISE_KEYS.map((key) => createStep(key, { restSec: 15 })),
        ),
        updatedAt: getDayStartTime(planStartDate).toISOString(),
      },
    ],
  };
}
