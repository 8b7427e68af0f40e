import { NO_ITEM, type Identification, type Language } from '@binocle/common';
import Fuse from 'fuse.js';
import type { Vocabulary } from '../../../server/rules/vocabulary.ts';

export type Baseline = (text: string) => Pick<Identification, 'itemKey' | 'confidence'>;

/** Stock fuse.js over all of our own names and terms in one language. */
export function createFuseBaseline(vocabulary: Vocabulary, language: Language): Baseline {
  const entries = [...vocabulary.names[language]].flatMap(
    ([itemKey, { name, terms, broadTerms }]) =>
      [name, ...terms, ...broadTerms].map((term) => ({ itemKey, term })),
  );
  const fuse = new Fuse(entries, { keys: ['term'], includeScore: true });

  return (text) => {
    const [best] = fuse.search(text, { limit: 1 });
    return { itemKey: best?.item.itemKey ?? NO_ITEM, confidence: 1 - (best?.score ?? 1) };
  };
}
