// The bundled plans. A plan repeats one weekly schedule, each week with its own load.
import planFocuses from '../../data/planFocuses.json';
import female from '../../data/plans/female.json';
import male from '../../data/plans/male.json';
import { expandWorkout } from './expandWorkout';

function expandPlan(definition, sex) {
  const { key, schedule, weeklyLoads } = definition;
  const days = weeklyLoads.flatMap((_, weekIndex) =>
    schedule.map(({ day }) => {
      const week = weekIndex + 1;
      const dayId = `${week}-${day}`;
      return { week, day, dayId, workoutId: `${key}/${dayId}` };
    }),
  );
  return { ...definition, sex, weeks: weeklyLoads.length, days };
}

const DEFINITIONS_BY_SEX = { male, female };

/** In order: beginner, intermediate, advanced, Ramadan. */
export function listPlans(sex) {
  return DEFINITIONS_BY_SEX[sex].map((definition) => expandPlan(definition, sex));
}

/** Returns undefined for an unknown `planKey`. */
export function findPlan(planKey) {
  for (const [sex, definitions] of Object.entries(DEFINITIONS_BY_SEX)) {
    const definition = definitions.find(({ key }) => key === planKey);
    if (definition) return expandPlan(definition, sex);
  }
  return undefined;
}

/** Returns the Workout of one element of `plan.days`. */
export function getPlanWorkout(plan, { week, day, workoutId }, language) {
  const { focus, circuit } = plan.schedule.find((entry) => entry.day === day);
  const definition = { id: workoutId, difficulty: plan.difficulty, circuit };
  return expandWorkout(
    { ...definition, ...planFocuses[focus], ...plan.weeklyLoads[week - 1] },
    language,
  );
}

/** Returns { plan, planDay }, or undefined when `workoutId` belongs to no plan. */
export function findPlanDay(workoutId) {
  const plan = findPlan(workoutId.split('/')[0]);
  const planDay = plan?.days.find((day) => day.workoutId === workoutId);
  return planDay && { plan, planDay };
}
