import type { Catalogue, CatalogueItem } from './catalogue.ts';
import { foldWords } from './fold.ts';
import type { Lexicon } from './lexicon.ts';
import { findClosestTerms, findMentions, type Mention } from './mentions.ts';
import { applyStates, applySubstances, isHarmful } from './qualify.ts';
import { MOST_CERTAIN_WHEN_AMBIGUOUS, RANK_FACTOR, WEIGHT } from './weights.ts';
import { describesItem, readWords, type Word } from './words.ts';

export type Guess = { item: CatalogueItem; probability: number };

/** A description as one language understands it. `fit` is the share of it that was understood. */
export type Reading = { guesses: Guess[]; fit: number };

export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export function readDescription(text: string, lexicon: Lexicon, catalogue: Catalogue): Reading {
  const terms = findClosestTerms(foldWords(text).split(' '), lexicon);
  if (terms.length > 0)
    return { guesses: guessItems({ words: [], terms, certainty: 1 }, [], catalogue), fit: 1 };

  const words = readWords(text, lexicon);
  const head = findHead(words, lexicon);
  if (!head) return { guesses: [], fit: 0 };

  // In "glass jar" the glass is only a substance, though it is a term too.
  const mentions = findMentions(words, lexicon).filter((mention) =>
    mention.words.some((word) => word === head || !word.meaning),
  );
  const weighed = mentions.map((mention) => {
    const isHead = mention.words.includes(head);
    const guesses = guessItems(mention, isHead ? qualifiersOf(head, words) : [], catalogue);
    const detailWeight = guesses.some(({ item }) => isHarmful(item))
      ? WEIGHT.harmfulDetail
      : WEIGHT.detail;
    return { guesses, weight: (isHead ? WEIGHT.head : detailWeight) * mention.certainty ** 2 };
  });

  const certaintyOf = (word: Word): number =>
    mentions.find((mention) => mention.words.includes(word))?.certainty ??
    (word.meaning ? word.certainty : 0);
  const unknownWords = words.filter((word) => certaintyOf(word) === 0);
  const totalWeight =
    sum(weighed.map(({ weight }) => weight)) + unknownWords.length * WEIGHT.unknownWord;

  return {
    guesses: weighed.flatMap(({ guesses, weight }) =>
      guesses.map(({ item, probability }) => ({
        item,
        probability: (probability * weight) / totalWeight,
      })),
    ),
    fit:
      sum(words.map((word) => word.text.length * certaintyOf(word))) /
      sum(words.map((word) => word.text.length)),
  };
}

/** All 8 languages put the thing itself last, before any link: "big shoe BOX with a lid". */
function findHead(words: Word[], lexicon: Lexicon): Word | undefined {
  const canBeHead = (word: Word): boolean =>
    !word.meaning || (describesItem(word) && lexicon.findTerms([word.text]).length > 0);
  const [phrase = []] = splitAtLinks(words).filter((each) => each.some(canBeHead));
  return phrase.findLast(canBeHead);
}

/** The head's own phrase, and those with no noun of their own: in "jar with a metal lid", not the metal. */
function qualifiersOf(head: Word, words: Word[]): Word[] {
  return splitAtLinks(words).flatMap((phrase) => {
    const isAboutHead = phrase.includes(head) || phrase.every(({ meaning }) => meaning);
    return isAboutHead ? phrase : phrase.filter(({ meaning }) => meaning?.role === 'state');
  });
}

function splitAtLinks(words: Word[]): Word[][] {
  const phrases: Word[][] = [[]];
  for (const word of words) {
    if (word.meaning?.role === 'link') phrases.push([]);
    else phrases.at(-1)?.push(word);
  }
  return phrases;
}

function guessItems(mention: Mention, qualifiers: Word[], catalogue: Catalogue): Guess[] {
  const meanings = qualifiers
    .filter((word) => !mention.words.includes(word))
    .map(({ meaning }) => meaning);
  const substances = meanings.flatMap((meaning) =>
    meaning?.role === 'substance' ? meaning.substance : [],
  );
  const states = meanings.flatMap((meaning) => (meaning?.role === 'state' ? meaning.state : []));

  const named = mention.terms.flatMap(({ itemKey }) => catalogue.get(itemKey) ?? []);
  const items = [
    ...new Set(
      applySubstances(named, substances, catalogue).map((item) =>
        applyStates(item, states, catalogue),
      ),
    ),
  ];

  const isAmbiguous =
    substances.length === 0 && mention.terms.some(({ broad }) => broad) && items.length > 1;
  const certainty = Math.min(mention.certainty, isAmbiguous ? MOST_CERTAIN_WHEN_AMBIGUOUS : 1);
  const totalPrior = sum(items.map(({ rank }) => RANK_FACTOR ** rank));
  return items.map((item) => ({
    item,
    probability: (certainty * RANK_FACTOR ** item.rank) / totalPrior,
  }));
}
