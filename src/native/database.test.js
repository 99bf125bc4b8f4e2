import { NativeModules } from 'react-native';

import { createDatabase } from './database';

// The library's own JavaScript runs on top of this replacement for its native module.
const executedStatements = [];
NativeModules.SQLite = {
  open: (_options, onSuccess) => setImmediate(onSuccess),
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
