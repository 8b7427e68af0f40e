import { createHash } from 'node:crypto';
import path from 'node:path';
import { BUNDLED_DATA_DIR } from '../../paths.ts';
import { WIDTH } from './network/layers.ts';
import { captionOf } from './phrases.ts';
import { normalise, type Vector } from './vectors.ts';

// The file has a record for each phrase: a hash of its caption, then its vector in signed bytes.
// So a phrase that was edited has no vector, rather than a stale one.
export const VECTORS_FILE = path.join(BUNDLED_DATA_DIR, 'photo', 'vectors.bin');
const HASH_BYTES = 8;
const RECORD_BYTES = HASH_BYTES + WIDTH;
const MAX_BYTE = 127;

function hashOf(phrase: string): Buffer {
  return createHash('sha256').update(captionOf(phrase)).digest().subarray(0, HASH_BYTES);
}

export function encodeVectors(vectors: Map<string, Vector>): Buffer {
  const records = [...vectors].flatMap(([phrase, vector]) => {
    const peak = Math.max(...vector.map(Math.abs));
    const bytes = Int8Array.from(vector, (value) => Math.round((MAX_BYTE * value) / peak));
    return [hashOf(phrase), Buffer.from(bytes.buffer)];
  });
  return Buffer.concat(records);
}

/** Gives the function that looks up a phrase's vector. */
export function decodeVectors(file: Buffer): (phrase: string) => Vector | undefined {
  const byHash = new Map<string, Vector>();
  for (let start = 0; start + RECORD_BYTES <= file.length; start += RECORD_BYTES) {
    const bytes = new Int8Array(file.subarray(start + HASH_BYTES, start + RECORD_BYTES));
    byHash.set(file.toString('hex', start, start + HASH_BYTES), normalise(new Float32Array(bytes)));
  }
  return (phrase) => byHash.get(hashOf(phrase).toString('hex'));
}
