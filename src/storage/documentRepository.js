// Named JSON values of which the app has exactly one, such as the settings.

/** Resolves with the stored value, or null. */
export async function readDocument(database, name) {
  const row = await database.selectRow('SELECT json FROM documents WHERE name = ?', [name]);
  return row && JSON.parse(row.json);
}

export function writeDocument(database, name, value) {
  const row = { name, json: JSON.stringify(value) };
  return database.insertRows('documents', [row], { onConflict: 'REPLACE' });
}

export function deleteDocument(database, name) {
  return database.runStatement('DELETE FROM documents WHERE name = ?', [name]);
}
