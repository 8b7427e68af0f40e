import { migrate } from '../../storage/migrations.ts';
import { openTestDatabase } from '../support/database.ts';

const stateOf = ({ sqlite }) => ({
  version: sqlite.pragma('user_version', { simple: true }),
  tables: sqlite.prepare('SELECT name FROM sqlite_schema').pluck().all(),
});

test('an update runs only the migrations that are new', async () => {
  const database = openTestDatabase();
  await migrate(database, ['CREATE TABLE first (id)']);
  await migrate(database, ['CREATE TABLE first (id)', 'CREATE TABLE second (id)']);

  expect(stateOf(database)).toEqual({ version: 2, tables: ['first', 'second'] });
});

test('a failing migration leaves the schema and its version untouched', async () => {
  const database = openTestDatabase();
  const migrations = ['CREATE TABLE first (id)', 'CREATE TABLE second (id); DROP TABLE missing'];

  await expect(migrate(database, migrations)).rejects.toMatchObject({
    message: 'no such table: missing',
  });
  expect(stateOf(database)).toEqual({ version: 1, tables: ['first'] });
});
