export const WALKS_MIGRATION = `
  CREATE TABLE walk_logs (
    id TEXT PRIMARY KEY NOT NULL,
    date TEXT NOT NULL,
    started_at TEXT NOT NULL,
    ended_at TEXT NOT NULL,
    active_sec INTEGER NOT NULL,
    distance_m REAL NOT NULL,
    steps INTEGER NOT NULL,
    kcal REAL NOT NULL,
    are_steps_estimated INTEGER NOT NULL DEFAULT 0,
    gap_sec INTEGER NOT NULL DEFAULT 0,
    split_times_json TEXT NOT NULL DEFAULT '{}',
    segment_starts_json TEXT NOT NULL DEFAULT '[]'
  );
  CREATE TABLE active_walk (
    id TEXT PRIMARY KEY NOT NULL,
    json TEXT NOT NULL
  );
  CREATE TABLE pending_health_writes (
    id TEXT PRIMARY KEY NOT NULL,
    activity_type TEXT NOT NULL CHECK (activity_type IN ('walking', 'strength')),
    started_at TEXT NOT NULL,
    ended_at TEXT NOT NULL,
    kcal REAL NOT NULL,
    distance_m REAL
  );
  CREATE TABLE route_points (
    walk_id TEXT NOT NULL,
    time TEXT NOT NULL,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    accuracy_m REAL NOT NULL,
    altitude_m REAL,
    altitude_accuracy_m REAL,
    PRIMARY KEY (walk_id, time)
  ) WITHOUT ROWID;
`;
