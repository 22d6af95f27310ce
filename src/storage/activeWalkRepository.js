// The walk in progress. It changes every second, so it is not a document: each write would notify
// the subscribers of the documents table.

/** Resolves with the walk, or null. */
export async function readActiveWalk(database) {
  const row = await database.selectRow('SELECT json FROM active_walk');
  return row && JSON.parse(row.json);
}

export function insertActiveWalk(database, walk) {
  const row = { id: walk.id, json: JSON.stringify(walk) };
  return database.insertRows('active_walk', [row], { onConflict: 'REPLACE' });
}

/** Resolves with the number of changed rows, which is 0 after the walk was deleted. */
export function updateActiveWalk(database, walk) {
  return database.runStatement('UPDATE active_walk SET json = ? WHERE id = ?', [
    JSON.stringify(walk),
    walk.id,
  ]);
}

export function deleteActiveWalk(database) {
  return database.runStatement('DELETE FROM active_walk');
}
