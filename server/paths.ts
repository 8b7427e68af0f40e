import path from 'node:path';

export const SERVER_DIR = import.meta.dirname;
export const BUNDLED_DATA_DIR = path.join(SERVER_DIR, 'data');
export const MIGRATIONS_DIR = path.join(SERVER_DIR, 'migrations');
