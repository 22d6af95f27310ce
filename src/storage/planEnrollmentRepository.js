// PlanEnrollment rows. endDate is the date of completion or abandonment, and null while active.

/** Newest first. */
export async function listPlanEnrollments(database) {
  const rows = await database.selectRows('SELECT * FROM plan_enrollments ORDER BY start_date DESC');
  return rows.map(({ completedDaysJson, ...enrollment }) => ({
    ...enrollment,
    completedDays: JSON.parse(completedDaysJson),
  }));
}
