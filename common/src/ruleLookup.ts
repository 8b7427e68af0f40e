import type { Bin, ItemRule, RuleSet } from './contracts/ruleSet.ts';

export function findRule(ruleSet: RuleSet, itemKey: string): ItemRule | undefined {
  return ruleSet.itemRules.find((rule) => rule.itemKey === itemKey);
}

/** A rule set lists every bin that its rules name, so a missing one is a fault. */
export function getBin(ruleSet: RuleSet, binId: string): Bin {
  const bin = ruleSet.bins.find(({ id }) => id === binId);
  if (!bin) throw new Error(`Rule set ${ruleSet.id} has no bin "${binId}".`);
  return bin;
}

/** An item's bin, under the item's own category: a jar is glass even in a bin for mixed recycling. */
export function binForRule(ruleSet: RuleSet, rule: ItemRule): Bin {
  return { ...getBin(ruleSet, rule.binId), categoryId: rule.categoryId };
}
