import SQLite from 'react-native-sqlite-storage';

// On iOS, the `default` location is excluded from iCloud backups.
const OPEN_OPTIONS = { name: 'lisan.db', location: 'default' };

export function createDatabase() {
  let connection = null;

  /** Opens the database on first use, and again after a failure. */
  function getConnection() {
    connection ??= new Promise((resolve, reject) =>
      SQLite.openDatabase({ ...OPEN_OPTIONS }, resolve, reject),
    ).catch(error => {
      connection = null;
      throw error;
    });
    return connection;
  }

  return {
    /** Resolves to the result's rows, as objects. */
    async execute(sql, parameters = []) {
      const database = await getConnection();
      const result = await new Promise((resolve, reject) =>
        database.executeSql(sql, parameters, resolve, reject),
      );
      return result.rows.raw();
    },

    /** Runs `statements`, a list of `[sql, parameters]`, and rolls all back if one fails. */
    async executeTransaction(statements) {
      const database = await getConnection();
      await new Promise((resolve, reject) =>
        database.sqlBatch(statements, resolve, reject),
      );
    },
  };
}
