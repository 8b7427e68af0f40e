import { acceptanceOfItem, categoriesToSearch } from '../../utils/dropOffMatch.ts';
import { usualPlaceFor } from '../../utils/usualPlace.ts';

const item = (categoryId, material, binCategoryId = categoryId) => ({
  categoryId,
  material,
  bin: { categoryId: binCategoryId },
});

const ITEMS = {
  paint: item('hazardous', 'paint'),
  medicine: item('hazardous', 'medicines'),
  asbestos: item('hazardous', null),
  'an aerosol that counts as hazardous': item('hazardous', 'cans'),
  'a deposit bottle': item('deposit', 'glass'),
  'a jar': item('glass', 'glass'),
  'a jar that is brought to a centre': item('glass', 'glass', 'dropoff_other'),
  'foam that is brought to a centre': item('dropoff_other', 'plastic'),
  'a carton that counts as paper': item('paper', 'drink_cartons'),
};

const POINTS = {
  'a battery box': { categories: ['hazardous'], materials: ['batteries'] },
  'a can bank with a battery box': {
    categories: ['recycling', 'hazardous'],
    materials: ['cans', 'batteries'],
  },
  'a paint depot': { categories: ['hazardous'], materials: ['paint', 'chemicals'] },
  'a bottle bank': { categories: ['glass'], materials: ['glass'] },
  'a return machine': { categories: ['deposit'], materials: ['deposit'] },
  'a packaging station': { categories: ['recycling', 'glass', 'paper'], materials: [] },
  'a paper and carton bank': {
    categories: ['recycling', 'paper'],
    materials: ['paper', 'drink_cartons'],
  },
  'a cooking oil drum': { categories: ['dropoff_other'], materials: ['cooking_oil'] },
  'a centre that lists nothing': { categories: ['hazardous', 'dropoff_other'], materials: [] },
};

test.each([
  ['paint', 'a paint depot', 'yes'],
  ['paint', 'a battery box', 'no'],
  ['paint', 'a centre that lists nothing', 'unknown'],
  ['asbestos', 'a battery box', 'no'],
  ['asbestos', 'a paint depot', 'unknown'],
  ['an aerosol that counts as hazardous', 'a can bank with a battery box', 'no'],
  ['a deposit bottle', 'a return machine', 'yes'],
  ['a deposit bottle', 'a bottle bank', 'no'],
  ['a deposit bottle', 'a centre that lists nothing', 'no'],
  ['a jar', 'a packaging station', 'yes'],
  ['a jar that is brought to a centre', 'a centre that lists nothing', 'unknown'],
  ['a jar that is brought to a centre', 'a cooking oil drum', 'no'],
  ['foam that is brought to a centre', 'a packaging station', 'no'],
  ['foam that is brought to a centre', 'a cooking oil drum', 'no'],
  ['a carton that counts as paper', 'a paper and carton bank', 'unknown'],
])('for %s, %s is a "%s"', (itemName, pointName, acceptance) => {
  expect(acceptanceOfItem(POINTS[pointName], ITEMS[itemName])).toBe(acceptance);
});

test('an item is looked for under its category, its bin’s and that of recycling centres', () => {
  expect(categoriesToSearch(item('paper', 'paper', 'recycling'))).toEqual([
    'paper',
    'recycling',
    'dropoff_other',
  ]);
});

test.each([
  ['medicine', 'medicines'],
  ['paint', 'hazardous'],
  ['asbestos', 'askFirst'],
  ['a deposit bottle', 'deposit'],
  ['a jar that is brought to a centre', 'centre'],
])('with no point near, %s gets the advice "%s"', (itemName, advice) => {
  expect(usualPlaceFor(ITEMS[itemName].categoryId, ITEMS[itemName])).toBe(advice);
});
