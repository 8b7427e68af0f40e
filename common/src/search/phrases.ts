import type { Lexicon } from './lexicon.ts';
import type { Meaning } from './meanings.ts';
import { CERTAINTY } from './weights.ts';
import { describesItem, type Word } from './words.ts';

/** All 8 languages put the thing itself last in its phrase: "big shoe BOX that has a lid". */
export function findHead(words: Word[], lexicon: Lexicon): Word | undefined {
  const isTerm = (word: Word): boolean => lexicon.findTerms([word.text]).length > 0;
  const canBeHead = (word: Word): boolean => !word.meaning || (describesItem(word) && isTerm(word));
  const endsInTerm = (run: Word[]): boolean =>
    run.some(
      (word, at) =>
        !word.meaning && lexicon.findTerms(run.slice(at).map(({ text }) => text)).length > 0,
    );

  const phrase = splitAt('link', words).find((each) => each.some(canBeHead)) ?? [];
  const isAsTyped = (run: Word[]): boolean =>
    run.every(({ certainty }) => certainty >= CERTAINTY.typo);
  const run =
    splitAt('filler', phrase).find((each) => isAsTyped(each) && endsInTerm(each)) ?? phrase;
  return run.findLast(canBeHead);
}

/** The words that describe the head. In "jar with a metal lid", the metal does not. */
export function qualifiersOf(head: Word, words: Word[]): Word[] {
  return splitAt('link', words).flatMap((phrase) => {
    const isAboutHead = phrase.includes(head) || phrase.every(({ meaning }) => meaning);
    return isAboutHead ? phrase : phrase.filter(({ meaning }) => meaning?.role === 'state');
  });
}

function splitAt(role: Meaning['role'], words: Word[]): Word[][] {
  const parts: Word[][] = [[]];
  for (const word of words) {
    if (word.meaning?.role === role) parts.push([]);
    else parts.at(-1)?.push(word);
  }
  return parts;
}
