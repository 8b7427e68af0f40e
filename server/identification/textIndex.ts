import { createCatalogue, createLexicon, LANGUAGES, type TextIndex } from '@binocle/common';
import type { Vocabulary } from '../rules/vocabulary.ts';

/** Indexes the terms of all 8 languages for the matcher. */
export function createTextIndex({ items, kinds, names }: Vocabulary): TextIndex {
  return {
    catalogue: createCatalogue(items, kinds),
    lexicons: LANGUAGES.map((language) => {
      const namedItems = items.flatMap(({ itemKey }) => {
        const name = names[language].get(itemKey);
        return name ? [{ itemKey, ...name }] : [];
      });
      return createLexicon(namedItems, language);
    }),
  };
}
