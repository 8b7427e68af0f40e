import { groupByLetter, type ItemRule, type Language } from '@binocle/common';

/** A shorter list is quicker to read through than to look up by letter. */
const FEWEST_ITEMS_UNDER_LETTERS = 40;

export type ItemListRow =
  | { type: 'letter'; letter: string }
  | { type: 'item'; rule: ItemRule; isFirst: boolean; isLast: boolean };

/** The items as they are, in one card. */
export function toItemRows(rules: ItemRule[]): ItemListRow[] {
  return rules.map((rule, index) => ({
    type: 'item',
    rule,
    isFirst: index === 0,
    isLast: index === rules.length - 1,
  }));
}

/** The items by the language's alphabet, with a card for each letter if there are many. */
export function toAlphabeticalRows(rules: ItemRule[], language: Language): ItemListRow[] {
  const groups = groupByLetter(rules, language);
  if (rules.length < FEWEST_ITEMS_UNDER_LETTERS) {
    return toItemRows(groups.flatMap(({ items }) => items));
  }
  return groups.flatMap(({ letter, items }) => [{ type: 'letter', letter }, ...toItemRows(items)]);
}
