import { expect, test } from 'vitest';
import { listBinContents, listCategories } from '../../src/guide/binContents.ts';
import { bin, keysOf, rule } from './fixtures.ts';

const glass = bin('glass', ['glass']);
const rubbish = bin('rubbish', ['general']);
const jar = rule('jar', glass);
const kinds = [
  { id: 'jar', mistakenFor: null },
  { id: 'tumbler', mistakenFor: 'jar' },
];

const glassBinWith = (...itemRules) => listBinContents({ kinds, itemRules }, glass.id);

test('a bin holds the items whose rule names it', () => {
  expect(glassBinWith(jar, rule('nappy', rubbish)).items).toEqual([jar]);
});

test('an item that is mistaken for one in the bin, and goes elsewhere, is a mistake', () => {
  const { mistakes } = glassBinWith(jar, rule('tumbler', rubbish), rule('nappy', rubbish));

  expect(keysOf(mistakes)).toEqual(['tumbler']);
});

test('it is no mistake where the bin takes both', () => {
  expect(glassBinWith(jar, rule('tumbler', glass)).mistakes).toEqual([]);
});

test('a rare item is not a common mistake', () => {
  expect(glassBinWith(jar, rule('tumbler', rubbish, { rank: 4 })).mistakes).toEqual([]);
});

test('one odd item of a kind does not bring the mistakes of its kind', () => {
  const oddJar = rule('odd_jar', glass, { kindId: 'jar', rank: 3 });

  expect(glassBinWith(rule('jar', rubbish), oddJar, rule('tumbler', rubbish)).mistakes).toEqual([]);
});

test('items that come only by an exception are listed under its condition', () => {
  const beer = rule('beer', rubbish, { exceptions: [{ when: 'No deposit?', binId: glass.id }] });

  expect(glassBinWith(beer)).toMatchObject({
    items: [],
    cases: [{ when: 'No deposit?', items: [beer] }],
  });
});

test('a bin is not named for a category that it takes only by an exception', () => {
  const mixed = bin('mixed', ['recycling', 'paper', 'glass']);
  const itemRules = [rule('newspaper', mixed, { categoryId: 'paper' }), jar];

  expect(listCategories({ itemRules }, mixed)).toEqual(['recycling', 'paper']);
});
