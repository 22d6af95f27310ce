// Dates on which the goal was met, each with the highest goal that was met.

/** Resolves with { [date]: stepGoal }. */
export async function readMetGoals(database) {
  const rows = await database.selectRows('SELECT date, step_goal FROM met_dates');
  return Object.fromEntries(rows.map(({ date, stepGoal }) => [date, stepGoal]));
}

export function writeMetDates(database, days) {
  const rows = days.map(({ date, stepGoal }) => ({ date, stepGoal }));
  return database.insertRows('met_dates', rows, { onConflict: 'REPLACE' });
}
