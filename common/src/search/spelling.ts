import { distance } from 'fastest-levenshtein';
import type { Lexicon } from './lexicon.ts';
import { CERTAINTY } from './weights.ts';

const SHORTEST_WITH_ONE_TYPO = 5;
const SHORTEST_WITH_TWO_TYPOS = 10;
const SHORTEST_SAFE_CORRECTION = 6;
const SHORTEST_PART = 3;
const SHORTEST_LONE_PART = 4;

/** A word, or a part of a compound, and how sure it is that the writer meant it. */
export type Piece = { text: string; certainty: number };

/** Turns a word that the lexicon lacks into known ones, by splitting it or correcting a typo. */
export function recognise(text: string, lexicon: Lexicon): Piece[] {
  if (lexicon.knows(text)) return [{ text, certainty: 1 }];
  const splits = splitsOf(text);
  const compound = splitIntoKnownParts(splits, lexicon);
  const corrected = correctTypo(text, lexicon);
  const [likelier] = [compound, corrected]
    .filter((pieces) => pieces !== undefined)
    .sort((a, b) => b[0].certainty - a[0].certainty);
  return likelier ?? splitOffKnownPart(splits, lexicon) ?? [{ text, certainty: 1 }];
}

type Split = [start: string, end: string];

/** Longest ending first. */
function splitsOf(text: string): Split[] {
  return Array.from(text, (_, at): Split => [text.slice(0, at), text.slice(at)]).filter(
    ([start, end]) => start.length >= 2 && end.length >= 2,
  );
}

const toPieces = ([start, end]: Split, certainty: number): [Piece, Piece] => [
  { text: start, certainty },
  { text: end, certainty },
];

function isQualifier(word: string, lexicon: Lexicon): boolean {
  const role = lexicon.findMeaning([word])?.role;
  return role === 'substance' || role === 'state';
}

function splitIntoKnownParts(splits: Split[], lexicon: Lexicon): [Piece, Piece] | undefined {
  const canStart = (start: string): boolean =>
    isQualifier(start, lexicon) || (start.length >= SHORTEST_PART && lexicon.knows(start));
  const split = splits.find(([start, end]) => lexicon.isTerm([end]) && canStart(start));
  if (!split) return undefined;
  // Short words turn up inside others by chance.
  const isClear = lexicon.grammar.joinsNouns && split[1].length >= SHORTEST_LONE_PART;
  return toPieces(split, isClear ? CERTAINTY.compound : CERTAINTY.doubtfulCompound);
}

function splitOffKnownPart(splits: Split[], lexicon: Lexicon): Piece[] | undefined {
  if (!lexicon.grammar.joinsNouns) return undefined;
  const standsAlone = (part: string): boolean =>
    part.length >= SHORTEST_LONE_PART && lexicon.isTerm([part]);
  const long = splits.filter((parts) => parts.every((part) => part.length >= SHORTEST_PART));
  const split =
    long.find(([, end]) => standsAlone(end)) ??
    long.findLast(([start]) => standsAlone(start) || isQualifier(start, lexicon));
  if (split) return toPieces(split, CERTAINTY.halfKnownCompound);

  const shortHead = long.find(
    ([start, end]) => start.length >= SHORTEST_LONE_PART && lexicon.isTerm([end]),
  );
  return shortHead && toPieces(shortHead, CERTAINTY.shortHead);
}

function correctTypo(text: string, lexicon: Lexicon): [Piece] | undefined {
  const stem = lexicon.grammar.stem(text);
  const [nearest] = [...lexicon.startingLike(stem), ...lexicon.endingLike(stem)]
    .filter((word) => Math.abs(word.stem.length - stem.length) <= 2)
    .map((word) => ({
      word: word.text,
      typos: countTypos(text, word.text),
      stemTypos: distance(stem, word.stem),
    }))
    .filter(
      ({ word, typos, stemTypos }) =>
        typos <= typosAllowed(text, word) ||
        (stemTypos === 1 && stem.length >= SHORTEST_SAFE_CORRECTION),
    )
    .sort((a, b) => a.typos - b.typos || b.word.length - a.word.length);
  if (!nearest) return undefined;

  const isSafe =
    nearest.word.length >=
    (nearest.typos === 1 ? SHORTEST_SAFE_CORRECTION : SHORTEST_WITH_TWO_TYPOS);
  return [{ text: nearest.word, certainty: isSafe ? CERTAINTY.typo : CERTAINTY.doubtfulTypo }];
}

function typosAllowed(typed: string, word: string): number {
  const length = Math.max(typed.length, word.length);
  return Number(length >= SHORTEST_WITH_ONE_TYPO) + Number(length >= SHORTEST_WITH_TWO_TYPOS);
}

/** Two letters that changed places are one typo. */
function countTypos(typed: string, word: string): number {
  const edits = distance(typed, word);
  const letters = (text: string): string => [...text].sort().join('');
  return edits === 2 && letters(typed) === letters(word) ? 1 : edits;
}
