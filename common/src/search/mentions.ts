import { distance } from 'fastest-levenshtein';
import type { KnownWord, Lexicon, Term } from './lexicon.ts';
import { CERTAINTY } from './weights.ts';
import { describesItem, type Word } from './words.ts';

const LONGEST_TERM = 5;
const MOST_WORDS_PAIRED = 6;
const SHORTEST_SHARED_PART = 4;

/** Some of a description's words, and the terms that they match. */
export type Mention = { words: Word[]; terms: Term[]; certainty: number };

/** Every term in the description, but for those that are only part of a longer one. */
export function findMentions(words: Word[], lexicon: Lexicon): Mention[] {
  const mentions = phrasesOf(words).flatMap((phrase) => {
    const terms = findClosestTerms(
      phrase.map(({ text }) => text),
      lexicon,
    );
    const certainty = Math.min(...phrase.map((word) => word.certainty));
    return terms.length > 0 ? [{ words: phrase, terms, certainty }] : [];
  });

  const longestFirst = mentions.sort((a, b) => b.words.length - a.words.length);
  const whole = longestFirst.filter(
    (mention, at) =>
      !longestFirst
        .slice(0, at)
        .some((longer) => mention.words.every((word) => longer.words.includes(word))),
  );
  const unmatched = words.filter(
    (word) => !word.meaning && !whole.some((mention) => mention.words.includes(word)),
  );
  return [...whole, ...unmatched.flatMap((word) => guessByLikeness(word, lexicon) ?? [])];
}

/** Of terms with the same stem, "glasses" means the one that is spelt most like it. */
export function findClosestTerms(words: string[], lexicon: Lexicon): Term[] {
  const spelling = words.join('');
  return keepBest(lexicon.findTerms(words), (term) => -distance(spelling, term.spelling));
}

/** Runs of words, and pairs in any order: "bottle of wine" holds "wine bottle". */
function phrasesOf(words: Word[]): Word[][] {
  const runs = words
    .flatMap((_, start) =>
      words
        .slice(start, start + LONGEST_TERM)
        .map((_, extra) => words.slice(start, start + extra + 1)),
    )
    .filter((run) => run.some(describesItem) && run.every(({ text }) => text));

  const content = words
    .filter((word) => word.text && describesItem(word))
    .slice(0, MOST_WORDS_PAIRED);
  const pairs = content.flatMap((first) =>
    content.filter((second) => second !== first).map((second) => [first, second]),
  );
  return content.length > 2 ? [...runs, ...pairs, content] : [...runs, ...pairs];
}

/** An unknown "Schweißgerät" is probably like the other things that end in "gerät". */
function guessByLikeness(word: Word, lexicon: Lexicon): Mention | undefined {
  const stem = lexicon.grammar.stem(word.text);
  const shortest = lexicon.grammar.joinsNouns ? SHORTEST_SHARED_PART + 1 : stem.length;

  const likeness = (known: KnownWord): number => {
    const ending = sharedLength(stem, known.stem, (text, at) => text.at(-1 - at));
    const start = sharedLength(stem, known.stem, (text, at) => text.at(at));
    if (known.stem === stem || ending >= Math.max(shortest, SHORTEST_SHARED_PART))
      return ending + 1;
    return start > Math.max(SHORTEST_SHARED_PART, stem.length / 2) ? start : 0;
  };

  const alike = [...lexicon.endingLike(stem), ...lexicon.startingLike(stem)].filter(
    (known) => known.endsTerms.length > 0 && likeness(known) > 0,
  );
  const terms = keepBest(alike, likeness).flatMap(({ endsTerms }) => endsTerms);
  return terms.length > 0 ? { words: [word], terms, certainty: CERTAINTY.likeness } : undefined;
}

function sharedLength(
  a: string,
  b: string,
  letterAt: (text: string, at: number) => string | undefined,
): number {
  let length = 0;
  while (length < a.length && letterAt(a, length) === letterAt(b, length)) length += 1;
  return length;
}

function keepBest<Value>(values: Value[], score: (value: Value) => number): Value[] {
  const best = Math.max(...values.map(score));
  return values.filter((value) => score(value) === best);
}
