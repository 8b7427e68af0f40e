import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3';

// expo-sqlite's synchronous calls on real SQLite files, in a new folder for each test.

let folder;
const connections = [];

export function openDatabaseSync(fileName) {
  const connection = new Sqlite(path.join(folder, fileName));
  connections.push(connection);
  return {
    execSync: (sql) => connection.exec(sql),
    runSync: (sql, values) => connection.prepare(sql).run(values),
    getFirstSync: (sql, values) => connection.prepare(sql).get(values) ?? null,
  };
}

export function readAllFiles() {
  return fs
    .readdirSync(folder)
    .map((name) => fs.readFileSync(path.join(folder, name), 'latin1'))
    .join('');
}

beforeEach(() => {
  folder = fs.mkdtempSync(path.join(tmpdir(), 'binocle-phone-'));
});

afterEach(() => {
  connections.splice(0).forEach((connection) => connection.close());
  fs.rmSync(folder, { recursive: true });
});
