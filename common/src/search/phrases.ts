import type { Lexicon } from './lexicon.ts';
import type { Meaning } from './meanings.ts';
import { CERTAINTY } from './weights.ts';
import { describesItem, type Word } from './words.ts';

const isTerm = (words: Word[], lexicon: Lexicon): boolean =>
  lexicon.findTerms(words.map(({ text }) => text)).length > 0;

/** The word for the thing itself, which is in the first phrase that names anything. */
export function findHead(words: Word[], lexicon: Lexicon): Word | undefined {
  for (const clause of splitAt(['link'], words)) {
    const phrases = splitAt(['conjunction'], clause);
    const heads = phrases.map((phrase) => findHeadOfPhrase(phrase, lexicon));
    const first = heads.find((head) => head !== undefined);
    if (!first) continue;

    // In "milk and juice cartons", the milk is a carton too.
    const shared = heads.find(
      (head, at) =>
        head &&
        head !== first &&
        head !== phrases[at]?.find(describesItem) &&
        isTerm([first, head], lexicon),
    );
    return shared ?? first;
  }
  return undefined;
}

/** All 8 languages put the thing last in its name, but other words may follow: "the shoe BOX is wet". */
function findHeadOfPhrase(phrase: Word[], lexicon: Lexicon): Word | undefined {
  const namesThing = (run: Word[]): boolean =>
    run.every(({ certainty }) => certainty >= CERTAINTY.typo) &&
    run.some((word, at) => !word.meaning && isTerm(run.slice(at), lexicon));

  const run = splitAt(['filler'], phrase).find(namesThing) ?? phrase;
  return run.findLast((word) => !word.meaning || (describesItem(word) && isTerm([word], lexicon)));
}

/** The words that describe the head. In "jar with a metal lid", the metal does not. */
export function qualifiersOf(head: Word, words: Word[]): Word[] {
  return splitAt(['link', 'conjunction'], words).flatMap((phrase) => {
    const isAboutHead = phrase.includes(head) || phrase.every(({ meaning }) => meaning);
    return isAboutHead ? phrase : phrase.filter(({ meaning }) => meaning?.role === 'state');
  });
}

function splitAt(roles: Meaning['role'][], words: Word[]): Word[][] {
  const parts: Word[][] = [[]];
  for (const word of words) {
    if (word.meaning && roles.includes(word.meaning.role)) parts.push([]);
    else parts.at(-1)?.push(word);
  }
  return parts;
}
