import { appendFileSync, cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { findRule, getBin } from '@binocle/common';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openBundledDatabase } from '../../database/open.ts';
import { listInheritedFaults } from '../../models/bundledModel.ts';
import { getRulesVersion } from '../../models/ruleModel.ts';
import { BUNDLED_DATA_DIR } from '../../paths.ts';
import { loadRulebook } from '../../rules/rulebook.ts';
import { SHADES } from '../../seeding/layerFile.ts';
import { seed } from '../../seeding/seed.ts';
import { createEmptyDir } from '../support/dataDir.ts';
import { readRecipes } from '../support/recipes.ts';

const recipes = readRecipes('maintainer.md');

/** A copy of the bundled data with one more item. */
function createNextRelease() {
  const folder = createEmptyDir();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  cpSync(BUNDLED_DATA_DIR, folder, { recursive: true });
  appendFileSync(path.join(folder, 'items/items.csv'), 'theremin,small_appliance,5,,\n');
  appendFileSync(path.join(folder, 'text/en/items.csv'), 'theremin,Theremin,,\n');
  return folder;
}

function stuttgart(database, language = 'en') {
  const rulebook = loadRulebook(database);
  return rulebook.getRuleSet(rulebook.regions.get('DE-08111'), language);
}

function upgradedAfter(sql) {
  const database = openBundledDatabase().exec(sql);
  seed(database, createNextRelease());
  return database;
}

test('new bundled data reaches an existing database', () => {
  expect(findRule(stuttgart(upgradedAfter('')), 'theremin').categoryId).toBe('electrical');
});

test('new bundled data raises the rules version', () => {
  const database = openBundledDatabase();
  const before = getRulesVersion(database);
  seed(database, createNextRelease());
  expect(getRulesVersion(database)).toBeGreaterThan(before);
});

test('unchanged bundled data leaves the rules version alone', () => {
  const database = openBundledDatabase();
  const before = getRulesVersion(database);
  seed(database, BUNDLED_DATA_DIR);
  expect(getRulesVersion(database)).toBe(before);
});

test("a release's new shade reaches an existing database", () => {
  const database = openBundledDatabase();
  const yellow = vi.spyOn(SHADES, 'yellow', 'get').mockReturnValue('#FFEE00');
  onTestFinished(() => yellow.mockRestore());

  seed(database, BUNDLED_DATA_DIR);

  expect(getBin(stuttgart(database), 'packaging').colourHex).toBe('#FFEE00');
});

test("a release keeps the maintainer's edit", () => {
  const database = upgradedAfter(recipes.get("Change a bin's name or colour"));
  expect(getBin(stuttgart(database), 'paper').localName).toBe('Papiertonne');
});

test('a release does not revive what the maintainer removed', () => {
  expect(findRule(stuttgart(upgradedAfter(recipes.get('Remove an item'))), 'cork')).toBeUndefined();
});

function databaseWithDanglingOverride() {
  const database = upgradedAfter('');
  database.exec(
    "INSERT INTO rule_overrides (layer_id, subject, subject_id, stream_id) VALUES ('DE', 'item', 'theremin', 'bulky')",
  );
  seed(database, BUNDLED_DATA_DIR);
  return database;
}

test('an override of an item that a release dropped is reported', () => {
  expect(listInheritedFaults(databaseWithDanglingOverride())).toEqual([
    { fault: 'item', value: 'theremin' },
  ]);
});

test('an override of an item that a release dropped blocks no other edit', () => {
  const database = databaseWithDanglingOverride().exec(recipes.get('End a collection'));
  expect(findRule(stuttgart(database), 'banana_peel').categoryId).toBe('general');
});

test('a data file with a mistake names the row and changes nothing', () => {
  const database = openBundledDatabase();
  const release = createNextRelease();
  appendFileSync(path.join(release, 'items/items.csv'), 'kazoo_case,no_such_kind,5,,\n');

  expect(() => seed(database, release)).toThrow('kazoo_case');
  expect(findRule(stuttgart(database), 'theremin')).toBeUndefined();
});

test("a translator's file that Excel saved reads the same", () => {
  const database = openBundledDatabase();
  const before = findRule(stuttgart(database, 'de'), 'milk_carton');
  const release = createNextRelease();
  const file = path.join(release, 'text/de/items.csv');
  writeFileSync(
    file,
    `\uFEFF${readFileSync(file, 'utf8').replaceAll(',', ';').replaceAll('\n', '\r\n')}`,
  );

  seed(database, release);

  expect(findRule(stuttgart(database, 'de'), 'milk_carton')).toEqual(before);
});
