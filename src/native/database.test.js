import { NativeModules } from 'react-native';
import SQLite from 'react-native-sqlite-storage';

import { createDatabase } from './database';

// The library's own JavaScript runs on top of this replacement for its native module.
const executedStatements = [];
NativeModules.SQLite = {
  open: (_options, onSuccess) => setImmediate(onSuccess),
  delete: (_options, onSuccess) => setImmediate(onSuccess),
  backgroundExecuteSqlBatch({ executes }, onSuccess) {
    executedStatements.push(
      ...executes.map(({ sql, params }) => [sql, params]),
    );
    onSuccess(
      executes.map(({ qid, sql }) =>
        sql === 'INVALID'
          ? { qid, type: 'error', result: { message: 'syntax error' } }
          : { qid, type: 'success', result: { rows: [{ text: 'çay' }] } },
      ),
    );
  },
};
const database = createDatabase();

beforeEach(() => {
  executedStatements.length = 0;
});

it('returns rows as objects', async () => {
  expect(await database.execute('SELECT text FROM notes')).toEqual([
    { text: 'çay' },
  ]);
});

it('binds a boolean as an integer', async () => {
  await database.execute('UPDATE notes SET starred = ?', [true]);

  expect(executedStatements.at(-1)).toEqual([
    'UPDATE notes SET starred = ?',
    [1],
  ]);
});

it('rejects an invalid statement', async () => {
  await expect(database.execute('INVALID')).rejects.toMatchObject({
    message: 'syntax error',
  });
});

it('rolls back a transaction with an invalid statement', async () => {
  await Promise.allSettled([database.executeTransaction([['INVALID', []]])]);

  expect(executedStatements.map(([sql]) => sql)).toEqual([
    'BEGIN',
    'INVALID',
    'ROLLBACK',
  ]);
});

it('opens the database again after a failure to open it', async () => {
  await new Promise(resolve =>
    SQLite.deleteDatabase({ name: 'lisan.db', location: 'default' }, resolve),
  );
  jest
    .spyOn(NativeModules.SQLite, 'open')
    .mockImplementationOnce((_options, _onSuccess, onError) =>
      setImmediate(onError),
    );
  const newDatabase = createDatabase();
  await expect(newDatabase.execute('SELECT 1')).rejects.toThrow(
    'Could not open database',
  );

  expect(await newDatabase.execute('SELECT text FROM notes')).toEqual([
    { text: 'çay' },
  ]);
});
