import type { Language } from '../contracts/language.ts';
import type { ItemRule } from '../contracts/ruleSet.ts';
import { foldWords } from './fold.ts';
import { GRAMMARS } from './grammars/index.ts';
import type { Grammar } from './grammars/types.ts';
import { indexMeanings, type Meanings } from './meanings.ts';

export type NamedItem = Pick<ItemRule, 'itemKey' | 'name' | 'terms' | 'broadTerms'>;

/** `spelling` is `text` folded, with no spaces. */
export type Term = { itemKey: string; text: string; spelling: string; broad: boolean };

export type KnownWord = { text: string; stem: string; endsTerms: Term[] };

/** The terms of one language, indexed for every way in which the matcher looks them up. */
export type Lexicon = {
  grammar: Grammar;
  findMeaning: Meanings['find'];
  /** The terms with these words in any inflection and order, with or without spaces. */
  findTerms: (words: string[]) => Term[];
  isTerm: (words: string[]) => boolean;
  knows: (word: string) => boolean;
  /** Known words with the same first two letters. */
  startingLike: (stem: string) => KnownWord[];
  /** Known words whose stem has the same last two letters. */
  endingLike: (stem: string) => KnownWord[];
};

export function createLexicon(items: NamedItem[], language: Language): Lexicon {
  const grammar = GRAMMARS[language];
  const meanings = indexMeanings(grammar);
  const termsByKey = new Map<string, Term[]>();
  const knownWords = new Map<string, KnownWord>();

  const stemOf = (word: string): string => knownWords.get(word)?.stem ?? grammar.stem(word);

  function learn(text: string): KnownWord {
    const word = knownWords.get(text) ?? { text, stem: grammar.stem(text), endsTerms: [] };
    knownWords.set(text, word);
    return word;
  }

  function keysOf(words: string[]): string[] {
    const joined = stemOf(words.join(''));
    return words.length === 1 ? [joined] : [joined, words.map(stemOf).sort().join(' ')];
  }

  function addTerm(text: string, itemKey: string, broad: boolean): void {
    const words = foldWords(text).split(' ');
    const term = { itemKey, text, spelling: words.join(''), broad };
    words.map(learn).at(-1)?.endsTerms.push(term);
    for (const key of keysOf(words)) append(termsByKey, key, term);
  }

  meanings.words.forEach(learn);
  for (const { itemKey, name, terms, broadTerms = [] } of items) {
    for (const text of [name, ...terms]) addTerm(text, itemKey, false);
    for (const text of broadTerms) addTerm(text, itemKey, true);
  }

  const stems = new Set<string>();
  const byStart = new Map<string, KnownWord[]>();
  const byEnd = new Map<string, KnownWord[]>();
  for (const word of knownWords.values()) {
    stems.add(word.stem);
    append(byStart, word.stem.slice(0, 2), word);
    append(byEnd, word.stem.slice(-2), word);
  }

  return {
    grammar,
    findMeaning: meanings.find,
    findTerms: (words) => keysOf(words).flatMap((key) => termsByKey.get(key) ?? []),
    isTerm: (words) => keysOf(words).some((key) => termsByKey.has(key)),
    knows: (word) => stems.has(stemOf(word)) || termsByKey.has(stemOf(word)),
    startingLike: (stem) => byStart.get(stem.slice(0, 2)) ?? [],
    endingLike: (stem) => byEnd.get(stem.slice(-2)) ?? [],
  };
}

export function endsInWord({ spelling }: Term, word: string, { grammar }: Lexicon): boolean {
  return grammar.stem(spelling).endsWith(grammar.stem(word));
}

/** A newcomer writes "empty Joghurtbecher": the thing in one language and the rest in another. */
export function borrowGrammar(lexicon: Lexicon, lender: Lexicon): Lexicon {
  return {
    ...lexicon,
    knows: (word) => lexicon.knows(word) || lender.findMeaning([word]) !== undefined,
    findMeaning: (phrase) => lexicon.findMeaning(phrase) ?? lender.findMeaning(phrase),
  };
}

function append<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}
