import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../database/connect.ts';
import { migrate } from '../../database/migrate.ts';
import { MIGRATIONS_DIR } from '../../paths.ts';
import { createEmptyDir } from '../support/dataDir.ts';

function folderWith(files) {
  const folder = createEmptyDir();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  Object.entries(files).forEach(([name, sql]) => writeFileSync(path.join(folder, name), sql));
  return folder;
}

const tablesOf = (database) => database.prepare('SELECT name FROM sqlite_schema').pluck().all();
const FIRST = { '001_a.sql': 'CREATE TABLE a (id)' };

test('only new migrations run', () => {
  const database = connect(':memory:');
  migrate(database, folderWith(FIRST));

  migrate(database, folderWith({ ...FIRST, '002_b.sql': 'CREATE TABLE b (id)' }));

  expect(tablesOf(database)).toEqual(['a', 'b']);
});

test('a failing migration leaves the schema and its version untouched', () => {
  const database = connect(':memory:');
  const folder = folderWith({ ...FIRST, '002_b.sql': 'CREATE TABLE b (id); NOT SQL' });

  expect(() => migrate(database, folder)).toThrow('syntax error');
  expect([tablesOf(database), database.pragma('user_version', { simple: true })]).toEqual([
    ['a'],
    1,
  ]);
});

test("a newer release's database is refused", () => {
  const database = connect(':memory:');
  database.pragma('user_version = 2');
  expect(() => migrate(database, folderWith(FIRST))).toThrow('newer release');
});

test('the migrations are numbered from 1 with no gaps', () => {
  const numbers = readdirSync(MIGRATIONS_DIR).map((file) => parseInt(file, 10));
  expect(numbers).toEqual(numbers.map((_, index) => index + 1));
});

test.each([
  ['journal_mode', 'wal'],
  ['foreign_keys', 1],
  ['synchronous', 2],
  ['busy_timeout', 5000],
])('a connection has %s = %s', (pragma, value) => {
  const database = connect(path.join(folderWith({}), 'binocle.db'));
  onTestFinished(() => database.close());
  expect(database.pragma(pragma, { simple: true })).toBe(value);
});
