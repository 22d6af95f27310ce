// The events that badges count, read across the tables of other features.

export const BADGE_EVENT_TABLES = ['workout_logs', 'plan_enrollments', 'walk_logs', 'challenges'];

/** Resolves with [{ kind, date }], oldest first. `kind` is a badge kind. */
export function listBadgeEvents(database) {
  return database.selectRows(`
    SELECT 'workouts' AS kind, date FROM workout_logs
    UNION ALL SELECT 'plans', COALESCE(end_date, start_date) FROM plan_enrollments
      WHERE state = 'completed'
    UNION ALL SELECT 'walks', date FROM walk_logs
    UNION ALL SELECT 'challenges', end_date FROM challenges WHERE state = 'won'
    ORDER BY date
  `);
}
