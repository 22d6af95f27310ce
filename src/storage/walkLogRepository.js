// Saved GPS walks, without their routes. `date` is the local date of startedAt.

/** Newest first. */
export function listWalkLogs(database) {
  return database.selectRows('SELECT * FROM walk_logs ORDER BY started_at DESC');
}
