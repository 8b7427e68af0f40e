import { expect, test } from 'vitest';
import { pickExamples } from '../../src/guide/everyday.ts';
import { bin, keysOf, rule } from './fixtures.ts';

const sack = bin('sack', ['recycling']);
const rules = [
  rule('foil', sack, { rank: 3 }),
  rule('juice_carton', sack, { kindId: 'carton', rank: 2 }),
  rule('milk_carton', sack, { kindId: 'carton' }),
];

test('examples are the commonest item of each kind', () => {
  expect(keysOf(pickExamples(rules, 2))).toEqual(['milk_carton', 'foil']);
});

test('a kind gives a second example once every kind has given one', () => {
  expect(keysOf(pickExamples(rules, 5))).toEqual(['milk_carton', 'foil', 'juice_carton']);
});
