// Steps that the pedometer counted per date, for phones whose health store has no step source.

/** Resolves with { [date]: steps }. */
export async function readPedometerTotals(database) {
  const rows = await database.selectRows('SELECT date, steps FROM pedometer_totals');
  return Object.fromEntries(rows.map(({ date, steps }) => [date, steps]));
}

/** `rows` is [{ date, steps }]. */
export function writePedometerTotals(database, rows) {
  return database.insertRows('pedometer_totals', rows, { onConflict: 'REPLACE' });
}
