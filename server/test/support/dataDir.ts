import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openBundledDatabase } from '../../database/open.ts';

let seededBytes;

export function createEmptyDir() {
  return mkdtempSync(path.join(tmpdir(), 'binocle-'));
}

/** A data folder whose database is already seeded. Seeding runs once for each test file. */
export function createSeededDataDir() {
  seededBytes ??= openBundledDatabase().serialize();
  const dataDir = createEmptyDir();
  writeFileSync(path.join(dataDir, 'binocle.db'), seededBytes);
  return dataDir;
}
