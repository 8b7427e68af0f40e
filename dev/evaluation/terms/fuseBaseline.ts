import { NO_ITEM, type Identification, type RuleSet } from '@binocle/common';
import Fuse from 'fuse.js';

export type Baseline = (text: string) => Pick<Identification, 'itemKey' | 'confidence'>;

/** Stock fuse.js over a rule set's own names and terms. */
export function createFuseBaseline({ itemRules }: RuleSet): Baseline {
  const entries = itemRules.flatMap(({ itemKey, name, terms, broadTerms = [] }) =>
    [name, ...terms, ...broadTerms].map((term) => ({ itemKey, term })),
  );
  const fuse = new Fuse(entries, { keys: ['term'], includeScore: true });

  return (text) => {
    const [best] = fuse.search(text, { limit: 1 });
    return { itemKey: best?.item.itemKey ?? NO_ITEM, confidence: 1 - (best?.score ?? 1) };
  };
}
