import path from 'node:path';

export const DEV_DIR = path.dirname(import.meta.dirname);
export const ROOT_DIR = path.dirname(DEV_DIR);
export const CLIENT_DIR = path.join(ROOT_DIR, 'client');

/** Ignored by Git, and safe to delete. */
export const CACHE_DIR = path.join(ROOT_DIR, '.cache');
