import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { BUNDLED_DATA_DIR, MIGRATIONS_DIR } from '../paths.ts';
import { seed } from '../seeding/seed.ts';
import { connect, type Database } from './connect.ts';
import { migrate } from './migrate.ts';

/** Opens the database in `dataDir`, creating, migrating and seeding it as needed. */
export function openDatabase(dataDir: string): Database {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return bringUpToDate(connect(path.join(dataDir, 'binocle.db')));
}

/** A database of the bundled data alone, held in memory. */
export function openBundledDatabase(): Database {
  return bringUpToDate(connect(':memory:'));
}

function bringUpToDate(database: Database): Database {
  migrate(database, MIGRATIONS_DIR);
  seed(database, BUNDLED_DATA_DIR);
  return database;
}
