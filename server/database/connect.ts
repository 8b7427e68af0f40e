import Sqlite from 'better-sqlite3';

export type Database = Sqlite.Database;

const BUSY_TIMEOUT_MS = 5000;
const SERVING_BUSY_TIMEOUT_MS = 5;

export function connect(file: string): Database {
  const database = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return database;
}

/** Waiting for a lock stops the whole process, so a serving connection gives up almost at once. */
export function shortenLockWait(database: Database): void {
  database.pragma(`busy_timeout = ${SERVING_BUSY_TIMEOUT_MS}`);
}

/** A copy that VACUUM INTO made is not in WAL mode until it is first connected to. */
export function isFreshBackup(file: string): boolean {
  const database = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  const journalMode = database.pragma('journal_mode', { simple: true });
  database.close();
  return journalMode !== 'wal';
}
