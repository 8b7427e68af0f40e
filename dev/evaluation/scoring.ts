import {
  findRule,
  NO_ITEM,
  SURE_CONFIDENCE,
  type Identification,
  type RuleSet,
} from '@binocle/common';

export type Verdict = { right: boolean; confidentlyWrong: boolean };

/**
 * Scores an answer against a row's categories, any one of which is right. A deposit answer is also
 * right when the item's other bin is, since a label cannot know whether there is a deposit mark.
 */
export function judge(
  answer: Pick<Identification, 'itemKey' | 'confidence'>,
  ruleSet: RuleSet,
  categories: string[],
): Verdict {
  const rule = findRule(ruleSet, answer.itemKey);
  if (!rule) return { right: categories.includes(NO_ITEM), confidentlyWrong: false };

  const withoutDeposit =
    rule.categoryId === 'deposit'
      ? rule.exceptions.find(({ categoryId }) => categoryId !== 'deposit')
      : undefined;
  const right = [rule, withoutDeposit].some((each) => each && categories.includes(each.categoryId));
  return { right, confidentlyWrong: !right && answer.confidence >= SURE_CONFIDENCE };
}

/** The share of rows that pass, as a percentage with one decimal. */
export function percent<Row>(rows: Row[], passes: (row: Row) => boolean): number {
  return Math.round((1000 * rows.filter(passes).length) / rows.length) / 10;
}
