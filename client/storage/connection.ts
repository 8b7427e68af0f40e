import type { Database, SqlValue } from '../device/types.ts';
import { migrate, MIGRATIONS } from './migrations.ts';
import { inTransaction } from './transaction.ts';

export type Connection = {
  query: <Row>(sql: string, values?: SqlValue[]) => Promise<Row[]>;
  run: (sql: string, values?: SqlValue[]) => Promise<unknown>;
  transaction: <Result>(work: (database: Database) => Promise<Result>) => Promise<Result>;
};

/**
 * Migrates on first use. Calls take turns, because expo-sqlite lets unrelated queries into an open
 * transaction.
 */
export function connect(database: Database): Connection {
  let isPrepared = false;
  let lastTurn: Promise<unknown> = Promise.resolve();

  async function prepare(): Promise<void> {
    if (isPrepared) return;
    // Without this, a deleted scan stays readable in the file.
    await database.execAsync('PRAGMA secure_delete = ON');
    await migrate(database, MIGRATIONS);
    isPrepared = true;
  }

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(prepare).then(work);
    // The caller gets the error, and the next turn goes ahead regardless.
    lastTurn = turn.catch(() => {});
    return turn;
  }

  return {
    query: (sql, values = []) => inTurn(() => database.getAllAsync(sql, values)),
    run: (sql, values = []) => inTurn(() => database.runAsync(sql, values)),
    transaction: (work) => inTurn(() => inTransaction(database, () => work(database))),
  };
}
