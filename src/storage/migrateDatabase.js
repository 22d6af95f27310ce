// Forward-only migrations. PRAGMA user_version is the number of migrations applied.

export async function migrateDatabase(connection, migrations) {
  const [{ user_version: version }] = await connection.getAllAsync('PRAGMA user_version', []);
  if (version > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, received ${version}`);
  }
  for (let index = version; index < migrations.length; index += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${migrations[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
}
