// WorkoutLog rows. `date` is the local date of startedAt.

const NO_LIMIT = -1;

/** Newest first. */
export function listWorkoutLogs(database, limit = NO_LIMIT) {
  return database.selectRows('SELECT * FROM workout_logs ORDER BY started_at DESC LIMIT ?', [
    limit,
  ]);
}

/** Resolves with { month, logCount, activeSec, kcal } for each YYYY-MM that has a log. */
export function listMonthlyWorkoutTotals(database) {
  return database.selectRows(
    `SELECT substr(date, 1, 7) AS month, COUNT(*) AS log_count, SUM(active_sec) AS active_sec,
    SUM(kcal) AS kcal FROM workout_logs GROUP BY month`,
  );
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
