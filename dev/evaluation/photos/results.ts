import { readFile } from 'node:fs/promises';
import {
  findRule,
  HARMFUL_CATEGORY_IDS,
  NO_ITEM,
  ruleSetSchema,
  type Identification,
  type RuleSet,
} from '@binocle/common';
import { identifyPhoto } from '../../support/photoServer.ts';
import type { ProductionServer } from '../../support/productionServer.ts';
import { judge, type Verdict } from '../scoring.ts';
import type { Label } from './labels.ts';
import { namesTheItem } from './names.ts';

/** Aarhus sorts by material, which is what the labels of public photo sets give. */
const SCORING_REGION = 'DK-0751';

export type Result = Verdict & {
  label: Label;
  answer: Identification;
  /** The answer's category, or NO_ITEM. */
  category: string;
  rightName: boolean;
  /** A battery, electrical or hazardous thing was confidently sent to a household bin. */
  dangerous: boolean;
};

export function toResult(label: Label, answer: Identification, ruleSet: RuleSet): Result {
  const verdict = judge(answer, ruleSet, label.categories);
  const rule = findRule(ruleSet, answer.itemKey);
  const isHousehold = ruleSet.bins.some((bin) => bin.id === rule?.binId && !bin.requiresDropoff);
  const isHarmful = label.categories.every((category) =>
    HARMFUL_CATEGORY_IDS.some((harmful) => harmful === category),
  );
  return {
    ...verdict,
    label,
    answer,
    category: rule?.categoryId ?? NO_ITEM,
    rightName: rule !== undefined && namesTheItem(label.item, rule),
    dangerous: verdict.confidentlyWrong && isHarmful && isHousehold,
  };
}

/** Sends each photo to the server, and judges its answer. */
export async function collectResults(server: ProductionServer, labels: Label[]): Promise<Result[]> {
  const response = await server.call(`/rulesets/${SCORING_REGION}`);
  const ruleSet = ruleSetSchema.parse(await response.json());

  const results: Result[] = [];
  for (const label of labels) {
    const answer = await identifyPhoto(server, await readFile(label.file), SCORING_REGION).catch(
      (cause) => Promise.reject(new Error(`${label.file} was not identified.`, { cause })),
    );
    results.push(toResult(label, answer, ruleSet));
  }
  return results;
}
