import type { Language, RuleSet } from '@binocle/common';
import type { Connection } from './connection.ts';

type Row = { ruleSet: string };

const parseFirst = ([row]: Row[]): RuleSet | null => (row ? JSON.parse(row.ruleSet) : null);

export async function selectRuleSet(
  connection: Connection,
  id: string,
  language: Language,
): Promise<RuleSet | null> {
  const sql = 'SELECT rule_set AS ruleSet FROM rule_sets WHERE id = ? AND language = ?';
  return parseFirst(await connection.query(sql, [id, language]));
}

export async function selectRuleSetInAnyLanguage(
  connection: Connection,
  id: string,
): Promise<RuleSet | null> {
  const sql = 'SELECT rule_set AS ruleSet FROM rule_sets WHERE id = ? ORDER BY rowid DESC LIMIT 1';
  return parseFirst(await connection.query(sql, [id]));
}

export async function replaceRuleSet(
  connection: Connection,
  ruleSet: RuleSet,
  language: Language,
): Promise<void> {
  await connection.run('REPLACE INTO rule_sets (id, language, rule_set) VALUES (?, ?, ?)', [
    ruleSet.id,
    language,
    JSON.stringify(ruleSet),
  ]);
}

export async function deleteAllRuleSets(connection: Connection): Promise<void> {
  await connection.run('DELETE FROM rule_sets');
}
