export const PROGRESS_MIGRATION = `
  CREATE TABLE badge_awards (
    id TEXT PRIMARY KEY NOT NULL,
    badge_key TEXT NOT NULL,
    hijri_year INTEGER,
    date TEXT NOT NULL,
    earned_at TEXT NOT NULL,
    value REAL NOT NULL,
    is_celebrated INTEGER NOT NULL DEFAULT 0
  );
  CREATE TABLE challenges (
    id TEXT PRIMARY KEY NOT NULL,
    period TEXT NOT NULL CHECK (period IN ('week', 'month')),
    start_date TEXT NOT NULL,
    end_date TEXT NOT NULL,
    target_steps INTEGER NOT NULL,
    progress_steps INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('active', 'won', 'missed')),
    basis TEXT NOT NULL CHECK (basis IN ('average', 'goal')),
    basis_steps INTEGER NOT NULL,
    level INTEGER NOT NULL
  );
`;
