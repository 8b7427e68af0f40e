import type { ItemProbabilities } from '../contracts/identification.ts';
import type { Language } from '../contracts/language.ts';
import type { Catalogue } from './catalogue.ts';
import { sum, type Guess } from './guesses.ts';
import { borrowGrammar, type Lexicon } from './lexicon.ts';
import { readDescription, type Reading } from './reading.ts';
import { CERTAINTY, FIT_EXPONENT, LANGUAGE_WEIGHT, LEAST_FIT } from './weights.ts';

/** Among so many terms, a shorter word resembles some foreign one by chance. */
const SHORTEST_SURELY_FOREIGN = 6;

export type TextIndex = {
  catalogue: Catalogue;
  languages: readonly Language[];
  lexiconOf: (language: Language) => Lexicon;
};

export type ReaderLanguages = { language: Language; regionLanguage: Language | null };

type Vote = { guesses: Guess[]; weight: number; certainty: number };

/**
 * Gives the chance of each item. The interface's language and the region's are tried first, and the
 * index's other languages only when neither understands every word.
 */
export function matchText(
  description: string,
  { catalogue, languages, lexiconOf }: TextIndex,
  reader: ReaderLanguages,
): ItemProbabilities {
  const text = description.trim();
  const own = lexiconOf(reader.language);
  const foreign = languages.filter((language) => language !== reader.language);
  const isLocal = (language: Language): boolean => language === reader.regionLanguage;
  const readForeign = (language: Language): Reading =>
    readDescription(text, borrowGrammar(lexiconOf(language), own), catalogue);

  const inOwn = [readDescription(text, own, catalogue)];
  const inLocal = foreign.filter(isLocal).map(readForeign);
  const isUnderstood = [...inOwn, ...inLocal].some(({ fit }) => fit === 1);
  const inOthers = isUnderstood
    ? []
    : foreign.filter((language) => !isLocal(language)).map(readForeign);

  const makesSense = ({ fit }: Reading): boolean => fit >= LEAST_FIT.preferred;
  const isLong = text.length >= SHORTEST_SURELY_FOREIGN;
  return tally([
    ...votesOf(inOwn.filter(makesSense), LANGUAGE_WEIGHT.interface, CERTAINTY.term),
    ...votesOf(inLocal.filter(makesSense), LANGUAGE_WEIGHT.region, CERTAINTY.term),
    ...votesOf(
      inOthers.filter(({ fit, isVerbatim }) => (isLong ? fit >= LEAST_FIT.other : isVerbatim)),
      LANGUAGE_WEIGHT.other,
      isLong ? CERTAINTY.foreign : CERTAINTY.shortForeign,
    ),
  ]);
}

function votesOf(readings: Reading[], languageWeight: number, certainty: number): Vote[] {
  return readings.map(({ guesses, fit }) => ({
    guesses,
    certainty,
    weight: languageWeight * fit ** FIT_EXPONENT,
  }));
}

function tally(votes: Vote[]): ItemProbabilities {
  const totalWeight = sum(votes.map(({ weight }) => weight));
  const probabilities = new Map<string, number>();
  for (const { guesses, weight, certainty } of votes) {
    for (const { item, probability } of guesses) {
      const share = (certainty * probability * weight) / totalWeight;
      probabilities.set(item.itemKey, (probabilities.get(item.itemKey) ?? 0) + share);
    }
  }
  return probabilities;
}
