export const WALKS_MIGRATION = `
  CREATE TABLE walk_logs (
    id TEXT PRIMARY KEY NOT NULL,
    date TEXT NOT NULL,
    started_at TEXT NOT NULL,
    ended_at TEXT NOT NULL,
    active_sec INTEGER NOT NULL,
    distance_m REAL NOT NULL,
    steps INTEGER NOT NULL,
    kcal REAL NOT NULL
  );
`;
