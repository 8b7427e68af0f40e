import type { Database } from './connect.ts';

/** Runs `load` in one transaction in which bundled and imported tables may be written. */
export function bulkLoad<Result>(database: Database, load: () => Result): Result {
  return database
    .transaction(() => {
      database.exec('INSERT INTO bulk_load (active) VALUES (1)');
      const result = load();
      database.exec('DELETE FROM bulk_load');
      return result;
    })
    .immediate();
}
