// Workouts and walks that the health store does not have yet. `id` is the idempotency key.

/** `activityType` is 'walking' or 'strength', and the times are ISO strings. */
export function insertPendingHealthWrite(
  database,
  { id, activityType, startedAt, endedAt, kcal, distanceM },
) {
  const row = { id, activityType, startedAt, endedAt, kcal, distanceM };
  return database.insertRows('pending_health_writes', [row], { onConflict: 'IGNORE' });
}

/** Oldest first. */
export function listPendingHealthWrites(database) {
  return database.selectRows('SELECT * FROM pending_health_writes ORDER BY started_at');
}

export function deletePendingHealthWrite(database, id) {
  return database.runStatement('DELETE FROM pending_health_writes WHERE id = ?', [id]);
}
