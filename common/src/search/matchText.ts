import type { ItemProbabilities } from '../contracts/identification.ts';
import type { Language } from '../contracts/language.ts';
import type { Catalogue } from './catalogue.ts';
import { sum } from './guesses.ts';
import type { Lexicon } from './lexicon.ts';
import { readDescription, type Reading } from './reading.ts';
import { FIT_EXPONENT, LANGUAGE_WEIGHT, LEAST_FIT, MOST_CERTAIN } from './weights.ts';

const SHORTEST_INEXACT_FOREIGN_TEXT = 7;

export type TextIndex = { catalogue: Catalogue; lexicons: Lexicon[] };

export type ReaderLanguages = { language: Language; regionLanguage: Language | null };

/** Reads a description in every language of the index, and gives the chance of each item. */
export function matchText(
  text: string,
  index: TextIndex,
  reader: ReaderLanguages,
): ItemProbabilities {
  const readings = index.lexicons.flatMap((lexicon) => {
    const reading = readDescription(text, lexicon, index.catalogue);
    const standing = standingOf(lexicon.language, reader);
    const counts =
      standing === 'other' ? isClearlyForeign(text, reading) : reading.fit >= LEAST_FIT.preferred;
    if (!counts || reading.guesses.length === 0) return [];
    return [
      { guesses: reading.guesses, weight: LANGUAGE_WEIGHT[standing] * reading.fit ** FIT_EXPONENT },
    ];
  });

  const totalWeight = sum(readings.map(({ weight }) => weight));
  const probabilities = new Map<string, number>();
  for (const { guesses, weight } of readings) {
    for (const { item, probability } of guesses) {
      const share = (MOST_CERTAIN * probability * weight) / totalWeight;
      probabilities.set(item.itemKey, (probabilities.get(item.itemKey) ?? 0) + share);
    }
  }
  return probabilities;
}

/** Among so many terms, a short word resembles some foreign one by chance. */
function isClearlyForeign(text: string, { isVerbatim, fit }: Reading): boolean {
  return isVerbatim || (fit >= LEAST_FIT.other && text.length >= SHORTEST_INEXACT_FOREIGN_TEXT);
}

function standingOf(language: Language, reader: ReaderLanguages): keyof typeof LANGUAGE_WEIGHT {
  if (language === reader.language) return 'interface';
  return language === reader.regionLanguage ? 'region' : 'other';
}
