import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { BUNDLED_DATA_DIR } from '../../paths.ts';
import { readCsv } from '../../seeding/dataFiles.ts';
import { readPhrases } from './phrases.ts';
import { decodeVectors, VECTORS_FILE } from './phraseVectors.ts';
import type { Vector } from './vectors.ts';

const ITEMS_FILE = path.join(BUNDLED_DATA_DIR, 'items', 'items.csv');

/** NO_ITEM has no rank of its own, and counts as common. */
const NO_ITEM_RANK = 1;

/** One way that an item may look. Rank 1 is the commonest. */
export type Phrase = { itemKey: string; rank: number; vector: Vector };

export function readPhraseBook(): Phrase[] {
  const items = readCsv(ITEMS_FILE, z.object({ item: z.string(), rank: z.coerce.number() }));
  const ranks = new Map(items.map(({ item, rank }) => [item, rank]));
  const findVector = decodeVectors(readFileSync(VECTORS_FILE));

  function requireVector(phrase: string): Vector {
    const vector = findVector(phrase);
    if (!vector) throw new Error(`"${phrase}" has no vector. Run: npm run build:phrases`);
    return vector;
  }

  return Object.entries(readPhrases()).flatMap(([itemKey, phrases]) => {
    const rank = ranks.get(itemKey) ?? NO_ITEM_RANK;
    return phrases.map((phrase) => ({ itemKey, rank, vector: requireVector(phrase) }));
  });
}
