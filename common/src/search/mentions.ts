import { distance } from 'fastest-levenshtein';
import { endsInWord, type KnownWord, type Lexicon, type Term } from './lexicon.ts';
import { CERTAINTY } from './weights.ts';
import { describesItem, type Word } from './words.ts';

const LONGEST_TERM = 5;
const SHORTEST_SHARED_PART = 4;

/** Some of a description's words, and the terms that they match. */
export type Mention = { words: Word[]; terms: Term[]; certainty: number };

/** Every term in the description, but for those that are only part of a longer one. */
export function findMentions(words: Word[], head: Word, lexicon: Lexicon): Mention[] {
  const inOrder = keepLongest(runsOf(words).map((run) => toMention(run, lexicon)));

  // "Jar with a lid" is no "jar lid": a term made of scattered words must end in the head.
  const scattered = scatteredPhrasesOf(words, head)
    .map((phrase) => toMention(phrase, lexicon))
    .filter(({ terms }) => terms.some((term) => endsInWord(term, head.text, lexicon)));

  // In "bottle of bleach" the bleach still counts, though "bleach bottle" is a term.
  const afterHead = inOrder.filter((mention) =>
    mention.words.every((word) => words.indexOf(word) > words.indexOf(head)),
  );
  const mentions = [...new Set([...keepLongest([...inOrder, ...scattered]), ...afterHead])];

  const unmatched = words.filter(
    (word) => !word.meaning && !mentions.some((mention) => mention.words.includes(word)),
  );
  return [...mentions, ...unmatched.flatMap((word) => guessByLikeness(word, lexicon) ?? [])];
}

function toMention(words: Word[], lexicon: Lexicon): Mention {
  const texts = words.map(({ text }) => text);
  const certainty = Math.min(...words.map((word) => word.certainty));
  return { words, terms: findClosestTerms(texts, lexicon), certainty };
}

function keepLongest(mentions: Mention[]): Mention[] {
  const isWithin = (part: Mention, whole: Mention): boolean =>
    part.words.every((word) => whole.words.includes(word));
  return mentions
    .filter(({ terms }) => terms.length > 0)
    .sort((a, b) => b.words.length - a.words.length)
    .filter(
      (mention, at, sorted) => !sorted.slice(0, at).some((longer) => isWithin(mention, longer)),
    );
}

/** Of terms with the same stem, "glasses" means the one that is spelt most like it. */
export function findClosestTerms(words: string[], lexicon: Lexicon): Term[] {
  const spelling = words.join('');
  return keepBest(lexicon.findTerms(words), (term) => -distance(spelling, term.spelling));
}

function runsOf(words: Word[]): Word[][] {
  return words
    .flatMap((_, start) =>
      words
        .slice(start, start + LONGEST_TERM)
        .map((_, extra) => words.slice(start, start + extra + 1)),
    )
    .filter((run) => run.some(describesItem) && run.every(({ text }) => text));
}

/** The head after each other word, and after them all: "bottle of wine" holds "wine bottle". */
function scatteredPhrasesOf(words: Word[], head: Word): Word[][] {
  const others = words.filter((word) => word !== head && word.text && describesItem(word));
  return [...others.map((word) => [word, head]), [...others, head]];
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
