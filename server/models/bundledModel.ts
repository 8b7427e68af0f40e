import { bulkLoad } from '../database/bulkLoad.ts';
import type { Database } from '../database/connect.ts';
import type { Row, Tables } from '../seeding/tables.ts';

export type RuleFault = { fault: string; value: string };

export function getSeededChecksum(database: Database): string | undefined {
  return database.prepare<[], string>('SELECT checksum FROM seeded_data').pluck().get();
}

export function replaceBundledTables(database: Database, tables: Tables, checksum: string): void {
  bulkLoad(database, () => {
    for (const [table, rows] of Object.entries(tables)) replaceRows(database, table, rows);
    refuseDanglingRows(database);
    replaceRows(database, 'seeded_data', [{ checksum }]);
    database.exec(`
      INSERT INTO rule_edits (table_name) VALUES ('bundled_layers');
      DELETE FROM inherited_faults;
      INSERT INTO inherited_faults (fault, value) SELECT fault, value FROM rule_faults;
    `);
  });
}

/** References that led nowhere after the last seeding, such as an override of a dropped item. */
export function listInheritedFaults(database: Database): RuleFault[] {
  return database.prepare<[], RuleFault>('SELECT fault, value FROM inherited_faults').all();
}

// Table and column names come from seeding/, never from a file or a caller.
function replaceRows(database: Database, table: string, rows: Row[]): void {
  database.exec(`DELETE FROM ${table}`);
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const values = columns.map((column) => `@${column}`);
  const insert = database.prepare(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${values.join()})`,
  );
  for (const row of rows) {
    try {
      insert.run(row);
    } catch (cause) {
      throw new Error(`The data files hold a bad row, ${JSON.stringify(row)}: ${cause}`, { cause });
    }
  }
}

/** The commit would refuse these too, but without saying which row is at fault. */
function refuseDanglingRows(database: Database): void {
  const dangling = database
    .prepare<[], { table: string; rowid: number }>('PRAGMA foreign_key_check')
    .get();
  if (!dangling) return;
  const row = database
    .prepare(`SELECT * FROM ${dangling.table} WHERE rowid = ?`)
    .get(dangling.rowid);
  throw new Error(`The data files name something that does not exist: ${JSON.stringify(row)}`);
}
