import SQLite from 'react-native-sqlite-storage';

// On iOS, the `default` location is excluded from iCloud backups.
const OPEN_OPTIONS = { name: 'lisan.db', location: 'default' };

export function createDatabase() {
  const connection = new Promise((resolve, reject) =>
    SQLite.openDatabase({ ...OPEN_OPTIONS }, resolve, reject),
  );
  return {
    /** Resolves to the result's rows, as objects. */
    async execute(sql, parameters = []) {
      const database = await connection;
      const result = await new Promise((resolve, reject) =>
        database.executeSql(sql, parameters, resolve, reject),
      );
      return result.rows.raw();
    },

    /** Runs `statements`, a list of `[sql, parameters]`, and rolls all back if one fails. */
    async executeTransaction(statements) {
      const database = await connection;
      await new Promise((resolve, reject) =>
        database.sqlBatch(statements, resolve, reject),
      );
    },
  };
}
