import type { State } from '../contracts/ruleSet.ts';
import { foldWords } from './fold.ts';
import type { Lexicon } from './lexicon.ts';
import type { Meaning } from './meanings.ts';
import { recognise, type Piece } from './spelling.ts';

const LONGEST_GRAMMAR_PHRASE = 3;
const PUNCTUATION = /[,;:()/&+?!]|\s[-–]\s/;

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

/** Reads a description into words with their meanings. Punctuation becomes a link with no text. */
export function readWords(text: string, lexicon: Lexicon): Word[] {
  const clauses = text.split(PUNCTUATION).map(foldWords).filter(Boolean);
  const words = clauses.flatMap((clause): Word[] => {
    const pieces = clause.split(' ').flatMap((word) => recognise(word, lexicon));
    return [
      ...applyNegations(addMeanings(pieces, lexicon)),
      { text: '', certainty: 1, meaning: { role: 'link' } },
    ];
  });

  const firstNoun = words.findIndex(describesItem);
  const destination = words.findIndex(
    (word, at) => at > firstNoun && word.meaning?.role === 'destination',
  );
  return destination === -1 ? words : words.slice(0, destination);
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
