// The app's single SQLite connection: migrated, serialized, and observable per table.
import pLimit from 'p-limit';
import { createExecutor } from './executor';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';

/**
 * Opens and migrates the database. The result has the methods of an executor (executor.js), plus:
 * - runTransaction(task): calls `task(transaction)` atomically. `task` must use `transaction`; a
 *   call on the database itself would wait for the transaction forever.
 * - subscribe(tableNames, listener): calls `listener` after a commit that changed one of the tables.
 */
export async function openAppDatabase(openDatabase) {
  const connection = await openDatabase();
  await migrateDatabase(connection, MIGRATIONS);

  // Overlapping withTransactionAsync calls roll each other back, so all access is queued.
  const enqueue = pLimit(1);
  const subscriptions = new Set();

  async function runQueued(task) {
    const changedTables = new Set();
    const result = await enqueue(() => task(createExecutor(connection, changedTables)));
    for (const { tableNames, listener } of [...subscriptions]) {
      if (tableNames.some((tableName) => changedTables.has(tableName))) listener();
    }
    return result;
  }

  return {
    selectRows: (...args) => runQueued((executor) => executor.selectRows(...args)),
    selectRow: (...args) => runQueued((executor) => executor.selectRow(...args)),
    runStatement: (...args) => runQueued((executor) => executor.runStatement(...args)),
    insertRows: (...args) => runQueued((executor) => executor.insertRows(...args)),

    runTransaction: (task) =>
      runQueued(async (executor) => {
        let result;
        await connection.withTransactionAsync(async () => {
          result = await task(executor);
        });
        return result;
      }),

    subscribe(tableNames, listener) {
      const subscription = { tableNames, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  };
}
