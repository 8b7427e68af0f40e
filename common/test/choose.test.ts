import { expect, test } from 'vitest';
import { chooseItem, SURE_CONFIDENCE } from '../src/index.ts';

const BINS = {
  jar: 'glass',
  bottle: 'glass',
  flask: 'glass',
  mug: 'general',
  plate: 'general',
  tin: 'recycling',
  battery: 'hazardous',
};
const ruleSet = {
  version: 7,
  itemRules: Object.entries(BINS).map(([itemKey, bin]) => ({
    itemKey,
    name: itemKey,
    binId: bin,
    categoryId: bin,
  })),
};

const choose = (probabilities) => chooseItem(new Map(Object.entries(probabilities)), ruleSet);
const alternativesOf = (probabilities) =>
  choose(probabilities).alternatives.map(({ itemKey }) => itemKey);

test('the likeliest bin wins, even against the likeliest item', () => {
  expect(choose({ mug: 0.4, jar: 0.35, bottle: 0.25 }).itemKey).toBe('jar');
});

test('confidence is the chance of the bin, not of the item', () => {
  expect(choose({ jar: 0.5, bottle: 0.4, mug: 0.1 }).confidence).toBe(0.9);
});

test('alternatives that would change the bin come first, one for each bin before a second', () => {
  expect(alternativesOf({ jar: 0.4, bottle: 0.3, mug: 0.15, plate: 0.1, tin: 0.05 })).toEqual([
    'mug',
    'tin',
    'plate',
  ]);
});

test('an unlikely item is no alternative', () => {
  expect(alternativesOf({ jar: 0.999, mug: 0.001 })).toEqual([]);
});

test('a plausible battery makes a harmless answer unsure', () => {
  expect(choose({ tin: 0.85, battery: 0.15 }).confidence).toBeLessThan(SURE_CONFIDENCE);
});

test('a plausible battery is the first alternative', () => {
  expect(alternativesOf({ tin: 0.55, mug: 0.3, battery: 0.15 })[0]).toBe('battery');
});

test('no item wins when it is likelier than any bin', () => {
  expect(choose({ none: 0.8, jar: 0.2 })).toMatchObject({ itemKey: 'none', alternatives: [] });
});

test.each([{ unicorn: 0.9 }, { jar: NaN }, { jar: 7 }, { jar: -1 }, {}])(
  '%o picks no bin',
  (probabilities) => {
    expect(choose(probabilities).itemKey).toBe('none');
  },
);
