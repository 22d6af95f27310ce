export const ACTIVITY_MIGRATION = `
  CREATE TABLE documents (
    name TEXT PRIMARY KEY NOT NULL,
    json TEXT NOT NULL
  );
  CREATE TABLE met_dates (
    date TEXT PRIMARY KEY NOT NULL,
    step_goal INTEGER NOT NULL
  );
  CREATE TABLE pedometer_totals (
    date TEXT PRIMARY KEY NOT NULL,
    steps INTEGER NOT NULL
  );
`;
