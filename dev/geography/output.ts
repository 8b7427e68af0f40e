import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import Papa from 'papaparse';
import { BUNDLED_DATA_DIR } from '../../server/paths.ts';

export const REGIONS_DIR = path.join(BUNDLED_DATA_DIR, 'regions');

export function writeCompressed(file: string, content: string | Buffer): void {
  writeFileSync(file, gzipSync(content, { level: 9 }));
}

export function writeRegionCsv(name: string, rows: object[]): void {
  writeFileSync(path.join(REGIONS_DIR, name), `${Papa.unparse(rows, { newline: '\n' })}\n`);
}
