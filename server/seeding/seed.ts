import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CATEGORY_IDS, DROPOFF_CATEGORY_IDS } from '@binocle/common';
import type { Database } from '../database/connect.ts';
import { getSeededChecksum, replaceBundledTables } from '../models/bundledModel.ts';
import { readItemFiles } from './itemFiles.ts';
import { SHADES } from './layerFile.ts';
import { readRegionFiles } from './regionFiles.ts';
import { readRuleFiles } from './ruleFiles.ts';
import type { Tables } from './tables.ts';
import { readTextFiles } from './textFiles.ts';

const SEEDED_FOLDERS = ['regions', 'items', 'text', 'rules'];
const SEEDED_CONSTANTS = [CATEGORY_IDS, DROPOFF_CATEGORY_IDS, SHADES];

/** Brings the bundled tables up to date with the data files. The maintainer's overrides stay. */
export function seed(database: Database, bundledDataDir: string): void {
  const checksum = checksumData(bundledDataDir);
  if (checksum === getSeededChecksum(database)) return;
  replaceBundledTables(database, readTables(bundledDataDir), checksum);
}

function readTables(bundledDataDir: string): Tables {
  const { countries, regions } = readRegionFiles(path.join(bundledDataDir, 'regions'));
  return {
    categories: CATEGORY_IDS.map((id) => ({
      id,
      requires_dropoff: Number(DROPOFF_CATEGORY_IDS.includes(id)),
    })),
    countries,
    regions,
    ...readItemFiles(path.join(bundledDataDir, 'items')),
    ...readTextFiles(path.join(bundledDataDir, 'text')),
    ...readRuleFiles(path.join(bundledDataDir, 'rules'), regions),
  };
}

function checksumData(bundledDataDir: string): string {
  const files = readdirSync(bundledDataDir, { recursive: true, encoding: 'utf8' })
    .filter((file) => SEEDED_FOLDERS.some((folder) => file.startsWith(folder + path.sep)))
    .filter((file) => /\.(csv|yaml)$/.test(file));
  const hash = createHash('sha256').update(JSON.stringify(SEEDED_CONSTANTS));
  for (const file of files.sort())
    hash.update(file).update(readFileSync(path.join(bundledDataDir, file)));
  return hash.digest('hex');
}
