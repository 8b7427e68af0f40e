import { setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { ApiError } from '../utils/ApiError.ts';

const ATTEMPTS = 25;
const PAUSE_MS = 200;
const RETRY_AFTER_SECONDS = 30;

const isLocked = (error: unknown): boolean =>
  error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');

/** Waits for a console's or an import's write lock without holding up other requests. */
export async function whenUnlocked(write: () => void): Promise<void> {
  for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
    try {
      return write();
    } catch (error) {
      if (!isLocked(error)) throw error;
      await setTimeout(PAUSE_MS);
    }
  }
  throw new ApiError('busy', 'The database is busy. Nothing was stored.', RETRY_AFTER_SECONDS);
}
