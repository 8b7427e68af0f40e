import type { Database } from '../database/connect.ts';

export type Source = { id: number; name: string; file: string };

export function listSources(database: Database): Source[] {
  return database
    .prepare<[], Source>('SELECT id, name, file FROM dropoff_sources ORDER BY id')
    .all();
}

/** Adds the source or notes its new import, and gives its id. Call it inside a bulk load. */
export function saveSource(database: Database, { name, file }: Omit<Source, 'id'>): number {
  const save = database.prepare<[string, string], number>(
    `INSERT INTO dropoff_sources (name, file, imported_at) VALUES (?, ?, datetime())
     ON CONFLICT (name) DO UPDATE SET file = excluded.file, imported_at = excluded.imported_at
     RETURNING id`,
  );
  return Number(save.pluck().get(name, file));
}

/** Call it inside a bulk load, once the source has no listings. */
export function deleteSource(database: Database, sourceId: number): void {
  database.prepare('DELETE FROM dropoff_sources WHERE id = ?').run(sourceId);
}
