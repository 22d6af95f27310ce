// WorkoutLog rows. `date` is the local date of startedAt.

/** Newest first. */
export function listWorkoutLogs(database) {
  return database.selectRows('SELECT * FROM workout_logs ORDER BY started_at DESC');
}
