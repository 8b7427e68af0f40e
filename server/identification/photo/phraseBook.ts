import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { BUNDLED_DATA_DIR } from '../../paths.ts';
import { readCsv } from '../../seeding/dataFiles.ts';
import { readPhrases } from './phrases.ts';
import { decodeVectors, VECTORS_FILE } from './phraseVectors.ts';
import type { Vector } from './vectors.ts';

const ITEMS_FILE = path.join(BUNDLED_DATA_DIR, 'items', 'items.csv');

/** An item that a photo can show, with a vector for each of its phrases. NO_ITEM has no rank. */
export type PhotoItem = { itemKey: string; rank: number | undefined; vectors: Vector[] };

export function readPhraseBook(): PhotoItem[] {
  const items = readCsv(ITEMS_FILE, z.object({ item: z.string(), rank: z.coerce.number() }));
  const ranks = new Map(items.map(({ item, rank }) => [item, rank]));
  const findVector = decodeVectors(readFileSync(VECTORS_FILE));

  function requireVector(phrase: string): Vector {
    const vector = findVector(phrase);
    if (!vector) throw new Error(`"${phrase}" has no vector. Run: npm run build:phrases`);
    return vector;
  }

  return Object.entries(readPhrases())
    .filter(([, phrases]) => phrases.length > 0)
    .map(([itemKey, phrases]) => ({
      itemKey,
      rank: ranks.get(itemKey),
      vectors: phrases.map(requireVector),
    }));
}
