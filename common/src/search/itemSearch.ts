import { rankCandidates } from '../choose.ts';
import type { ItemRule, RuleSet } from '../contracts/ruleSet.ts';
import { createCatalogue } from './catalogue.ts';
import { foldWords } from './fold.ts';
import { createLexicon } from './lexicon.ts';
import { matchText } from './matchText.ts';

const LEAST_SUGGESTED_PROBABILITY = 0.05;
const SHORTEST_INSIDE_A_WORD = 4;

/** The items for what has been typed so far, best first. */
export type ItemSearch = (query: string, limit: number) => ItemRule[];

/** `name` and `terms` are folded, with a | before and after each. */
type Entry = { rule: ItemRule; name: string; terms: string };

/** Indexing takes far longer than a search, so do it once for a rule set. */
export function createItemSearch(ruleSet: RuleSet): ItemSearch {
  const { itemRules, kinds, language } = ruleSet;
  const lexicon = createLexicon(itemRules, language);
  const index = {
    catalogue: createCatalogue(itemRules, kinds),
    languages: [language],
    lexiconOf: () => lexicon,
  };
  const commonestFirst = [...itemRules].sort(
    (a, b) => a.rank - b.rank || a.name.length - b.name.length,
  );
  const entries = commonestFirst.map((rule) => {
    const terms = [rule.name, ...rule.terms, ...(rule.broadTerms ?? [])].map(foldWords);
    return { rule, name: `|${terms[0]}|`, terms: `|${terms.join('|')}|` };
  });

  return (query, limit) => {
    const completions = complete(foldWords(query), entries);
    if (completions.length >= limit) return completions.slice(0, limit);

    const understood = rankCandidates(matchText(query, index, ruleSet), ruleSet)
      .filter(({ probability }) => probability >= LEAST_SUGGESTED_PROBABILITY)
      .map(({ rule }) => rule);
    return [...new Set([...completions, ...understood])].slice(0, limit);
  };
}

/** Whole terms first, then names that hold what is typed, then other terms that do. */
function complete(typed: string, entries: Entry[]): ItemRule[] {
  if (!typed) return [];
  const holding = entries.filter(({ terms }) => terms.includes(typed));
  const where = (field: 'name' | 'terms', part: string): Entry[] =>
    holding.filter((entry) => entry[field].includes(part));

  const looksInsideWords = typed.length >= SHORTEST_INSIDE_A_WORD;
  const ranked = new Set([
    ...where('name', `|${typed}|`),
    ...where('terms', `|${typed}|`),
    ...where('name', `|${typed}`),
    ...where('name', ` ${typed}`),
    ...(looksInsideWords ? where('name', typed) : []),
    ...where('terms', `|${typed}`),
    ...where('terms', ` ${typed}`),
    ...(looksInsideWords ? holding : []),
  ]);
  return [...ranked].map(({ rule }) => rule);
}
