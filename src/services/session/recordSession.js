// Turns a finished session into a log, a pending health write and plan progress, atomically.
import { createWorkoutLog } from '../../domain/session/workoutLog';
import { completePlanDay, countRequiredSteps } from '../../domain/workouts/enrollment';
import { findPlanDay } from '../../domain/workouts/plans';
import { deleteDocument } from '../../storage/documentRepository';
import { insertPendingHealthWrite } from '../../storage/pendingHealthWriteRepository';
import { readActiveEnrollment, writePlanEnrollment } from '../../storage/planEnrollmentRepository';
import { insertWorkoutLog } from '../../storage/workoutLogRepository';

export const SESSION_DOCUMENT = 'activeSession';

async function recordPlanDay(transaction, log, stepCount) {
  const match = findPlanDay(log.workoutId);
  const enrollment = match && (await readActiveEnrollment(transaction));
  if (!enrollment || enrollment.planKey !== match.plan.key) return null;
  if (log.completedSteps < countRequiredSteps(stepCount)) {
    return { enrollment, isDayCounted: false };
  }

  const updatedEnrollment = completePlanDay(enrollment, match.planDay.dayId, log.date);
  await writePlanEnrollment(transaction, updatedEnrollment);
  return { enrollment: updatedEnrollment, isDayCounted: true };
}

/**
 * Resolves with the summary { log, stepCount, planResult }. `log` is null when no step was
 * completed. `planResult` is { enrollment, isDayCounted } for a day of the active plan, else null.
 */
export async function recordSession({ database, health }, session) {
  const stepCount = session.workout.steps.length;
  if (session.completedIndexes.length === 0) {
    await deleteDocument(database, SESSION_DOCUMENT);
    return { log: null, stepCount, planResult: null };
  }

  const log = createWorkoutLog(session, await health.readLatestWeightKg());
  return database.runTransaction(async (transaction) => {
    await insertWorkoutLog(transaction, log);
    await insertPendingHealthWrite(transaction, { ...log, activityType: 'strength' });
    await deleteDocument(transaction, SESSION_DOCUMENT);
    return { log, stepCount, planResult: await recordPlanDay(transaction, log, stepCount) };
  });
}
