import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { BUNDLED_DATA_DIR } from '../paths.ts';

const FOLDER = path.join(BUNDLED_DATA_DIR, 'geography');

export const COUNTRY_SHAPES_FILE = path.join(FOLDER, 'countries.json.gz');
export const REGION_SHAPES_FILE = path.join(FOLDER, 'regions.json.gz');
export const POSTCODES_FILE = path.join(FOLDER, 'postcodes.json.gz');
export const ADDRESSES_FILE = path.join(FOLDER, 'addresses.bin.gz');

/** Reads a file when it is first needed and keeps it, so that a start pays nothing for it. */
export function loadOnce<Content>(file: string, read: (bytes: Buffer) => Content): () => Content {
  let content: Content | undefined;
  return () => (content ??= read(gunzipSync(readFileSync(file))));
}
