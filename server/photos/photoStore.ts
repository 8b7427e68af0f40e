import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PHOTO_RETENTION_HOURS } from '@binocle/common';
import sharp from 'sharp';
import type { Database } from '../database/connect.ts';
import {
  deleteUploadsExpiringBy,
  insertUpload,
  listKeysExpiringAfter,
} from '../models/uploadModel.ts';
import { HOUR_MS, type Clock } from '../utils/clock.ts';
import type { Photo } from './decodePhoto.ts';

export const PURGE_INTERVAL_MS = 10 * 60 * 1000;
// A timer may fire late, so a purge looks past the next one.
const PURGE_AHEAD_MS = 2 * PURGE_INTERVAL_MS;

export type PhotoStore = {
  save: (photo: Photo) => Promise<void>;
  /** Deletes every photo that is about to expire, and every file with no row. */
  purge: () => Promise<void>;
};

export function createPhotoStore(database: Database, folder: string, clock: Clock): PhotoStore {
  mkdirSync(folder, { recursive: true, mode: 0o700 });

  async function save({ pixels, sizePx }: Photo): Promise<void> {
    const jpeg = await sharp(pixels, { raw: { width: sizePx, height: sizePx, channels: 3 } })
      .jpeg()
      .toBuffer();
    const objectKey = `${randomUUID()}.jpg`;
    const createdAt = clock();
    const expiresAt = new Date(createdAt.getTime() + PHOTO_RETENTION_HOURS * HOUR_MS);
    insertUpload(database, { objectKey, createdAt, expiresAt });
    await writeFile(path.join(folder, objectKey), jpeg, { mode: 0o600 });
  }

  // Files go before rows, so that a locked or full database cannot keep a photo alive.
  async function purge(): Promise<void> {
    const horizon = new Date(clock().getTime() + PURGE_AHEAD_MS);
    const files = await readdir(folder);
    const kept = new Set(listKeysExpiringAfter(database, horizon));
    const expired = files.filter((file) => !kept.has(file));
    await Promise.all(
      expired.map((file) => rm(path.join(folder, file), { force: true, recursive: true })),
    );
    deleteUploadsExpiringBy(database, horizon);
  }

  return { save, purge };
}
