import Sqlite from 'better-sqlite3';

/** Real SQL behind the calls of expo-sqlite. */
export function openTestDatabase(file = ':memory:') {
  const sqlite = new Sqlite(file);
  sqlite.pragma('synchronous = OFF');
  return {
    sqlite,
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, values) => sqlite.prepare(sql).run(...values),
    getAllAsync: async (sql, values) => sqlite.prepare(sql).all(...values),
  };
}
