import { findRule, getBin } from '@binocle/common';
import { openBundledDatabase } from '../../database/open.ts';
import { loadRulebook } from '../../rules/rulebook.ts';

export const bundledDatabase = openBundledDatabase();
export const rulebook = loadRulebook(bundledDatabase);

export const ruleSetOf = (regionId, language = 'en') =>
  rulebook.getRuleSet(rulebook.regions.get(regionId), language);

/** An item's rule in a region, with its bin. */
export function placeOf(regionId, itemKey) {
  const ruleSet = ruleSetOf(regionId);
  const rule = findRule(ruleSet, itemKey);
  return { ...rule, bin: getBin(ruleSet, rule.binId) };
}
