import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { raiseRulesVersion } from '../models/ruleModel.ts';
import { BUNDLED_DATA_DIR, MIGRATIONS_DIR } from '../paths.ts';
import { seed } from '../seeding/seed.ts';
import { connect, isFreshBackup, type Database } from './connect.ts';
import { migrate } from './migrate.ts';

/** Opens the database in `dataDir`, creating, migrating and seeding it as needed. */
export function openDatabase(dataDir: string): Database {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = path.join(dataDir, 'binocle.db');
  const isRestored = existsSync(file) && isFreshBackup(file);
  const database = bringUpToDate(connect(file));
  // Phones may hold rules from after the backup, and take only a higher version.
  if (isRestored) raiseRulesVersion(database);
  return database;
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
