import { expect, test } from 'vitest';
import { listDifferences } from '../../src/guide/differences.ts';
import { bin, keysOf, rule } from './fixtures.ts';

const sack = bin('sack', ['recycling']);
const yellow = bin('yellow', ['recycling']);
const bank = bin('bank', ['recycling'], true);
const rubbish = bin('rubbish', ['general']);
const organic = bin('organic', ['food', 'garden']);
const garden = bin('garden', ['garden']);
const bins = [sack, yellow, bank, rubbish, organic, garden];

/** Each move is an item's key, its bin there, its bin here, and anything more about it here. */
function compare(...moves) {
  const there = moves.map(([itemKey, from]) => rule(itemKey, from));
  const here = moves.map(([itemKey, , to, more]) => rule(itemKey, to, more));
  return listDifferences({ bins, itemRules: there }, { bins, itemRules: here }).map(
    ({ binThere, binHere, kinds }) => [binThere.id, binHere.id, ...kinds.map(keysOf)],
  );
}

test('another category is a difference', () => {
  expect(compare(['carton', sack, rubbish])).toEqual([['sack', 'rubbish', ['carton']]]);
});

test('having to bring what was collected is a difference', () => {
  expect(compare(['tin', sack, bank])).toEqual([['sack', 'bank', ['tin']]]);
});

test('a bin that merely has another name is no difference', () => {
  expect(compare(['tin', sack, yellow])).toEqual([]);
});

test('another category is no difference when both bins take both', () => {
  expect(compare(['flowers', organic, organic, { categoryId: 'garden' }])).toEqual([]);
});

test('another category is a difference when one region keeps the two apart', () => {
  expect(compare(['flowers', organic, garden])).toEqual([['organic', 'garden', ['flowers']]]);
});

test('a rare item is left out', () => {
  expect(compare(['sledge', sack, rubbish, { rank: 4 }])).toEqual([]);
});

test('an item that the other rules lack is left out', () => {
  const here = { bins, itemRules: [rule('vape', bank)] };

  expect(listDifferences({ bins, itemRules: [] }, here)).toEqual([]);
});

test('items that change between the same bins are one difference, by kind', () => {
  const differences = compare(
    ['tube', sack, rubbish, { rank: 2 }],
    ['soup_carton', sack, rubbish, { kindId: 'carton', rank: 3 }],
    ['milk_carton', sack, rubbish, { kindId: 'carton' }],
  );

  expect(differences).toEqual([['sack', 'rubbish', ['milk_carton', 'soup_carton'], ['tube']]]);
});

test('the difference with most of the commonest items comes first', () => {
  const differences = compare(
    ['toy', rubbish, yellow, { rank: 2 }],
    ['tin', sack, bank],
    ['carton', sack, rubbish],
    ['pot', sack, rubbish],
  );

  expect(differences.map(([, binHere]) => binHere)).toEqual(['rubbish', 'bank', 'yellow']);
});
