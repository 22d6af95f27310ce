export const WORKOUTS_MIGRATION = `
  CREATE TABLE workout_logs (
    id TEXT PRIMARY KEY NOT NULL,
    workout_id TEXT NOT NULL,
    workout_name TEXT NOT NULL,
    date TEXT NOT NULL,
    started_at TEXT NOT NULL,
    ended_at TEXT NOT NULL,
    active_sec INTEGER NOT NULL,
    completed_steps INTEGER NOT NULL,
    kcal REAL NOT NULL
  );
  CREATE TABLE plan_enrollments (
    id TEXT PRIMARY KEY NOT NULL,
    plan_key TEXT NOT NULL,
    start_date TEXT NOT NULL,
    end_date TEXT,
    completed_days_json TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('active', 'completed', 'abandoned'))
  );
  CREATE UNIQUE INDEX one_active_plan ON plan_enrollments (state) WHERE state = 'active';
  CREATE TABLE custom_workouts (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    steps_json TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
`;
