import type { CategoryId } from '../contracts/category.ts';
import type { Bin, ItemRule, RuleSet } from '../contracts/ruleSet.ts';
import { isEveryday, onePerKind } from './everyday.ts';
import { groupBy } from './groupBy.ts';

export type BinContents = {
  items: ItemRule[];
  /** Items that go in only by an exception, under its condition. The widest comes first. */
  cases: { when: string; items: ItemRule[] }[];
  /** Everyday items that people put in this bin, and that belong in another. */
  mistakes: ItemRule[];
};

export function listBinContents(ruleSet: RuleSet, binId: string): BinContents {
  return {
    items: ruleSet.itemRules.filter((rule) => rule.binId === binId),
    cases: listCases(ruleSet, binId),
    mistakes: listMistakes(ruleSet, binId),
  };
}

function listCases({ itemRules }: RuleSet, binId: string): BinContents['cases'] {
  const exceptions = itemRules.flatMap((rule) =>
    rule.exceptions
      .filter((exception) => exception.binId === binId)
      .map(({ when }) => ({ when, rule })),
  );
  return [...groupBy(exceptions, ({ when }) => when)]
    .map(([when, group]) => ({ when, items: group.map(({ rule }) => rule) }))
    .sort((a, b) => b.items.length - a.items.length);
}

function listMistakes({ itemRules, kinds }: RuleSet, binId: string): ItemRule[] {
  const kindsInBin = new Set(
    onePerKind(itemRules)
      .filter((rule) => rule.binId === binId)
      .map((rule) => rule.kindId),
  );
  const lookAlikes = new Set(
    kinds
      .filter(({ mistakenFor }) => mistakenFor && kindsInBin.has(mistakenFor))
      .map((kind) => kind.id),
  );
  return onePerKind(
    itemRules.filter((rule) => lookAlikes.has(rule.kindId) && rule.binId !== binId),
  ).filter(isEveryday);
}

/** What a bin takes with no exception. A garden bin that takes food only in some homes is not "food". */
export function listCategories({ itemRules }: RuleSet, bin: Bin): CategoryId[] {
  return bin.categoryIds.filter(
    (id) =>
      id === bin.categoryId ||
      itemRules.some((rule) => rule.binId === bin.id && rule.categoryId === id),
  );
}
