import type { ItemProbabilities } from '@binocle/common';
import type { Phrase } from './phraseBook.ts';
import { dot, type Vector } from './vectors.ts';

/** Turns a difference in cosine into one in log odds. A higher scale gives surer answers. */
const SCALE = 90;
/** How much less likely an item is, in log odds, for each step down in rank. */
const RANK_STEP = 0.35;
/** Only the best matches count, or hundreds of poor ones would add up to outvote a good one. */
const VOTING_PHRASES = 20;

/** The chance that the photo shows each item, NO_ITEM included. */
export function scorePhoto(photo: Vector, phrases: Phrase[]): ItemProbabilities {
  const votes = phrases
    .map(({ itemKey, rank, vector }) => ({
      itemKey,
      odds: Math.exp(SCALE * dot(photo, vector) - RANK_STEP * rank),
    }))
    .sort((a, b) => b.odds - a.odds)
    .slice(0, VOTING_PHRASES);
  const total = votes.reduce((sum, { odds }) => sum + odds, 0);

  const oddsByItem = new Map<string, number>();
  for (const { itemKey, odds } of votes)
    oddsByItem.set(itemKey, odds + (oddsByItem.get(itemKey) ?? 0));
  return new Map([...oddsByItem].map(([itemKey, odds]) => [itemKey, odds / total]));
}
