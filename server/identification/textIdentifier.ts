import type { ItemProbabilities, Language } from '@binocle/common';
import type { Vocabulary } from '../rules/vocabulary.ts';

/** `preferredLanguages` are the interface's and the region's. */
export function identifyText(
  text: string,
  vocabulary: Vocabulary,
  preferredLanguages: Language[],
): ItemProbabilities {
  const match = preferredLanguages
    .flatMap((language) => [...vocabulary.names[language]])
    .find(([, { name, terms }]) =>
      [name, ...terms].some((term) => term.toLowerCase() === text.toLowerCase()),
    );
  return new Map(match ? [[match[0], 0.95]] : []);
}
