import type { ItemProbabilities } from '@binocle/common';
import type { PhotoItem } from './phraseBook.ts';
import { dot, type Vector } from './vectors.ts';

/** Turns a difference in cosine into one in log odds. */
const SCALE = 132;
/** How much less likely, in log odds, an item is for each step down in rank. */
const RANK_STEP = 0.7;

/** The chance that the photo shows each item, NO_ITEM included. */
export function scorePhoto(photo: Vector, items: PhotoItem[]): ItemProbabilities {
  const odds = items.map(({ itemKey, rank = 1, vectors }) => {
    const likeness = Math.max(...vectors.map((vector) => dot(photo, vector)));
    return { itemKey, value: Math.exp(SCALE * likeness - RANK_STEP * rank) };
  });
  const total = odds.reduce((sum, { value }) => sum + value, 0);
  return new Map(odds.map(({ itemKey, value }) => [itemKey, value / total]));
}
