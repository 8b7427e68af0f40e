import type { Catalogue } from './catalogue.ts';
import { foldWords } from './fold.ts';
import { guessItems, isHarmful, isLastResort, itemsOf, scale, sum, type Guess } from './guesses.ts';
import type { Lexicon } from './lexicon.ts';
import { findClosestTerms, findMentions, type Mention } from './mentions.ts';
import { findHead, qualifiersOf } from './phrases.ts';
import { CERTAINTY, WEIGHT } from './weights.ts';
import { readWords, type Word } from './words.ts';

/** A description as one language understands it. */
export type Reading = {
  guesses: Guess[];
  /** The share of the description that was understood. */
  fit: number;
  /** Whether the description is a term, letter for letter. */
  isVerbatim?: boolean;
};

const NONSENSE: Reading = { guesses: [], fit: 0 };

export function readDescription(text: string, lexicon: Lexicon, catalogue: Catalogue): Reading {
  return readAsOneTerm(text, lexicon, catalogue) ?? readWordByWord(text, lexicon, catalogue);
}

function readAsOneTerm(text: string, lexicon: Lexicon, catalogue: Catalogue): Reading | undefined {
  const closest = findClosestTerms(foldWords(text).split(' '), lexicon);
  if (closest.length === 0) return undefined;

  // Accents can be all that tells two terms apart: a "takki" is a coat and a "täkki" a duvet.
  const typed = text.trim().normalize('NFC').toLowerCase();
  const verbatim = closest.filter((term) => term.text.toLowerCase() === typed);
  const isVerbatim = verbatim.length > 0;
  const mention = { words: [], terms: isVerbatim ? verbatim : closest, certainty: 1 };
  return { guesses: guessItems(mention, catalogue), fit: 1, isVerbatim };
}

function readWordByWord(text: string, lexicon: Lexicon, catalogue: Catalogue): Reading {
  const words = readWords(text, lexicon);
  const head = findHead(words, lexicon);
  if (!head) return NONSENSE;

  const qualifiers = qualifiersOf(head, words);
  const mentions = dropMereQualifiers(findMentions(words, head, lexicon), qualifiers);
  const certaintyOf = (word: Word): number =>
    mentions.find((mention) => mention.words.includes(word))?.certainty ??
    (word.meaning ? word.certainty : 0);
  const unknownWords = words.filter((word) => certaintyOf(word) === 0);
  if (mentions.length === 0 || (unknownWords.length > 0 && mentions.every(isDoubtful)))
    return NONSENSE;

  const details = mentions.filter((mention) => !mention.words.includes(head));
  const surroundings = {
    qualifiers,
    items: details.flatMap((detail) => itemsOf(detail, catalogue)),
  };
  const weighed = mentions.map((mention) => {
    const isDetail = details.includes(mention);
    const guesses = guessItems(mention, catalogue, isDetail ? undefined : surroundings);
    const detailWeight = guesses.some(({ item }) => isHarmful(item))
      ? WEIGHT.harmfulDetail
      : WEIGHT.detail;
    return { guesses, weight: (isDetail ? detailWeight : WEIGHT.head) * mention.certainty ** 2 };
  });
  const totalWeight =
    sum(weighed.map(({ weight }) => weight)) + unknownWords.length * WEIGHT.unknownWord;

  const guesses = weighed.flatMap(({ guesses, weight }) =>
    guesses.map((guess) => scale(guess, weight / totalWeight)),
  );

  return {
    guesses: doubtLastResorts(guesses, words),
    fit:
      sum(words.map((word) => word.text.length * certaintyOf(word))) /
      sum(words.map((word) => word.text.length)),
  };
}

/** "Paper" is paper, but an unknown "thermal paper" is as likely not to be. */
function doubtLastResorts(guesses: Guess[], words: Word[]): Guess[] {
  const saysMore =
    words.filter(({ meaning }) => !meaning || meaning.role === 'substance').length > 1;
  return guesses.map((guess) =>
    saysMore && isLastResort(guess.item) ? scale(guess, CERTAINTY.lastResort) : guess,
  );
}

const isDoubtful = ({ certainty }: Mention): boolean => certainty <= CERTAINTY.doubtfulTypo;

/** In "glass jar" the glass is only a substance. In "glass thingummy" it is all that is known. */
function dropMereQualifiers(mentions: Mention[], qualifiers: Word[]): Mention[] {
  const ofThings = mentions.filter(({ words }) => words.some((word) => !qualifiers.includes(word)));
  return ofThings.every(isDoubtful) ? mentions : ofThings;
}
