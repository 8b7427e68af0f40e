import { endsInWord, type Lexicon } from './lexicon.ts';
import type { Meaning } from './meanings.ts';
import { CERTAINTY } from './weights.ts';
import { describesItem, type Word } from './words.ts';

/** The word for the thing itself, which is in the first phrase that names anything. */
export function findHead(words: Word[], lexicon: Lexicon): Word | undefined {
  for (const clause of splitAt(['link'], words)) {
    const phrases = splitAt(['conjunction'], clause);
    const [first] = phrases.flatMap((phrase) => findHeadOfPhrase(phrase, lexicon) ?? []);
    if (first) return findSharedHead(first, phrases, lexicon) ?? first;
  }
  return undefined;
}

/** In "milk and juice cartons", the milk is a carton too. */
function findSharedHead(first: Word, phrases: Word[][], lexicon: Lexicon): Word | undefined {
  const completes = (last: Word): boolean =>
    lexicon.findTerms([first.text, last.text]).some((term) => endsInWord(term, last.text, lexicon));

  return phrases
    .filter((phrase) => !phrase.includes(first))
    .flatMap((phrase) =>
      phrase
        .filter(({ meaning }) => !meaning || meaning.role === first.meaning?.role)
        .slice(1)
        .slice(-1),
    )
    .find(completes);
}

/** All 8 languages put the thing last in its name, but other words may follow: "the shoe BOX is wet". */
function findHeadOfPhrase(phrase: Word[], lexicon: Lexicon): Word | undefined {
  const namesThing = (run: Word[]): boolean =>
    run.every(({ certainty }) => certainty >= CERTAINTY.typo) &&
    run.some((word, at) => !word.meaning && lexicon.isTerm(run.slice(at).map(({ text }) => text)));

  const run = splitAt(['filler'], phrase).find(namesThing) ?? phrase;
  const standsAlone = (word: Word): boolean =>
    run.every((other) => other === word || other.meaning !== word.meaning);
  const nouns = run.filter(
    (word) =>
      !word.meaning || (describesItem(word) && standsAlone(word) && lexicon.isTerm([word.text])),
  );
  return nouns.findLast((word) => !meansLeftovers(word)) ?? nouns.at(-1);
}

/** "Bleach leftovers" are bleach, though leftovers alone are food. */
function meansLeftovers({ meaning }: Word): boolean {
  return meaning?.role === 'state' && meaning.state === 'not_empty';
}

/**
 * The words that describe the head. Those before another noun describe that one, as in "jar with a
 * METAL lid", but a state after it counts, as in "tin with paint RESIDUE".
 */
export function qualifiersOf(head: Word, words: Word[]): Word[] {
  return splitAt(['link', 'conjunction'], words).flatMap((phrase) => {
    const otherNoun = phrase.findLastIndex(({ meaning }) => !meaning);
    if (phrase.includes(head) || otherNoun === -1) {
      return phrase.filter((word) => word.meaning && word !== head);
    }
    return phrase.slice(otherNoun).filter(({ meaning }) => meaning?.role === 'state');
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
