const LETTERS_WITHOUT_ACCENTS: Record<string, string> = { ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss' };

/** Lower case with no accents, as people type when in a hurry or on a foreign keyboard. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036føæœß]/g, (letter) => LETTERS_WITHOUT_ACCENTS[letter] ?? '');
}

/** Folded words with one space between them. */
export function foldWords(text: string): string {
  return foldText(text)
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}
