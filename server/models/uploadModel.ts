import type { Database } from '../database/connect.ts';

export type Upload = { objectKey: string; createdAt: Date; expiresAt: Date };

export function insertUpload(database: Database, upload: Upload): void {
  database
    .prepare('INSERT INTO uploads (object_key, created_at, expires_at) VALUES (?, ?, ?)')
    .run(upload.objectKey, upload.createdAt.toISOString(), upload.expiresAt.toISOString());
}

export function listKeysExpiringAfter(database: Database, time: Date): string[] {
  return database
    .prepare<[string], string>('SELECT object_key FROM uploads WHERE expires_at > ?')
    .pluck()
    .all(time.toISOString());
}

export function deleteUploadsExpiringBy(database: Database, time: Date): void {
  database.prepare('DELETE FROM uploads WHERE expires_at <= ?').run(time.toISOString());
}
