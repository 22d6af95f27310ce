// PlanEnrollment rows. endDate is the date of completion or abandonment, and null while active.

function parseEnrollment({ completedDaysJson, ...enrollment }) {
  return { ...enrollment, completedDays: JSON.parse(completedDaysJson) };
}

/** Newest first. */
export async function listPlanEnrollments(database) {
  const rows = await database.selectRows(
    'SELECT * FROM plan_enrollments ORDER BY start_date DESC, rowid DESC',
  );
  return rows.map(parseEnrollment);
}

/** Resolves with null when no plan is active. */
export async function readActiveEnrollment(database) {
  const row = await database.selectRow("SELECT * FROM plan_enrollments WHERE state = 'active'");
  return row && parseEnrollment(row);
}

export function writePlanEnrollment(database, { completedDays, ...enrollment }) {
  const row = { ...enrollment, completedDaysJson: JSON.stringify(completedDays) };
  return database.insertRows('plan_enrollments', [row], { onConflict: 'REPLACE' });
}

export function abandonActiveEnrollment(database, endDate) {
  return database.runStatement(
    "UPDATE plan_enrollments SET state = 'abandoned', end_date = ? WHERE state = 'active'",
    [endDate],
  );
}
