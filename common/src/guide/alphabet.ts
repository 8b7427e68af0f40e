import type { Language } from '../contracts/language.ts';
import { foldText } from '../search/fold.ts';
import { groupBy } from './groupBy.ts';

const LATIN = 'a b c d e f g h i j k l m n o p q r s t u v w x y z';

/**
 * Letters written together sort as one, as in the language's dictionaries. Intl.Collator is not used
 * because Hermes hands each comparison to the system, which is slow and differs between phones.
 */
const ALPHABETS: Record<Language, string> = {
  en: LATIN,
  de: LATIN,
  da: `${LATIN} æä øö å`,
  fi: `${LATIN} å äæ öø`,
  sv: `${LATIN} å äæ öø`,
  et: 'a b c d e f g h i j k l m n o p q r s š z ž t u v w õ ä ö ü x y',
  lt: 'aą b c č d eęė f g h iįy j k l m n o p q r s š t uųū v w x z ž',
  lv: 'aā b c č d eē f g ģ h iī j k ķ l ļ m n ņ o p q r s š t uū v w x y z ž',
};

/** Letters get codes from here up, so that spaces, signs and digits sort before them. */
const FIRST_LETTER_CODE = 0x80;
const NOT_A_LETTER = '#';

export type LetterGroup<Item> = { letter: string; items: Item[] };

/** Sorts by name in the language's own alphabet, under each first letter. */
export function groupByLetter<Item extends { name: string }>(
  items: Item[],
  language: Language,
): LetterGroup<Item>[] {
  const alphabet = ALPHABETS[language].split(' ');
  const sortKeyOf = createSortKey(alphabet);
  const sorted = items
    .map((item) => ({ item, key: sortKeyOf(item.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));

  const groups = groupBy(sorted, ({ key }) => {
    const letters = alphabet[key.charCodeAt(0) - FIRST_LETTER_CODE];
    return letters?.charAt(0).toUpperCase() ?? NOT_A_LETTER;
  });
  return [...groups].map(([letter, entries]) => ({
    letter,
    items: entries.map(({ item }) => item),
  }));
}

function createSortKey(alphabet: string[]): (name: string) => string {
  const codes = new Map<string, string>();
  alphabet.forEach((letters, place) => {
    for (const letter of letters) codes.set(letter, String.fromCharCode(FIRST_LETTER_CODE + place));
  });

  // A letter that the alphabet lacks sorts as its plain form: é as e, and ß as ss.
  const codeOf = (character: string): string =>
    codes.get(character) ??
    [...foldText(character)].map((plain) => codes.get(plain) ?? plain).join('');

  return (name) => name.normalize('NFC').toLowerCase().split('').map(codeOf).join('');
}
