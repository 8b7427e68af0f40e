import { afterEach, beforeEach, expect, test } from 'vitest';
import { openBundledDatabase } from '../../database/open.ts';
import { getRulesVersion } from '../../models/ruleModel.ts';

const database = openBundledDatabase();
database.pragma('foreign_keys = OFF');
beforeEach(() => void database.exec('BEGIN'));
afterEach(() => void database.exec('ROLLBACK'));

const bin = (values) =>
  `INSERT INTO bin_overrides (layer_id, bin_id, category_id, local_name, colour_hex, note_id) VALUES (${values});`;
const route = (values) =>
  `INSERT INTO route_overrides (layer_id, stream_id, bin_id) VALUES (${values});`;
const rule = (values) =>
  `INSERT INTO rule_overrides (layer_id, subject, subject_id, stream_id, exceptions) VALUES ('LT-13', ${values});`;
const parent = (values) => `INSERT INTO layer_overrides (id, parent_id) VALUES (${values});`;
const removeBin = (values) =>
  `INSERT INTO bin_overrides (layer_id, bin_id, removed) VALUES (${values}, 1);`;
const sentence = (id) => `INSERT INTO sentence_overrides VALUES ('${id}', 'en', 'New.');`;
const tip = (values) =>
  `INSERT INTO item_tip_overrides (item_key, tip_id, removed) VALUES (${values});`;
const NEW_BIN = bin("'LT-13', 'box', 'glass', 'Box', NULL, NULL");

test.each([
  ['an unknown category', bin("'LT-13', 'box', 'compost', 'Box', NULL, NULL"), 'Unknown category'],
  ['a colour in words', bin("'LT-13', 'box', 'glass', 'Box', 'green', NULL"), '#RRGGBB'],
  ['an unknown layer', bin("'LT-999', 'box', 'glass', 'Box', NULL, NULL"), 'Unknown layer'],
  ['an unknown note', bin("'LT-13', 'box', 'glass', 'Box', NULL, 'nope'"), 'no English text'],
  [
    'an update to an unknown category',
    `${NEW_BIN} UPDATE bin_overrides SET category_id = 'x'`,
    'Unknown category',
  ],
  ['a route to an unknown bin', route("'LT-13', 'glass', 'box'"), 'bin that its layer lacks'],
  [
    "a route to another region's bin",
    NEW_BIN + route("'LT-19', 'glass', 'box'"),
    'bin that its layer lacks',
  ],
  [
    'deleting a bin that a route names',
    `${NEW_BIN} ${route("'LT-13', 'glass', 'box'")} DELETE FROM bin_overrides`,
    'bin that its layer lacks',
  ],
  ['ending general waste', route("'LT-13', 'residual', NULL"), 'no bin'],
  ["removing a country's recycling centre", removeBin("'LT', 'centre'"), /no bin|layer lacks/],
  ['removing a bin that the layer never had', removeBin("'LT-13', 'box'"), 'no such bundled row'],
  ['an unknown stream', rule("'kind', 'receipt', 'bonfire', '{}'"), 'Unknown stream'],
  ['an unknown kind', rule("'kind', 'unicorn', 'paper', '{}'"), 'Unknown kind'],
  ['an unknown item', rule("'item', 'unicorn', 'paper', '{}'"), 'unknown item'],
  [
    'an unknown condition',
    rule(`'kind', 'receipt', 'paper', '{"on_fire": "residual"}'`),
    'no English text',
  ],
  [
    "an exception's unknown stream",
    rule(`'kind', 'receipt', 'paper', '{"greasy": "bonfire"}'`),
    'Unknown stream',
  ],
  ['exceptions that are not JSON', rule("'kind', 'receipt', 'paper', 'greasy'"), 'JSON'],
  ['a parent in another country', parent("'LT-13', 'DE'"), 'lead through its country'],
  ["a mistyped region's parent", parent("'LT-113', 'LT'"), 'Unknown layer'],
  ['a reason for a mistyped kind', sentence('reason.glas_jar.glass'), 'reason.KIND.CATEGORY'],
  ['a sentence with no prefix', sentence('keep_for_jam'), 'tip.ID'],
  ['removing a tip that the item never had', tip("'cork', 'nope', 1"), 'no such bundled row'],
  ['a loop of parents', parent("'LT', 'LT-13'"), 'lead through its country'],
  ['a direct edit of a bundled bin', "UPDATE bundled_bins SET local_name = 'x'", 'bin_overrides'],
  ['a direct deletion of a bundled rule', 'DELETE FROM bundled_rules', 'rule_overrides'],
])('%s is refused', (_, sql, message) => {
  expect(() => database.exec(sql)).toThrow(message);
});

test.each([
  ['bin_overrides', NEW_BIN],
  ['route_overrides', route("'LT-13', 'food', NULL")],
  ['rule_overrides', rule("'kind', 'receipt', 'paper', '{}'")],
  ['layer_overrides', parent("'LT-13', 'LT'")],
  ['item_overrides', "INSERT INTO item_overrides (item_key, removed) VALUES ('cork', 1)"],
  [
    'item_name_overrides',
    "INSERT INTO item_name_overrides (item_key, language, name) VALUES ('cork', 'en', 'Bung')",
  ],
  ['item_tip_overrides', tip("'cork', 'quick_rinse', 0")],
  ['sentence_overrides', sentence('note.new')],
])('adding to and deleting from %s each raise the version', (table, insert) => {
  const before = getRulesVersion(database);
  const afterInsert = getRulesVersion(database.exec(insert));
  const afterDelete = getRulesVersion(database.exec(`DELETE FROM ${table}`));
  expect([afterInsert > before, afterDelete > afterInsert]).toEqual([true, true]);
});
