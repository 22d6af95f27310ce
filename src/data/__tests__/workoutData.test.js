import { extent, pairs, sum } from 'd3-array';
import { CUSTOM_WORKOUT_SCHEMA } from '../../domain/workouts/customWorkoutSchema';
import { getExerciseGuidance } from '../../domain/workouts/exerciseGuidance';
import { EXERCISE_LIBRARY, getExercise } from '../../domain/workouts/exercises';
import { findPlan, getPlanWorkout, listPlans } from '../../domain/workouts/plans';
import { listSingleSessions, SESSION_CATEGORIES } from '../../domain/workouts/singleSessions';
import {
  createStep,
  estimateDurationMin,
  estimateStepSec,
  hasJumpingStep,
} from '../../domain/workouts/steps';

const COMPENDIUM_METS = [2.3, 2.8, 3, 3.5, 3.8, 5, 6.5, 7, 7.5, 11];
const SESSIONS = SESSION_CATEGORIES.flatMap((category) => listSingleSessions(category, 'en'));
const PLANS = [...listPlans('male'), ...listPlans('female')];

function listPlanWorkouts(plan, days = plan.days) {
  return days.map((planDay) => getPlanWorkout(plan, planDay, 'en'));
}

function listSteps(workouts) {
  return workouts.flatMap((workout) => workout.steps);
}

function listGuidanceTexts(exerciseKey, language, sex) {
  const { instructions, formCue } = getExerciseGuidance(exerciseKey, { language, sex });
  return [...instructions, formCue];
}

const ALL_WORKOUTS = [...SESSIONS, ...PLANS.flatMap((plan) => listPlanWorkouts(plan))];

describe('exercises', () => {
  test.each(['key', 'nameAr', 'nameEn'])('has 60 distinct values of %s', (fieldName) => {
    expect(new Set(EXERCISE_LIBRARY.map((exercise) => exercise[fieldName])).size).toBe(60);
  });

  test('has 55 without jumping', () => {
    expect(EXERCISE_LIBRARY.filter(({ hasJumping }) => !hasJumping)).toHaveLength(55);
  });

  test('takes every MET from the Compendium', () => {
    expect(EXERCISE_LIBRARY.filter(({ met }) => !COMPENDIUM_METS.includes(met))).toEqual([]);
  });

  test('has default amounts that the builder accepts', () => {
    const steps = EXERCISE_LIBRARY.map(({ key }) => createStep(key, { restSec: 0 }));
    expect(CUSTOM_WORKOUT_SCHEMA.validate({ name: 'All', steps }).error).toBeUndefined();
  });

  test.each([
    ['ar', 'male', /^[\u0600-\u06FF .]+$/],
    ['ar', 'female', /^[\u0600-\u06FF .]+$/],
    ['en', 'male', /^[A-Za-z ,.’-]+$/],
  ])('has 240 plain guidance texts in %s for sex %s', (language, sex, pattern) => {
    const texts = EXERCISE_LIBRARY.flatMap(({ key }) => listGuidanceTexts(key, language, sex));
    expect(texts.filter((text) => pattern.test(text))).toHaveLength(240);
  });

  test('leaves no masculine imperative in the texts for women', () => {
    const listWords = (sex) =>
      EXERCISE_LIBRARY.flatMap(({ key }) =>
        listGuidanceTexts(key, 'ar', sex)
          .join(' ')
          .split(/[ .،]+/),
      );
    const feminineWords = listWords('female');
    const masculineVerbs = listWords('male').filter((word, index) => word !== feminineWords[index]);

    expect(feminineWords.filter((word) => masculineVerbs.includes(word))).toEqual([]);
  });

  test.each([
    ['male', 'أبقِ ظهرك مستقيمًا وادفع بالكعبين'],
    ['female', 'أبقي ظهرك مستقيمًا وادفعي بالكعبين'],
  ])('inflects a form cue for sex %s', (sex, expectedCue) => {
    expect(getExerciseGuidance('squat', { language: 'ar', sex }).formCue).toBe(expectedCue);
  });
});

describe('bundled workouts', () => {
  test('keep every step within the limits of a custom workout', () => {
    const invalidWorkouts = ALL_WORKOUTS.filter(
      ({ name, steps }) => CUSTOM_WORKOUT_SCHEMA.validate({ name, steps }).error,
    );
    expect(invalidWorkouts).toEqual([]);
  });

  test('use all 60 exercises', () => {
    expect(new Set(listSteps(ALL_WORKOUTS).map((step) => step.exerciseKey)).size).toBe(60);
  });

  test('have no jumping and no hard exercise when they are easy', () => {
    const steps = listSteps(ALL_WORKOUTS.filter(({ difficulty }) => difficulty === 'easy'));

    expect(hasJumpingStep(steps)).toBe(false);
    expect(steps.filter((step) => getExercise(step.exerciseKey).difficulty === 'hard')).toEqual([]);
  });
});

describe('single sessions', () => {
  test('has 20 distinct ids', () => {
    expect(new Set(SESSIONS.map(({ id }) => id)).size).toBe(20);
  });

  test.each(SESSIONS)('$id lasts 5 to 30 minutes', ({ steps }) => {
    expect(estimateDurationMin(steps)).toBeGreaterThanOrEqual(5);
    expect(estimateDurationMin(steps)).toBeLessThanOrEqual(30);
  });
});

describe('plans', () => {
  test('has four per sex, of 4 to 8 weeks with at least two rest days each', () => {
    expect(
      PLANS.map(({ key, sex, weeks, days }) => [key, sex, weeks, days.length / weeks]),
    ).toEqual([
      ['beginner-male', 'male', 4, 4],
      ['intermediate-male', 'male', 6, 4],
      ['advanced-male', 'male', 8, 5],
      ['ramadan-male', 'male', 4, 3],
      ['beginner-female', 'female', 4, 4],
      ['intermediate-female', 'female', 6, 4],
      ['advanced-female', 'female', 8, 5],
      ['ramadan-female', 'female', 4, 3],
    ]);
  });

  test.each(PLANS)('$key adds 1 to 25 percent of exercise time each week', (plan) => {
    const weeklySeconds = plan.weeklyLoads.map((_, index) => {
      const days = plan.days.filter(({ week }) => week === index + 1);
      return sum(listSteps(listPlanWorkouts(plan, days)), estimateStepSec);
    });
    const [minGrowth, maxGrowth] = extent(pairs(weeklySeconds, (first, second) => second / first));

    expect(minGrowth).toBeGreaterThan(1.01);
    expect(maxGrowth).toBeLessThan(1.25);
  });

  test('gives every day a warm-up, a circuit and a cool-down', () => {
    const workouts = PLANS.flatMap((plan) => listPlanWorkouts(plan));
    const layouts = workouts.map(({ sections }) => sections.map(({ kind }) => kind).join());
    expect([...new Set(layouts)]).toEqual(['warmUp,circuit,coolDown']);
  });

  test.each(['beginner', 'intermediate', 'advanced', 'ramadan'])(
    'shares no circuit between the %s plans of men and women',
    (level) => {
      const circuits = ['male', 'female'].flatMap((sex) =>
        findPlan(`${level}-${sex}`).schedule.map(({ circuit }) => circuit.join()),
      );
      expect([...new Set(circuits)]).toEqual(circuits);
    },
  );

  test.each(['ramadan-male', 'ramadan-female'])(
    'keeps every day of %s within 15 minutes',
    (planKey) => {
      const durations = listPlanWorkouts(findPlan(planKey)).map(({ steps }) =>
        estimateDurationMin(steps),
      );
      expect(Math.max(...durations)).toBeLessThanOrEqual(15);
    },
  );
});
