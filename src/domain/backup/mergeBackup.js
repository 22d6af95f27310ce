// Decides which records of a backup to store. A merge deletes nothing and is idempotent.
import { index } from 'd3-array';

function preferGreater(fieldName) {
  return (local, imported) => imported[fieldName] > local[fieldName];
}

function shouldReplaceChallenge(local, imported) {
  if ((local.state === 'won') !== (imported.state === 'won')) return imported.state === 'won';
  // A fresh install sets its own target for the period, and the backup has the original one.
  return imported.targetSteps !== local.targetSteps || imported.progressSteps > local.progressSteps;
}

// Whether an imported record replaces the local record that has the same key.
const SHOULD_REPLACE_BY_COLLECTION = {
  metDates: preferGreater('stepGoal'),
  pedometerTotals: preferGreater('steps'),
  badgeAwards: (local, imported) => imported.date < local.date,
  challenges: shouldReplaceChallenge,
  customWorkouts: preferGreater('updatedAt'),
  workoutLogs: () => false,
  walkLogs: () => false,
  planEnrollments: (local, imported) => imported.completedDays.length > local.completedDays.length,
};

function getRecordKey(record) {
  return record.id ?? record.date;
}

function selectChangedRecords(localRecords, importedRecords, shouldReplace) {
  const localByKey = index(localRecords, getRecordKey);
  return importedRecords.filter((imported) => {
    const local = localByKey.get(getRecordKey(imported));
    return !local || shouldReplace(local, imported);
  });
}

/** Of two active plans the local one stays active, unless it has no completed day. */
function resolveActivePlans(localEnrollments, changedEnrollments, today) {
  const isActive = ({ state }) => state === 'active';
  const abandonPlan = (enrollment) => ({ ...enrollment, state: 'abandoned', endDate: today });
  const local = localEnrollments.find(isActive);
  const imported = changedEnrollments.find(isActive);
  if (!local || !imported) return changedEnrollments;

  // The active enrollment is written last, because the table never allows two of them.
  const inactiveEnrollments = changedEnrollments.filter((enrollment) => !isActive(enrollment));
  if (changedEnrollments.some(({ id }) => id === local.id))
    return [...inactiveEnrollments, imported];
  return local.completedDays.length > 0
    ? [...inactiveEnrollments, abandonPlan(imported)]
    : [...inactiveEnrollments, abandonPlan(local), imported];
}

function selectWeightPlan(local, imported) {
  if (!local || !imported) return imported;
  return local.state !== 'active' && imported.startDate > local.startDate ? imported : null;
}

/** Returns the records to write for each collection, and weightPlan, which is null if unchanged. */
export function findBackupChanges(localRecords, backup, today) {
  const changes = {};
  for (const [name, shouldReplace] of Object.entries(SHOULD_REPLACE_BY_COLLECTION)) {
    changes[name] = selectChangedRecords(localRecords[name], backup[name], shouldReplace);
  }
  return {
    ...changes,
    planEnrollments: resolveActivePlans(
      localRecords.planEnrollments,
      changes.planEnrollments,
      today,
    ),
    weightPlan: selectWeightPlan(localRecords.weightPlan, backup.weightPlan),
  };
}
