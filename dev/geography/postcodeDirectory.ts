import { readdirSync, readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { parsePostcode } from '@binocle/common';
import { decode } from '@msgpack/msgpack';
import { sourcePath } from './sources.ts';

export type ListedPostcode = {
  outcode: string;
  incode: string;
  regionId: string;
  /** Metres on the British National Grid, or NaN where the directory has no position. */
  easting: number;
  northing: number;
};

type Columns = { pcd: string[]; laua: unknown[]; oseast1m: unknown[]; osnrth1m: unknown[] };

// England, Scotland and Wales. Northern Ireland's rows are not free for commercial use.
const BRITISH_COUNCIL = /^[ESW]\d{8}$/;

/** Great Britain's rows of the ONS Postcode Directory. */
export function readPostcodeDirectory(): ListedPostcode[] {
  return readdirSync(sourcePath('postcodes'))
    .filter((file) => file.endsWith('.msgpack.br'))
    .sort()
    .flatMap((file) => readFile(sourcePath('postcodes', file)));
}

function readFile(file: string): ListedPostcode[] {
  const { data } = decode(brotliDecompressSync(readFileSync(file))) as { data: Columns };
  return data.pcd.flatMap((text, row) => {
    const postcode = parsePostcode(text);
    const council = String(data.laua[row]);
    if (!postcode?.incode || !BRITISH_COUNCIL.test(council)) return [];
    return {
      outcode: postcode.outcode,
      incode: postcode.incode,
      regionId: `GB-${council}`,
      easting: Number(data.oseast1m[row] ?? NaN),
      northing: Number(data.osnrth1m[row] ?? NaN),
    };
  });
}
