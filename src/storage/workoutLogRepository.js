// WorkoutLog rows. `date` is the local date of startedAt.

/** Newest first. */
export function listWorkoutLogs(database) {
  return database.selectRows('SELECT * FROM workout_logs ORDER BY started_at DESC');
}

/** Resolves with the date on which `workoutId` was last done, or null. */
export async function readLastWorkoutDate(database, workoutId) {
  const row = await database.selectRow(
    'SELECT MAX(date) AS date FROM workout_logs WHERE workout_id = ?',
    [workoutId],
  );
  return row.date;
}

export function insertWorkoutLog(database, log) {
  return database.insertRows('workout_logs', [log], { onConflict: 'IGNORE' });
}

export function deleteWorkoutLog(database, id) {
  return database.runStatement('DELETE FROM workout_logs WHERE id = ?', [id]);
}
