import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Database } from './connect.ts';

/** Runs the numbered SQL files that this database has not had yet, each in its own transaction. */
export function migrate(database: Database, migrationsDir: string): void {
  const files = readdirSync(migrationsDir)
    .filter((file) => file.endsWith('.sql'))
    .sort();
  const applied = Number(database.pragma('user_version', { simple: true }));
  if (applied > files.length) {
    throw new Error('This database was written by a newer release of Binocle. Upgrade the server.');
  }

  for (const file of files.slice(applied)) {
    database.transaction(() => {
      database.exec(readFileSync(path.join(migrationsDir, file), 'utf8'));
      database.pragma(`user_version = ${parseInt(file, 10)}`);
    })();
  }
}
