// Custom workouts, plan enrollments and the workout log. It keeps no state in memory.
import uuid from 'react-native-uuid';
import { CUSTOM_WORKOUT_SCHEMA } from '../../domain/workouts/customWorkoutSchema';
import { findLastCompletedDay } from '../../domain/workouts/enrollment';
import { appendNameSuffix } from '../../domain/workouts/workoutName';
import {
  deleteCustomWorkout,
  listCustomWorkouts,
  writeCustomWorkout,
} from '../../storage/customWorkoutRepository';
import { deletePendingHealthWrite } from '../../storage/pendingHealthWriteRepository';
import {
  abandonActiveEnrollment,
  listPlanEnrollments,
  writePlanEnrollment,
} from '../../storage/planEnrollmentRepository';
import {
  deleteWorkoutLog,
  listMonthlyWorkoutTotals,
  listWorkoutLogs,
  readLastWorkoutDate,
} from '../../storage/workoutLogRepository';

export function createWorkoutService({ adapters, database, lifecycle, settings }) {
  /** Creates the workout, or replaces the one with `id`. Rejects an invalid workout. */
  async function saveCustomWorkout({ id = uuid.v4(), name, steps }) {
    const workout = await CUSTOM_WORKOUT_SCHEMA.validateAsync({ name, steps });
    const updatedAt = adapters.clock.getTime().toISOString();
    await writeCustomWorkout(database, { ...workout, id, updatedAt });
  }

  async function addLastSessionDate(enrollment) {
    const lastDay = enrollment.state === 'active' && findLastCompletedDay(enrollment);
    const lastSessionDate = lastDay ? await readLastWorkoutDate(database, lastDay.workoutId) : null;
    return { ...enrollment, lastSessionDate };
  }

  return {
    saveCustomWorkout,
    deleteCustomWorkout: (id) => deleteCustomWorkout(database, id),
    listWorkoutLogs: (limit) => listWorkoutLogs(database, limit),
    listMonthlyTotals: () => listMonthlyWorkoutTotals(database),

    async listCustomWorkouts() {
      const workouts = await listCustomWorkouts(database);
      return workouts.map((workout) => ({
        ...workout,
        coverExerciseKey: workout.steps[0].exerciseKey,
      }));
    },

    /** Also cancels a pending write. Plan progress and the health store's copy are kept. */
    deleteWorkoutLog: (id) =>
      database.runTransaction(async (transaction) => {
        await deleteWorkoutLog(transaction, id);
        await deletePendingHealthWrite(transaction, id);
      }),

    duplicateCustomWorkout({ name, steps }) {
      const suffix = settings.getLocale().t('workouts.custom.copySuffix');
      return saveCustomWorkout({ name: appendNameSuffix(name, suffix), steps });
    },

    /** Newest first. The active enrollment has the date of its last session as lastSessionDate. */
    async listEnrollments() {
      const enrollments = await listPlanEnrollments(database);
      return Promise.all(enrollments.map(addLastSessionDate));
    },

    /** Abandons the active plan, if any, and starts `planKey` from its first day. */
    startPlan(planKey) {
      const today = lifecycle.getToday();
      return database.runTransaction(async (transaction) => {
        await abandonActiveEnrollment(transaction, today);
        await writePlanEnrollment(transaction, {
          id: uuid.v4(),
          planKey,
          startDate: today,
          endDate: null,
          completedDays: [],
          state: 'active',
        });
      });
    },

    abandonPlan: () => abandonActiveEnrollment(database, lifecycle.getToday()),
  };
}
