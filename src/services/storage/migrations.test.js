import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { migrateDatabase } from './migrations';

const FIRST_MIGRATION = [
  'CREATE TABLE notes (text TEXT)',
  "INSERT INTO notes VALUES ('çay')",
];

let database;

beforeEach(async () => {
  ({ database } = (await createTestDevice()).adapters);
  await migrateDatabase(database, [FIRST_MIGRATION]);
});

it('applies only the pending migrations', async () => {
  await migrateDatabase(database, [
    FIRST_MIGRATION,
    ['ALTER TABLE notes ADD starred INTEGER DEFAULT 0'],
  ]);

  expect(await database.execute('SELECT * FROM notes')).toEqual([
    { text: 'çay', starred: 0 },
  ]);
});

it('rolls back a migration that fails', async () => {
  await Promise.allSettled([
    migrateDatabase(database, [
      FIRST_MIGRATION,
      ['DELETE FROM notes', 'INVALID'],
    ]),
  ]);

  expect(await database.execute('SELECT * FROM notes')).toEqual([
    { text: 'çay' },
  ]);
});
