import { MATERIAL_IDS } from '@binocle/common';
import { describe, expect, test } from 'vitest';
import { readRecipes } from '../support/recipes.ts';
import { serverForTest } from '../support/serverForTest.ts';
import { bankList, bankRows } from './support/files.ts';
import { importerForTest } from './support/importer.ts';

const recipes = readRecipes('dropoff.md');

async function consoleWithOneBank() {
  const server = await serverForTest();
  await importerForTest(server.dataDir).run('banks.csv', bankList(bankRows(1)));
  return {
    exec: (sql) => server.maintainer.exec(sql),
    ask: (sql) => server.maintainer.prepare(sql).all(),
    served: async () => (await server.get('/dropoff?lat=53.8&lng=-1.55')).body,
  };
}

describe("the manual's recipes", () => {
  test('find the points at a place', async () => {
    const { ask } = await consoleWithOneBank();
    expect(ask(recipes.get('Find the points at a place'))).toMatchObject([
      { id: '53.80000_-1.55000' },
    ]);
  });

  test('list the sources', async () => {
    const { ask } = await consoleWithOneBank();
    expect(ask(recipes.get('List the sources'))).toMatchObject([{ name: 'banks.csv', sites: 1 }]);
  });

  test('show where a point came from', async () => {
    const { ask } = await consoleWithOneBank();
    expect(ask(recipes.get('See what each source says about a point'))).toMatchObject([
      { source: 'banks.csv', materials: 'glass' },
    ]);
  });

  test.each([
    ['Add a point', [{ name: 'Site 1' }, { name: 'Library', materials: ['batteries', 'bulbs'] }]],
    ['Change its hours', [{ name: 'Site 1', openingHours: 'Mo-Sa 08:00-20:00' }]],
    [
      'Change what it takes',
      [{ categories: ['glass', 'textiles'], materials: ['glass', 'clothes'] }],
    ],
    ['Move it', [{ name: 'Site 1', lat: 53.8004, lng: -1.5512 }]],
    ['Remove it', []],
  ])('"%s" shows at once', async (title, expected) => {
    const { exec, served } = await consoleWithOneBank();
    exec(recipes.get(title));
    expect(await served()).toMatchObject(expected);
  });

  test('keep an earlier edit of the same point', async () => {
    const { exec, served } = await consoleWithOneBank();
    exec(recipes.get('Change its hours') + recipes.get('Move it'));
    expect(await served()).toMatchObject([{ lat: 53.8004, openingHours: 'Mo-Sa 08:00-20:00' }]);
  });

  test('undo an edit', async () => {
    const { exec, served } = await consoleWithOneBank();
    exec(recipes.get('Remove it') + recipes.get('Undo every edit of it'));
    expect(await served()).toMatchObject([{ name: 'Site 1' }]);
  });
});

describe('with foreign keys off, the console', () => {
  test.each([
    ["53.8, -1.55, 'bottles', NULL", 'Unknown category'],
    ["53.8, -1.55, 'glass, paper', NULL", 'Unknown category'],
    ["53.8, -1.55, '', NULL", 'Unknown category'],
    ["53.8, -1.55, 'glass', 'glass|\"jars'", 'Unknown material'],
    ["-1.55, 53.8, 'glass', NULL", 'latitude in Europe'],
    ["53.8, -155, 'glass', NULL", 'longitude in Europe'],
    ["53.8, NULL, 'glass', NULL", 'go together'],
    ['53.8, -1.55, NULL, NULL', 'a new point needs'],
  ])('refuses the point (%s)', async (values, message) => {
    const { exec } = await consoleWithOneBank();
    const add = `INSERT INTO dropoff_overrides (lat, lng, categories, materials) VALUES (${values})`;
    expect(() => exec(add)).toThrow(message);
  });

  test('refuses to change an override to a bad category', async () => {
    const { exec } = await consoleWithOneBank();
    exec(recipes.get('Add a point'));
    expect(() => exec("UPDATE dropoff_overrides SET categories = 'x'")).toThrow('Unknown category');
  });

  test('refuses to remove a mistyped id', async () => {
    const { exec } = await consoleWithOneBank();
    expect(() => exec("INSERT INTO dropoff_overrides (id, removed) VALUES ('53.8', 1)")).toThrow(
      'No imported point has that id',
    );
  });

  test.each([
    "UPDATE imported_dropoff_points SET name = 'New'",
    'DELETE FROM imported_dropoff_points',
    'DELETE FROM dropoff_listings',
    "UPDATE dropoff_points SET name = 'New'",
  ])('answers "%s" with where to make the change', async (sql) => {
    const { exec } = await consoleWithOneBank();
    expect(() => exec(sql)).toThrow('Make the change in dropoff_overrides');
  });

  test('knows the same materials as the app', async () => {
    const { ask } = await consoleWithOneBank();
    expect(ask('SELECT id FROM materials ORDER BY id').map(({ id }) => id)).toEqual(
      MATERIAL_IDS.toSorted(),
    );
  });
});
