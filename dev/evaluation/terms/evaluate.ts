import { parseArgs } from 'node:util';
import {
  chooseItem,
  findRule,
  LANGUAGES,
  matchText,
  NO_ITEM,
  type Identification,
  type RuleSet,
} from '@binocle/common';
import { requireRegion } from '../../../server/controllers/guards.ts';
import type { Vocabulary } from '../../../server/rules/vocabulary.ts';
import { loadBundledRulebook } from '../../support/bundledRulebook.ts';
import { judge, percent, type Verdict } from '../scoring.ts';
import { createFuseBaseline } from './fuseBaseline.ts';
import { isSetAside, readLabelledTerms, type LabelledTerm } from './labelledTerms.ts';

const CONFIDENCE_BANDS = [0, 0.2, 0.4, 0.6, 0.8, 0.9];

type Result = LabelledTerm & Verdict & { answer: Identification; ruleSet: RuleSet };

/** Scores the third that is set aside. With `--tuning`, scores the rest and lists its misses. */
export async function evaluate(target: string, options: string[]): Promise<void> {
  const { tuning } = parseArgs({
    args: options,
    options: { tuning: { type: 'boolean', default: false } },
  }).values;
  const rulebook = loadBundledRulebook();

  const results = readLabelledTerms(target)
    .filter((row) => isSetAside(row) !== tuning)
    .map((row): Result => {
      const ruleSet = rulebook.getRuleSet(requireRegion(rulebook, row.region_id), row.language);
      const answer = chooseItem(matchText(row.term, rulebook.textIndex, ruleSet), ruleSet);
      return { ...row, ...judge(answer, ruleSet, row.categories), answer, ruleSet };
    });

  if (tuning) printMisses(results);
  printByLanguage(
    tuning ? 'Binocle, on the tuning rows' : 'Binocle, on the third set aside',
    results,
  );
  printCalibration(results);
  if (!tuning)
    printByLanguage('fuse.js over the same terms', answerWithFuse(results, rulebook.vocabulary));
}

function answerWithFuse(results: Result[], vocabulary: Vocabulary): Result[] {
  return LANGUAGES.flatMap((language) => {
    const baseline = createFuseBaseline(vocabulary, language);
    return results
      .filter((result) => result.language === language)
      .map((result) => {
        const answer = { ...result.answer, ...baseline(result.term) };
        return { ...result, ...judge(answer, result.ruleSet, result.categories), answer };
      });
  });
}

function printMisses(results: Result[]): void {
  for (const { region_id, term, categories, answer, ruleSet } of results.filter(
    ({ right }) => !right,
  )) {
    const category = findRule(ruleSet, answer.itemKey)?.categoryId ?? '-';
    console.log(
      `${region_id} "${term}": ${answer.itemKey} (${category}, ${answer.confidence}), wanted ${categories.join('|')}`,
    );
  }
}

function printByLanguage(title: string, results: Result[]): void {
  const groups = LANGUAGES.map(
    (language) => [language, results.filter((row) => row.language === language)] as const,
  );
  console.log(`\n${title}`);
  console.table(
    [...groups, ['all', results] as const]
      .filter(([, rows]) => rows.length > 0)
      .map(([language, rows]) => ({
        language,
        rows: rows.length,
        'right %': percent(rows, ({ right }) => right),
        'confidently wrong %': percent(rows, ({ confidentlyWrong }) => confidentlyWrong),
        'no answer %': percent(rows, ({ answer }) => answer.itemKey === NO_ITEM),
      })),
  );
}

function printCalibration(results: Result[]): void {
  const answered = results.filter(({ answer }) => answer.itemKey !== NO_ITEM);
  const bandOf = ({ answer }: Result): number | undefined =>
    CONFIDENCE_BANDS.findLast((from) => answer.confidence >= from);
  console.table(
    CONFIDENCE_BANDS.map((from) => {
      const rows = answered.filter((row) => bandOf(row) === from);
      return {
        'confidence from': from,
        rows: rows.length,
        'right %': percent(rows, ({ right }) => right),
      };
    }),
  );
}
