/** Real SQLite, through sql.js. `onWrite` receives a function that exports the database's bytes. */
export function createFakeDatabase({ sqlJs, controls, bytes, onWrite }) {
  const database = new sqlJs.Database(bytes);

  function selectRows(sql, parameters) {
    const [{ columns, values } = { values: [] }] = database.exec(
      sql,
      parameters,
    );
    return values.map(row =>
      Object.fromEntries(columns.map((column, index) => [column, row[index]])),
    );
  }

  async function executeTransaction(statements) {
    if (controls.getState().isStorageFull) {
      throw new Error('database or disk is full');
    }
    database.run('BEGIN');
    try {
      statements.forEach(([sql, parameters]) => database.run(sql, parameters));
    } catch (error) {
      database.run('ROLLBACK');
      throw error;
    }
    database.run('COMMIT');
    await onWrite?.(() => database.export());
  }

  async function execute(sql, parameters = []) {
    if (/^\s*(SELECT|PRAGMA|EXPLAIN)/.test(sql)) {
      return selectRows(sql, parameters);
    }
    await executeTransaction([[sql, parameters]]);
    return [];
  }

  return { execute, executeTransaction };
}
