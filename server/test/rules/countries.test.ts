import { expect, test } from 'vitest';
import { placeOf } from '../support/bundledRules.ts';

test.each([
  ['AT-9', 'recycling', 'general', 'deposit'],
  ['CH-ZH', 'general', 'general', 'recycling'],
  ['DE-08111', 'recycling', 'general', 'deposit'],
  ['DE-11000', 'recycling', 'recycling', 'deposit'],
  ['DK-0751', 'recycling', 'recycling', 'deposit'],
  ['EE-0784', 'recycling', 'general', 'deposit'],
  ['FI-hsy', 'paper', 'general', 'deposit'],
  ['GB-E08000035', 'recycling', 'general', 'recycling'],
  ['GB-E08000007', 'paper', 'general', 'recycling'],
  ['IE-D-CITY', 'recycling', 'general', 'deposit'],
  ['LT-13', 'recycling', 'general', 'deposit'],
  ['LV-0001000', 'recycling', 'general', 'deposit'],
  ['LV-0052000', 'general', 'general', 'deposit'],
  ['SE-0180', 'paper', 'general', 'deposit'],
])('in %s a milk carton is %s, a toothbrush %s and a beer can %s', (regionId, ...categories) => {
  const places = ['milk_carton', 'toothbrush', 'beer_can'].map((item) => placeOf(regionId, item));
  expect(places.map(({ categoryId }) => categoryId)).toEqual(categories);
});

test.each([
  ['DE-08111', 'Gelber Sack'],
  ['DE-11000', 'Wertstofftonne'],
  ['CH-ZH', 'Kehricht'],
  ['CH-VD', 'Sac taxé'],
  ['DK-0751', 'Mad- og drikkekartoner'],
  ['GB-E08000035', 'Green bin'],
  ['SE-0180', 'Pappersförpackningar'],
])("in %s a milk carton's bin is called %s", (regionId, localName) => {
  expect(placeOf(regionId, 'milk_carton').bin.localName).toBe(localName);
});

test('a deposit answer says where a can with no mark goes', () => {
  expect(placeOf('DE-08111', 'beer_can').exceptions[0]).toMatchObject({
    when: 'No deposit mark?',
    categoryId: 'recycling',
  });
});

test('Lithuanian paper says where it goes at a house', () => {
  expect(placeOf('LT-13', 'cardboard_box').exceptions).toMatchObject([
    { when: 'Live in a house with its own bins?', categoryId: 'paper' },
  ]);
});

test('glass is collected in Leeds and brought in Stuttgart', () => {
  const brought = ['GB-E08000035', 'DE-08111'].map(
    (regionId) => placeOf(regionId, 'glass_jar').bin.requiresDropoff,
  );
  expect(brought).toEqual([false, true]);
});
