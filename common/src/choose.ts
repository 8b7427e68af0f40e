import { HARMFUL_CATEGORY_IDS } from './contracts/category.ts';
import {
  NO_ITEM,
  type Identification,
  type ItemProbabilities,
} from './contracts/identification.ts';
import type { ItemRule, RuleSet } from './contracts/ruleSet.ts';
import { MAX_ALTERNATIVES } from './limits.ts';

/** From this chance of a battery, electrical or hazardous item, no harmless answer is sure. */
const PLAUSIBLE_HARM = 0.05;
const CONFIDENCE_WHEN_HARM_IS_PLAUSIBLE = 0.55;
const LEAST_ALTERNATIVE_PROBABILITY = 0.01;

type Candidate = { rule: ItemRule; probability: number };

const isHarmful = ({ rule }: Candidate): boolean => HARMFUL_CATEGORY_IDS.includes(rule.categoryId);

const total = (candidates: Candidate[]): number =>
  candidates.reduce((sum, { probability }) => sum + probability, 0);

const toConfidence = (probability: number): number =>
  Math.round(Math.min(1, probability) * 1000) / 1000;

/** Picks the likeliest bin under these rules, that bin's likeliest item, and the alternatives. */
export function chooseItem(probabilities: ItemProbabilities, ruleSet: RuleSet): Identification {
  const rulesVersion = ruleSet.version;
  const candidates = rankCandidates(probabilities, ruleSet);
  const inBin = candidatesOfLikeliestBin(candidates);
  const chosen = inBin[0];

  const noItem = probabilities.get(NO_ITEM) ?? 0;
  if (!chosen || noItem > total(inBin)) {
    return { itemKey: NO_ITEM, name: '', confidence: 0, rulesVersion, alternatives: [] };
  }

  const elsewhere = candidates.filter(({ rule }) => rule.binId !== chosen.rule.binId);
  const harmful = elsewhere.filter(isHarmful);
  const harmIsPlausible = !isHarmful(chosen) && total(harmful) >= PLAUSIBLE_HARM;
  const ceiling = harmIsPlausible ? CONFIDENCE_WHEN_HARM_IS_PLAUSIBLE : 1;

  const likelyOthers = [...firstOfEachBin(elsewhere), ...elsewhere, ...inBin.slice(1)].filter(
    ({ probability }) => probability >= LEAST_ALTERNATIVE_PROBABILITY,
  );
  const others = new Set([...(harmIsPlausible ? harmful.slice(0, 1) : []), ...likelyOthers]);

  return {
    itemKey: chosen.rule.itemKey,
    name: chosen.rule.name,
    confidence: toConfidence(Math.min(ceiling, total(inBin))),
    rulesVersion,
    alternatives: [...others]
      .slice(0, MAX_ALTERNATIVES)
      .map(({ rule }) => ({ itemKey: rule.itemKey, name: rule.name })),
  };
}

/** Likeliest first. A key that the rules lack, or a value that is no probability, is left out. */
export function rankCandidates(probabilities: ItemProbabilities, ruleSet: RuleSet): Candidate[] {
  return ruleSet.itemRules
    .map((rule) => ({ rule, probability: probabilities.get(rule.itemKey) ?? 0 }))
    .filter(({ probability }) => probability > 0 && probability <= 1)
    .sort((a, b) => b.probability - a.probability);
}

function candidatesOfLikeliestBin(candidates: Candidate[]): Candidate[] {
  const bins = firstOfEachBin(candidates).map((first) =>
    candidates.filter(({ rule }) => rule.binId === first.rule.binId),
  );
  return bins.sort((a, b) => total(b) - total(a))[0] ?? [];
}

function firstOfEachBin(candidates: Candidate[]): Candidate[] {
  const firsts = new Map<string, Candidate>();
  for (const candidate of candidates) {
    if (!firsts.has(candidate.rule.binId)) firsts.set(candidate.rule.binId, candidate);
  }
  return [...firsts.values()];
}
