// Workouts and table rows for the workout tests.

export function createTimedStep(exerciseKey, amount = 30, restSec = 15) {
  return { exerciseKey, mode: 'time', amount, restSec };
}

export function createRepStep(exerciseKey, amount = 10, restSec = 15) {
  return { exerciseKey, mode: 'reps', amount, restSec };
}

/** Lasts 85 s: 10 to get ready, 30 of squats, 15 of rest and 30 of plank. */
export const TIMED_WORKOUT = {
  id: 'custom-1',
  name: 'Evening',
  steps: [createTimedStep('squat'), createTimedStep('plank')],
};

export function createCustomWorkoutRows(overrides) {
  const { id, name, steps } = { ...TIMED_WORKOUT, ...overrides };
  const updatedAt = '2027-01-01T09:00:00.000Z';
  return { custom_workouts: [{ id, name, stepsJson: JSON.stringify(steps), updatedAt }] };
}

export function createEnrollmentRows(planKey, completedDays = []) {
  const completedDaysJson = JSON.stringify(completedDays);
  return {
    plan_enrollments: [
      { id: 'enrollment-1', planKey, startDate: '2027-01-01', completedDaysJson, state: 'active' },
    ],
  };
}

/** One session of TIMED_WORKOUT, of 10 minutes and 25 kcal, on each of `dates`. */
export function createWorkoutLogRows(dates) {
  return {
    workout_logs: dates.map((date) => ({
      id: `log-${date}`,
      workoutId: TIMED_WORKOUT.id,
      workoutName: TIMED_WORKOUT.name,
      date,
      startedAt: `${date}T09:00:00.000Z`,
      endedAt: `${date}T09:10:00.000Z`,
      activeSec: 600,
      completedSteps: 2,
      kcal: 25,
    })),
  };
}
