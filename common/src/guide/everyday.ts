import type { ItemRule } from '../contracts/ruleSet.ts';
import { groupBy, type Group } from './groupBy.ts';

const RAREST_EVERYDAY_RANK = 3;

export function isEveryday(rule: ItemRule): boolean {
  return rule.rank <= RAREST_EVERYDAY_RANK;
}

function commonestFirst(rules: ItemRule[]): ItemRule[] {
  return [...rules].sort((a, b) => a.rank - b.rank);
}

/** The items of each kind, led by the commonest. The commonest kind comes first. */
export function groupByKind(rules: ItemRule[]): Group<ItemRule>[] {
  return [...groupBy(commonestFirst(rules), (rule) => rule.kindId).values()];
}

/** One item stands for its kind, so that a short list is not six sorts of carton. */
export function onePerKind(rules: ItemRule[]): ItemRule[] {
  return groupByKind(rules).map(([commonest]) => commonest);
}

/** The commonest items, with no kind twice until every kind has had its turn. */
export function pickExamples(rules: ItemRule[], count: number): ItemRule[] {
  return [...new Set([...onePerKind(rules), ...commonestFirst(rules)])].slice(0, count);
}
