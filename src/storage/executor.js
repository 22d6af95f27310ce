// Runs statements with bound parameters. Columns are snake_case in SQL and camelCase in rows.

const ROWS_PER_INSERT = 200;
const WRITTEN_TABLE_PATTERN = /^\s*(?:INSERT(?: OR \w+)? INTO|UPDATE|DELETE FROM)\s+(\w+)/;

function toSnakeCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function toCamelCase(name) {
  return name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase());
}

/** Adds the name of every table that a statement changes to the Set `changedTables`. */
export function createExecutor(connection, changedTables) {
  async function selectRows(sql, parameters = []) {
    const rows = await connection.getAllAsync(sql, parameters);
    const columns = Object.keys(rows[0] ?? {}).map((name) => ({ name, key: toCamelCase(name) }));
    return rows.map((row) => {
      const renamedRow = {};
      for (const { name, key } of columns) renamedRow[key] = row[name];
      return renamedRow;
    });
  }

  /** Resolves with the first row, or null. */
  async function selectRow(sql, parameters) {
    const [row] = await selectRows(sql, parameters);
    return row ?? null;
  }

  /** Runs one INSERT, UPDATE or DELETE and resolves with the number of changed rows. */
  async function runStatement(sql, parameters = []) {
    const { changes } = await connection.runAsync(sql, parameters);
    if (changes > 0) changedTables.add(WRITTEN_TABLE_PATTERN.exec(sql)[1]);
    return changes;
  }

  /**
   * Inserts `rows` and resolves with the number of changed rows. `onConflict` is 'ABORT', 'IGNORE'
   * or 'REPLACE'. The keys of the first row become column names, so they must not be user input.
   */
  async function insertRows(tableName, rows, { onConflict = 'ABORT' } = {}) {
    const keys = Object.keys(rows[0] ?? {});
    const rowPlaceholder = `(${keys.map(() => '?').join(', ')})`;
    let changedRowCount = 0;
    for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_INSERT) {
      const batch = rows.slice(startIndex, startIndex + ROWS_PER_INSERT);
      changedRowCount += await runStatement(
        `INSERT OR ${onConflict} INTO ${tableName} (${keys.map(toSnakeCase).join(', ')})
         VALUES ${batch.map(() => rowPlaceholder).join(', ')}`,
        batch.flatMap((row) => keys.map((key) => row[key] ?? null)),
      );
    }
    return changedRowCount;
  }

  return { selectRows, selectRow, runStatement, insertRows };
}
