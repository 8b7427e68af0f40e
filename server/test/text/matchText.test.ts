import { chooseItem, findRule, matchText, SURE_CONFIDENCE } from '@binocle/common';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { rulebook, ruleSetOf } from '../support/bundledRules.ts';

function identify(text, language = 'en', regionId = 'DE-08111') {
  const ruleSet = ruleSetOf(regionId, language);
  const answer = chooseItem(matchText(text, rulebook.textIndex, ruleSet), ruleSet);
  return {
    ...answer,
    kindId: findRule(ruleSet, answer.itemKey)?.kindId,
    sure: answer.confidence >= SURE_CONFIDENCE,
  };
}

const expectSureOfKind = (text, kindId, language) =>
  expect(identify(text, language)).toMatchObject({ kindId, sure: true });

describe.each([
  [
    'case and spacing',
    [
      ['PIZZABOX', 'pizza_box'],
      ['tooth-brush', 'small_plastic_object'],
    ],
  ],
  [
    'missing accents',
    [
      ['Kuehlschrank', 'cooling_appliance', 'de'],
      ['mjolkpaket', 'drink_carton', 'sv'],
      ['saldytuvas', 'cooling_appliance', 'lt'],
    ],
  ],
  [
    'inflection',
    [
      ['nappies', 'nappy'],
      ['batterierna', 'battery', 'sv'],
      ['paristot', 'battery', 'fi'],
      ['stiklainius', 'glass_jar', 'lt'],
    ],
  ],
  [
    'typos',
    [
      ['toothbrsh', 'small_plastic_object'],
      ['newpsaper', 'printed_paper'],
      ['wine bottel', 'wine_bottle'],
    ],
  ],
  [
    'compounds',
    [
      ['Küchenwaagenbatterie', 'battery', 'de'],
      ['hiking boot box', 'cardboard_packaging'],
      ['shoe box', 'cardboard_packaging'],
    ],
  ],
  [
    'whole questions',
    [
      ['How do I get rid of an old fridge?', 'cooling_appliance'],
      ['Wohin mit alten Batterien?', 'battery', 'de'],
      ['does a mirror go in the glass bin', 'flat_glass'],
    ],
  ],
  [
    'which noun is the thing',
    [
      ['jam jar with a metal lid', 'glass_jar'],
      ['milk and juice cartons', 'drink_carton'],
      ['Sahne-, Milch- und Saftkartons', 'drink_carton', 'de'],
      ['Pizzakarton Altpapier', 'pizza_box', 'de'],
    ],
  ],
  [
    'material',
    [
      ['glass ketchup bottle', 'glass_bottle'],
      ['ketchup bottle (plastic)', 'plastic_bottle'],
      ['metal watering can', 'large_metal_object'],
      ['something wooden', 'small_wood_object'],
    ],
  ],
  [
    'state',
    [
      ['greasy cereal box', 'greasy_cardboard'],
      ['pizza box, not greasy', 'cardboard_packaging'],
      ['empty hairspray', 'empty_aerosol'],
      ['deodorant can, not empty', 'aerosol'],
      ['doll with batteries', 'battery_device'],
      ['doll without batteries', 'small_plastic_object'],
    ],
  ],
  [
    "a language that is neither the interface's nor the region's",
    [
      ['maitotölkki', 'drink_carton'],
      ['where does a tandbørste go', 'small_plastic_object'],
    ],
  ],
])('the matcher understands %s', (_, cases) => {
  test.each(cases)('"%s" is %s', expectSureOfKind);
});

test("a word of two languages is read in the interface's", () => {
  expect([identify('glass', 'sv').itemKey, identify('glass', 'en').itemKey]).toEqual([
    'ice_cream',
    'drinking_glass',
  ]);
});

test('an ambiguous word is unsure and carries alternatives', () => {
  expect(identify('bottle')).toMatchObject({ sure: false, alternatives: { length: 3 } });
});

test('a harmless reading is not sure beside a hazardous one', () => {
  expect(identify('jam jar of white spirit')).toMatchObject({
    sure: false,
    alternatives: [{ itemKey: 'solvent' }],
  });
});

test('a battery that is only mentioned keeps the answer unsure', () => {
  expect(identify('teddy with a battery hatch').sure).toBe(false);
});

test('a pack with unknown contents left is unsure', () => {
  expect(identify('plastic sack, not empty').sure).toBe(false);
});

test('an unknown sort of a substance is unsure', () => {
  expect(identify('xerographic paper')).toMatchObject({ itemKey: 'other_paper', sure: false });
});

test.each(['asdfgh', 'hello world', 'lorem ipsum dolor', '12345', '🙂🙃', 'where is it'])(
  '"%s" is none',
  (text) => {
    expect(identify(text).itemKey).toBe('none');
  },
);

describe('for any text', () => {
  const word = fc.constantFrom(
    'glass',
    'not',
    'empty',
    'with',
    'batteries',
    'can',
    'of',
    'and',
    ',',
    'general waste',
    'Müll',
    'constructor',
  );
  const text = fc
    .array(fc.oneof(word, fc.string({ unit: 'grapheme' })), { maxLength: 12 })
    .map((words) => words.join(' '));
  const holds = (check) => fc.assert(fc.property(text, check), { seed: 1450, numRuns: 500 });

  test('the probabilities are positive and sum to no more than 1', () => {
    holds((typed) => {
      const probabilities = [
        ...matchText(typed, rulebook.textIndex, ruleSetOf('DE-08111')).values(),
      ];
      expect(Math.min(...probabilities)).toBeGreaterThan(0);
      expect(probabilities.reduce((sum, each) => sum + each, 0)).toBeLessThanOrEqual(1);
    });
  });

  test('surrounding space makes no difference', () => {
    holds((typed) => void expect(identify(` ${typed}\n`)).toEqual(identify(typed)));
  });
});
