// Workouts that the user built: { id, name, isCustom, steps, updatedAt }.

/** Most recently saved first. */
export async function listCustomWorkouts(database) {
  const rows = await database.selectRows(
    'SELECT * FROM custom_workouts ORDER BY updated_at DESC, rowid DESC',
  );
  return rows.map(({ stepsJson, ...workout }) => ({
    ...workout,
    isCustom: true,
    steps: JSON.parse(stepsJson),
  }));
}

export function writeCustomWorkout(database, { id, name, steps, updatedAt }) {
  const row = { id, name, stepsJson: JSON.stringify(steps), updatedAt };
  return database.insertRows('custom_workouts', [row], { onConflict: 'REPLACE' });
}

export function deleteCustomWorkout(database, id) {
  return database.runStatement('DELETE FROM custom_workouts WHERE id = ?', [id]);
}
