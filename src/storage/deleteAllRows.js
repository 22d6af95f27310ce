// Empties every table and keeps the schema.

export async function deleteAllRows(transaction) {
  const tables = await transaction.selectRows(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  for (const { name } of tables) await transaction.runStatement(`DELETE FROM ${name}`);
}
