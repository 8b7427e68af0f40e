import { createStore, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import type { Database, SqlValue } from '../../client/device/types.ts';

const FILE_NAME = 'binocle.db';

/** SQLite compiled to WebAssembly. It works in memory, so each commit is copied to IndexedDB. */
export async function openDatabase(): Promise<Database> {
  const store = createStore('binocle-database', 'files');
  const sqlJs = await initSqlJs({ locateFile: (file) => `/sql.js/${file}` });
  const database = new sqlJs.Database(await get<Uint8Array>(FILE_NAME, store));

  // sql.js has no call for this, but SQLite refuses to begin a transaction inside another.
  function isInTransaction(): boolean {
    try {
      database.exec('BEGIN; COMMIT');
      return false;
    } catch {
      return true;
    }
  }

  // Exporting reopens the database, which would roll an open transaction back.
  async function saveIfCommitted(): Promise<void> {
    if (!isInTransaction()) await set(FILE_NAME, database.export(), store);
  }

  return {
    async execAsync(sql) {
      database.exec(sql);
      await saveIfCommitted();
    },
    async runAsync(sql, values) {
      database.run(sql, values);
      await saveIfCommitted();
    },
    async getAllAsync<Row>(sql: string, values: SqlValue[]) {
      const statement = database.prepare(sql, values);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      // A statement that ends in RETURNING gives rows and also writes.
      if (database.getRowsModified() > 0) await saveIfCommitted();
      return rows;
    },
  };
}
