import type { State } from '../contracts/ruleSet.ts';
import { foldWords } from './fold.ts';
import type { Lexicon } from './lexicon.ts';
import type { Meaning } from './meanings.ts';
import { recognise, type Piece } from './spelling.ts';

const LONGEST_GRAMMAR_PHRASE = 3;
const PUNCTUATION = /[;:()?!]|\s[-–]\s/;
const HALF_WORD_AND_WHAT_FOLLOWS = /\p{L}+-(?: ?[,/&]| (\p{L}+))/gu;
const CONJUNCTION_SIGNS = /[,/&+]/;

const OPPOSITES: Partial<Record<State, State>> = {
  empty: 'not_empty',
  clean: 'dirty',
  dirty: 'clean',
  powered: 'unpowered',
};

/** A word with no meaning in the grammar is taken for a noun. */
export type Word = Piece & { meaning?: Meaning };

/** Whether a word can name or describe the item. */
export function describesItem({ meaning }: Word): boolean {
  return !meaning || meaning.role === 'substance' || meaning.role === 'state';
}

/** Reads a description into words with their meanings. Punctuation becomes a word with no text. */
export function readWords(text: string, lexicon: Lexicon): Word[] {
  const mark = (role: 'link' | 'conjunction'): Word => ({
    text: '',
    certainty: 1,
    meaning: { role },
  });

  function readPart(part: string): Word[] {
    const pieces = foldWords(part)
      .split(' ')
      .filter(Boolean)
      .flatMap((word) => recognise(word, lexicon));
    return applyNegations(addMeanings(pieces, lexicon));
  }

  const words = dropShortenedCompounds(text, lexicon)
    .split(PUNCTUATION)
    .flatMap((clause) => {
      const [first = [], ...rest] = clause.split(CONJUNCTION_SIGNS).map(readPart);
      return [...first, ...rest.flatMap((part) => [mark('conjunction'), ...part]), mark('link')];
    });
  return dropDestination(words, lexicon);
}

/** "Milch- und Saftkartons" are cartons, so the half word must not be read as milk. */
function dropShortenedCompounds(text: string, lexicon: Lexicon): string {
  return text.replace(HALF_WORD_AND_WHAT_FOLLOWS, (both, next?: string) =>
    !next || lexicon.findMeaning([foldWords(next)])?.role === 'conjunction' ? '' : both,
  );
}

/** Cuts "foil GO IN the paper bin" short. With no item before it, "general waste" is the item. */
function dropDestination(words: Word[], lexicon: Lexicon): Word[] {
  const start = words.findIndex(({ meaning }) => meaning?.role === 'destination');
  if (start === -1) return words;

  const before = words.slice(0, start);
  const end = words.findIndex(({ meaning }, at) => at > start && meaning?.role !== 'destination');
  const phrase = words.slice(start, end);
  const isTerm = lexicon.isTerm(phrase.map(({ text }) => text));
  const namesItem = (word: Word): boolean =>
    isTerm ? !word.meaning && lexicon.knows(word.text) : describesItem(word);
  if (before.some(namesItem)) return before;

  const reread = phrase.map((word): Word => ({
    ...word,
    meaning: isTerm ? undefined : { role: 'filler' },
  }));
  return dropDestination([...before, ...reread, ...words.slice(end)], lexicon);
}

/** The longest phrase wins: "half empty" before "empty". */
function addMeanings(pieces: Piece[], lexicon: Lexicon): Word[] {
  const [first, ...rest] = pieces;
  if (!first) return [];

  for (let length = Math.min(LONGEST_GRAMMAR_PHRASE, pieces.length); length > 0; length -= 1) {
    const phrase = pieces.slice(0, length);
    const meaning = lexicon.findMeaning(phrase.map(({ text }) => text));
    if (meaning)
      return [
        ...phrase.map((piece) => ({ ...piece, meaning })),
        ...addMeanings(pieces.slice(length), lexicon),
      ];
  }
  const isMeasure = /^(\d|[cm]?[lm]$|k?g$)/.test(first.text);
  return [
    isMeasure ? { ...first, meaning: { role: 'filler' } } : first,
    ...addMeanings(rest, lexicon),
  ];
}

/** A negated state becomes its opposite, and any other negated word is set aside. */
function applyNegations(words: Word[]): Word[] {
  return words.map((word, at) => {
    const before = words
      .slice(0, at)
      .findLast(
        ({ meaning }) => meaning?.role !== 'filler' && (!meaning || meaning !== word.meaning),
      );
    if (before?.meaning?.role !== 'negation' || !describesItem(word)) return word;
    const state = word.meaning?.role === 'state' ? OPPOSITES[word.meaning.state] : undefined;
    return { ...word, text: '', meaning: state ? { role: 'state', state } : { role: 'filler' } };
  });
}
