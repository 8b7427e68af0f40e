import { listBinContents, listDifferences } from '@binocle/common';
import { describe, expect, test } from 'vitest';
import { ruleSetOf } from '../support/bundledRules.ts';

const STUTTGART = 'DE-08111';

const wayOf = (bin) => `${bin.categoryId}, ${bin.requiresDropoff ? 'brought' : 'collected'}`;

/** How each differing item is sorted there and here, by item key. */
function changesBetween(thereId, hereId) {
  const differences = listDifferences(ruleSetOf(thereId), ruleSetOf(hereId));
  return new Map(
    differences.flatMap(({ binThere, binHere, kinds }) =>
      kinds.flat().map(({ itemKey }) => [itemKey, [wayOf(binThere), wayOf(binHere)]]),
    ),
  );
}

describe.each([
  {
    move: 'Stuttgart to Zürich',
    changes: changesBetween(STUTTGART, 'CH-ZH'),
    different: [
      ['milk_carton', 'recycling, collected', 'general, collected'],
      ['yoghurt_pot', 'recycling, collected', 'general, collected'],
      ['food_tin', 'recycling, collected', 'recycling, brought'],
      ['beer_can', 'deposit, brought', 'recycling, brought'],
      ['plastic_water_bottle', 'deposit, brought', 'recycling, brought'],
      ['empty_aerosol', 'recycling, collected', 'hazardous, brought'],
      ['medicine', 'general, collected', 'hazardous, brought'],
    ],
    same: ['newspaper', 'glass_jar', 'nappy', 'battery'],
  },
  {
    move: 'Leeds to Vilnius',
    changes: changesBetween('GB-E08000035', 'LT-13'),
    different: [
      ['banana_peel', 'general, collected', 'food, collected'],
      ['beer_can', 'recycling, collected', 'deposit, brought'],
      ['beer_bottle', 'recycling, collected', 'deposit, brought'],
      ['crisp_packet', 'general, collected', 'recycling, collected'],
      ['garden_waste', 'garden, collected', 'garden, brought'],
      ['soiled_clothes', 'general, collected', 'textiles, brought'],
    ],
    same: ['milk_carton', 'food_tin', 'nappy', 'battery'],
  },
  {
    move: 'Stuttgart to Berlin',
    changes: changesBetween(STUTTGART, 'DE-11000'),
    different: [
      ['toothbrush', 'general, collected', 'recycling, collected'],
      ['plastic_toy', 'general, collected', 'recycling, collected'],
      ['frying_pan', 'dropoff_other, brought', 'recycling, collected'],
      ['medicine', 'general, collected', 'hazardous, brought'],
    ],
    same: ['milk_carton', 'beer_can', 'newspaper', 'nappy'],
  },
])('$move', ({ changes, different, same }) => {
  test.each(different)('%s changes from "%s" to "%s"', (itemKey, there, here) => {
    expect(changes.get(itemKey)).toEqual([there, here]);
  });

  test.each(same)('%s is no difference', (itemKey) => {
    expect(changes.has(itemKey)).toBe(false);
  });
});

test.each([
  ['drinking_glass', 'glass'],
  ['receipt', 'paper'],
  ['plastic_film', 'food'],
  ['small_plastic_object', 'packaging'],
  ['battery', 'general'],
])("%s is a common mistake in Stuttgart's %s bin", (kindId, binId) => {
  const { mistakes } = listBinContents(ruleSetOf(STUTTGART), binId);

  expect(mistakes.map((rule) => rule.kindId)).toContain(kindId);
});
