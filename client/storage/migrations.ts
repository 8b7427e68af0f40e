import type { Database } from '../device/types.ts';
import { inTransaction } from './transaction.ts';

/** Forward only: add to the end, and never edit one that has shipped. */
export const MIGRATIONS = [
  `CREATE TABLE scans (
    id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL,
    input_type TEXT NOT NULL CHECK (input_type IN ('photo', 'text')),
    query TEXT,
    thumbnail_path TEXT, -- a file name
    disputed INTEGER NOT NULL DEFAULT 0,
    item_key TEXT AS (answer ->> '$.itemKey'),
    item_name TEXT AS (answer ->> '$.itemName') STORED, -- STORED where the list reads it
    category_id TEXT AS (answer ->> '$.categoryId') STORED,
    local_bin_name TEXT AS (answer ->> '$.bin.localName') STORED,
    colour_hex TEXT AS (answer ->> '$.bin.colourHex') STORED,
    confidence REAL AS (answer ->> '$.confidence') STORED,
    has_rule INTEGER AS (answer ->> '$.hasRule') STORED,
    reason TEXT AS (answer ->> '$.reason'),
    tips TEXT AS (answer -> '$.tips'),
    region_id TEXT AS (answer ->> '$.regionId'),
    rules_version INTEGER AS (answer ->> '$.rulesVersion'),
    waiting_report TEXT, -- JSON: a report that the server has not yet taken
    answer TEXT NOT NULL -- JSON
  ) STRICT;

  CREATE TABLE rule_sets (
    id TEXT NOT NULL,
    language TEXT NOT NULL,
    rule_set TEXT NOT NULL, -- JSON
    PRIMARY KEY (id, language)
  ) STRICT;`,
];

/** `user_version` counts the migrations that have run. */
export async function migrate(database: Database, migrations: string[]): Promise<void> {
  const [state] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const done = state?.user_version ?? 0;

  for (const [index, sql] of migrations.slice(done).entries()) {
    await inTransaction(database, async () => {
      await database.execAsync(sql);
      await database.execAsync(`PRAGMA user_version = ${done + index + 1}`);
    });
  }
}
