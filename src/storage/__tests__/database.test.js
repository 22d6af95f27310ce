import { createSqlConnection } from '../../../test/createSqlConnection';
import { listDates } from '../../domain/dates';
import { openAppDatabase } from '../database';
import { readDocument, writeDocument } from '../documentRepository';
import { readMetGoals, writeMetDates } from '../metDateRepository';
import { migrateDatabase } from '../migrateDatabase';

describe('migrateDatabase', () => {
  const FIRST_MIGRATION = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('first');";

  test('applies only the migrations that are new, and keeps the rows', async () => {
    const connection = await createSqlConnection();
    await migrateDatabase(connection, [FIRST_MIGRATION]);

    await migrateDatabase(connection, [
      FIRST_MIGRATION,
      'ALTER TABLE notes ADD COLUMN title TEXT;',
    ]);

    expect(await connection.getAllAsync('SELECT * FROM notes', [])).toEqual([
      { body: 'first', title: null },
    ]);
  });

  test('rolls back a migration that fails', async () => {
    const connection = await createSqlConnection();

    await expect(
      migrateDatabase(connection, [FIRST_MIGRATION, 'DELETE FROM notes; INVALID;']),
    ).rejects.toThrow('syntax error');

    expect(await connection.getAllAsync('SELECT * FROM notes', [])).toEqual([{ body: 'first' }]);
  });

  test('rejects a database from a later release', async () => {
    const connection = await createSqlConnection();
    await connection.execAsync('PRAGMA user_version = 2');

    await expect(migrateDatabase(connection, [FIRST_MIGRATION])).rejects.toThrow(
      'user_version must be at most 1, received 2',
    );
  });
});

describe('openAppDatabase', () => {
  function runFailingTransaction(database) {
    return database.runTransaction(async (transaction) => {
      await writeDocument(transaction, 'second', 2);
      throw new Error('aborted');
    });
  }

  test('commits a transaction that overlaps a failing one', async () => {
    const database = await openAppDatabase(createSqlConnection);

    await Promise.allSettled([
      database.runTransaction((transaction) => writeDocument(transaction, 'first', 1)),
      runFailingTransaction(database),
    ]);

    expect(await database.selectRows('SELECT name FROM documents')).toEqual([{ name: 'first' }]);
  });

  test('stores SQL syntax in a value as text', async () => {
    const database = await openAppDatabase(createSqlConnection);

    await writeDocument(database, 'name', "'); DROP TABLE documents; --");

    expect(await readDocument(database, 'name')).toBe("'); DROP TABLE documents; --");
  });

  test('inserts more rows than fit in one statement', async () => {
    const database = await openAppDatabase(createSqlConnection);
    const dates = listDates({ startDate: '2025-01-01', endDate: '2026-12-31' });

    await writeMetDates(
      database,
      dates.map((date) => ({ date, stepGoal: 8000 })),
    );

    expect(Object.keys(await readMetGoals(database))).toHaveLength(730);
  });

  test('notifies only the subscribers of the changed table', async () => {
    const database = await openAppDatabase(createSqlConnection);
    const changedTables = [];
    database.subscribe(['documents'], () => changedTables.push('documents'));
    database.subscribe(['met_dates'], () => changedTables.push('met_dates'));

    await writeDocument(database, 'first', 1);

    expect(changedTables).toEqual(['documents']);
  });

  test('does not notify subscribers of a rolled-back change', async () => {
    const database = await openAppDatabase(createSqlConnection);
    const listener = jest.fn();
    database.subscribe(['documents'], listener);

    await Promise.allSettled([runFailingTransaction(database)]);

    expect(listener).not.toHaveBeenCalled();
  });
});
