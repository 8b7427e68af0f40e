import { openDatabaseSync } from 'expo-sqlite';
import type { SettingsStorage } from '../types.ts';

/**
 * Not expo-sqlite's key-value store, whose file would keep an old device ID readable.
 * This database overwrites what it deletes, and has no write-ahead log to keep a copy.
 */
export function openSettingsStorage(): SettingsStorage {
  const database = openDatabaseSync('settings.db');
  database.execSync('PRAGMA secure_delete = ON');
  database.execSync(
    'CREATE TABLE IF NOT EXISTS settings (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  );

  return {
    getItem(key) {
      const row = database.getFirstSync<{ value: string }>(
        'SELECT value FROM settings WHERE key = ?',
        [key],
      );
      return row?.value ?? null;
    },
    setItem(key, value) {
      database.runSync('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [key, value]);
    },
    removeItem(key) {
      database.runSync('DELETE FROM settings WHERE key = ?', [key]);
    },
  };
}
