import { randomUUID } from 'node:crypto';
import { findRule, getBin } from '@binocle/common';
import { expect, test } from 'vitest';
import { readRecipes } from '../support/recipes.ts';
import { createReport } from '../support/reports.ts';
import { serverForTest } from '../support/serverForTest.ts';

const recipes = readRecipes('maintainer.md');

const query = (server, heading) => server.maintainer.prepare(recipes.get(heading)).all();

/** Stuttgart's rules as a phone gets them at its first refresh after the recipes have run. */
async function refreshAfter(...headings) {
  const server = await serverForTest();
  const cached = (await server.get('/rulesets/DE-08111')).body;
  headings.forEach((heading) => server.maintainer.exec(recipes.get(heading)));
  return (await server.get(`/rulesets/DE-08111?since=${cached.version}`)).body;
}

/** One device reports the toothbrush three times, and two devices report the pizza box. */
async function serverWithReports() {
  const server = await serverForTest();
  const toothbrush = () => server.post('/feedback', createReport({ scanItemKey: 'toothbrush' }));
  await Promise.all([toothbrush(), toothbrush(), toothbrush()]);
  await server.post('/feedback', createReport({ note: 'Paper\u001b[2J' }));
  await server.post('/feedback', createReport(), { 'X-Device-Id': randomUUID() });
  return server;
}

const openItems = (server) => query(server, 'See the open reports').map((row) => row.item_key);

test('a region is found by name', async () => {
  expect(query(await serverForTest(), 'Find a region')).toMatchObject([{ id: 'DE-08111' }]);
});

test("a region's bins are listed with their layers", async () => {
  expect(query(await serverForTest(), "See a region's bins")).toContainEqual(
    expect.objectContaining({ local_name: 'Gelber Sack', layer_id: 'DE-08111' }),
  );
});

test('open reports are ranked by how many devices agree', async () => {
  expect(openItems(await serverWithReports())).toEqual(['pizza_box', 'toothbrush']);
});

test("a note's control characters do not reach the terminal", async () => {
  expect(query(await serverWithReports(), 'Read their notes')).toMatchObject([
    { note: '"Paper\\u001b[2J"' },
  ]);
});

test('resolved reports leave the ranking', async () => {
  const server = await serverWithReports();
  server.maintainer.exec(recipes.get('Mark reports resolved'));
  expect(openItems(server)).toEqual(['toothbrush']);
});

test("a bin's new name and colour reach the phone", async () => {
  expect(getBin(await refreshAfter("Change a bin's name or colour"), 'paper')).toMatchObject({
    localName: 'Papiertonne',
    colourHex: '#2E8B57',
    confirmed: true,
  });
});

test('a new bin takes its stream and shows its note', async () => {
  const ruleSet = await refreshAfter('Add a bin with a note');
  expect(getBin(ruleSet, findRule(ruleSet, 'glass_jar').binId)).toMatchObject({
    localName: 'Glasbox',
    note: 'Only streets in the trial have this box.',
  });
});

test('food falls back to general waste when its collection ends', async () => {
  expect(findRule(await refreshAfter('End a collection'), 'banana_peel').categoryId).toBe(
    'general',
  );
});

test('a removed bin gives way to the national one', async () => {
  expect(getBin(await refreshAfter('Remove a bundled bin'), 'paper').confirmed).toBe(false);
});

test('deleting an override brings the bundled bin back', async () => {
  const ruleSet = await refreshAfter('Remove a bundled bin', 'Undo your changes to a bin');
  expect(getBin(ruleSet, 'paper').confirmed).toBe(true);
});

test('a kind moves to another stream, with its exception', async () => {
  expect(findRule(await refreshAfter('Send a kind to another stream'), 'pizza_box')).toMatchObject({
    categoryId: 'general',
    exceptions: [{ when: 'Clean and dry?', binId: 'paper' }],
  });
});

test('a reason is reworded', async () => {
  expect(findRule(await refreshAfter('Reword a reason'), 'glass_jar').reason).toMatch(
    /^A jar can be melted/,
  );
});

test("a region takes on its new system's rules", async () => {
  expect(
    findRule(await refreshAfter('Move a region to another system'), 'toothbrush').categoryId,
  ).toBe('recycling');
});

test('a new authority reaches the phone', async () => {
  expect((await refreshAfter("Change a region's authority")).authority.name).toBe('Abfallamt');
});

test('a new item gets its bin from its kind', async () => {
  expect(findRule(await refreshAfter('Add an item'), 'theremin').categoryId).toBe('electrical');
});

test('a new item is found by its terms', async () => {
  const server = await serverForTest();
  server.maintainer.exec(recipes.get('Add an item'));
  expect(
    (await server.post('/identify', { text: 'etherphone', regionId: 'LT-13' })).body.itemKey,
  ).toBe('theremin');
});

test('a renamed item keeps its search terms', async () => {
  const { name, terms } = findRule(await refreshAfter('Rename an item'), 'nappy');
  expect([name, terms]).toEqual(['Disposable nappy', expect.arrayContaining(['diaper'])]);
});

test('a new search term joins the others', async () => {
  expect(findRule(await refreshAfter('Add a search term'), 'nappy').terms).toEqual(
    expect.arrayContaining(['didie', 'diaper']),
  );
});

test('an item that moves to another kind keeps its rank', async () => {
  expect(findRule(await refreshAfter("Change an item's kind"), 'pizza_box')).toMatchObject({
    kindId: 'greasy_cardboard',
    rank: 1,
  });
});

test('an item gets a new tip', async () => {
  expect(findRule(await refreshAfter('Give an item a tip'), 'glass_jar').tips).toContain(
    'Keep it for home-made jam.',
  );
});

test('a removed item has no rule', async () => {
  expect(findRule(await refreshAfter('Remove an item'), 'cork')).toBeUndefined();
});
