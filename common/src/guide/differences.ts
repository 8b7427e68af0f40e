import type { Bin, ItemRule, RuleSet } from '../contracts/ruleSet.ts';
import { binForRule, getBin } from '../ruleLookup.ts';
import { groupByKind, isEveryday } from './everyday.ts';
import { groupBy, type Group } from './groupBy.ts';

/** One habit to change: what goes in one bin there, and in another here. */
export type Difference = { binThere: Bin; binHere: Bin; kinds: Group<ItemRule>[] };

type Change = { rule: ItemRule; binThere: Bin; binHere: Bin };

/** The everyday items that are sorted otherwise here, commonest first. They are worded as in `here`. */
export function listDifferences(there: RuleSet, here: RuleSet): Difference[] {
  const rulesThere = new Map(there.itemRules.map((rule) => [rule.itemKey, rule]));
  const changes = here.itemRules.filter(isEveryday).flatMap((rule): Change[] => {
    const ruleThere = rulesThere.get(rule.itemKey);
    if (!ruleThere) return [];

    const binThere = binForRule(there, ruleThere);
    const binHere = binForRule(here, rule);
    return areSortedAlike(binThere, binHere) ? [] : [{ rule, binThere, binHere }];
  });

  const moves = groupBy(changes, ({ binThere, binHere }) => `${binThere.id} ${binHere.id}`);
  return [...moves.values()]
    .map((move) => ({
      binThere: sharedBin(there, move, 'binThere'),
      binHere: sharedBin(here, move, 'binHere'),
      kinds: groupByKind(move.map(({ rule }) => rule)),
    }))
    .sort((a, b) => commonestRank(a) - commonestRank(b) || countCommonest(b) - countCommonest(a));
}

/** Food waste there and garden waste here is no difference, if both bins take both. */
function areSortedAlike(there: Bin, here: Bin): boolean {
  return (
    there.requiresDropoff === here.requiresDropoff &&
    there.categoryIds.includes(here.categoryId) &&
    here.categoryIds.includes(there.categoryId)
  );
}

/** The bin under the items' category if they share one, and otherwise under its main one. */
function sharedBin(ruleSet: RuleSet, move: Group<Change>, side: 'binThere' | 'binHere'): Bin {
  const bin = move[0][side];
  const isShared = move.every((change) => change[side].categoryId === bin.categoryId);
  return isShared ? bin : getBin(ruleSet, bin.id);
}

function commonestRank({ kinds }: Difference): number {
  return Math.min(...kinds.map(([commonest]) => commonest.rank));
}

function countCommonest(difference: Difference): number {
  const rank = commonestRank(difference);
  return difference.kinds.flat().filter((rule) => rule.rank === rank).length;
}
