import { createItemSearch } from '@binocle/common';
import { expect, test } from 'vitest';
import { ruleSetOf } from '../support/bundledRules.ts';

const search = createItemSearch(ruleSetOf('DE-08111'));
const keysFor = (query) => search(query, 5).map(({ itemKey }) => itemKey);

test('a half-typed name is completed', () => {
  expect(keysFor('pizza b')[0]).toBe('pizza_box');
});

test('a whole name comes before longer names that start with it', () => {
  expect(keysFor('pizza')[0]).toBe('pizza');
});

test('an everyday word finds its item', () => {
  expect(keysFor('hoov')).toContain('vacuum_cleaner');
});

test("the region's own word finds its item", () => {
  expect(keysFor('zahnburste')[0]).toBe('toothbrush');
});

test('a question with a typo falls to the matcher', () => {
  expect(keysFor('where does a matress go')).toContain('mattress');
});

test('no more than the limit are given', () => {
  expect(keysFor('b')).toHaveLength(5);
});

test.each(['', '  ', '?!', 'qzxv'])('"%s" suggests nothing', (query) => {
  expect(keysFor(query)).toEqual([]);
});
