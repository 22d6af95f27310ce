// An in-memory SQLite database (sql.js) with the part of expo-sqlite's interface that the app uses.
import initSqlJs from 'sql.js';

let sqlModulePromise;

export async function createSqlConnection() {
  sqlModulePromise ??= initSqlJs();
  const database = new (await sqlModulePromise).Database();

  const connection = {
    execAsync: async (sql) => database.exec(sql),

    async runAsync(sql, parameters) {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },

    async getAllAsync(sql, parameters) {
      const rows = [];
      database.each(sql, parameters, (row) => rows.push(row));
      return rows;
    },

    // As in expo-sqlite, a failed BEGIN also rolls back, which undoes an overlapping transaction.
    async withTransactionAsync(task) {
      try {
        await connection.execAsync('BEGIN');
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        await connection.execAsync('ROLLBACK');
        throw error;
      }
    },
  };
  return connection;
}
