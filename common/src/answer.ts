import type { CategoryId } from './contracts/category.ts';
import type { MaterialId } from './contracts/dropoff.ts';
import type { Identification } from './contracts/identification.ts';
import type { Authority, Region } from './contracts/region.ts';
import type { Bin, ItemRule, RuleSet } from './contracts/ruleSet.ts';
import { SURE_CONFIDENCE } from './limits.ts';
import { findRule, getBin } from './ruleLookup.ts';

/** All that the Answer screen shows. It holds copies, so later rules do not change it. */
export type Answer = {
  itemKey: string;
  itemName: string;
  confidence: number;
  hasRule: boolean;
  categoryId: CategoryId;
  bin: Bin;
  reason: string;
  tips: string[];
  exceptions: { when: string; categoryId: CategoryId; bin: Bin }[];
  /** What a drop-off point must take. */
  material: MaterialId | null;
} & Origin;

type Origin = {
  regionId: string;
  regionName: string;
  ruleSetId: string;
  rulesVersion: number;
  authority: Authority | null;
};

type NamedRegion = Pick<Region, 'id' | 'name'>;

/** The answer for an item that the user picked, so that there is no doubt what it is. */
export function answerForRule(rule: ItemRule, ruleSet: RuleSet, region: NamedRegion): Answer {
  return {
    itemKey: rule.itemKey,
    itemName: rule.name,
    confidence: 1,
    hasRule: true,
    categoryId: rule.categoryId,
    bin: getBin(ruleSet, rule.binId),
    reason: rule.reason,
    tips: rule.tips,
    exceptions: rule.exceptions.map(({ when, categoryId, binId }) => ({
      when,
      categoryId,
      bin: getBin(ruleSet, binId),
    })),
    material: ruleSet.kinds.find(({ id }) => id === rule.kindId)?.material ?? null,
    ...originOf(ruleSet, region),
  };
}

/** An item that the rules lack goes to general waste, with `noRuleReason` as its reason. */
export function answerForReply(
  reply: Identification,
  ruleSet: RuleSet,
  region: NamedRegion,
  noRuleReason: string,
): Answer {
  const rule = findRule(ruleSet, reply.itemKey);
  if (rule) return { ...answerForRule(rule, ruleSet, region), confidence: reply.confidence };

  return {
    itemKey: reply.itemKey,
    itemName: reply.name,
    confidence: reply.confidence,
    hasRule: false,
    categoryId: 'general',
    bin: getGeneralBin(ruleSet),
    reason: noRuleReason,
    tips: [],
    exceptions: [],
    material: null,
    ...originOf(ruleSet, region),
  };
}

export function isUnsure(answer: Pick<Answer, 'hasRule' | 'confidence'>): boolean {
  return !answer.hasRule || answer.confidence < SURE_CONFIDENCE;
}

export function toShareText({ itemName, bin, regionName, reason }: Answer): string {
  return `${itemName} → ${bin.localName} (${regionName}): ${reason}`;
}

function originOf(ruleSet: RuleSet, region: NamedRegion): Origin {
  return {
    regionId: region.id,
    regionName: region.name,
    ruleSetId: ruleSet.id,
    rulesVersion: ruleSet.version,
    authority: ruleSet.authority,
  };
}

function getGeneralBin(ruleSet: RuleSet): Bin {
  const bin = ruleSet.bins.find(({ categoryIds }) => categoryIds.includes('general'));
  if (!bin) throw new Error(`Rule set ${ruleSet.id} has no bin for general waste.`);
  return bin;
}
