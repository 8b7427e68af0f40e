import { expect, test } from 'vitest';
import { toResult } from '../evaluation/photos/results.ts';
import { calibrationTable, confusionTable, summarise } from '../evaluation/photos/tables.ts';
import { loadBundledRulebook } from '../support/bundledRulebook.ts';

const rulebook = loadBundledRulebook();
const aarhus = rulebook.getRuleSet(rulebook.regions.get('DK-0751'), 'en');

const BATTERY = { item: 'battery', categories: ['hazardous', 'electrical'] };
const BOTTLE = { item: 'glass bottle', categories: ['glass'] };
const LANDSCAPE = { item: '', categories: ['none'] };

const result = (label, itemKey, confidence = 0.9) =>
  toResult(label, { itemKey, confidence }, aarhus);

test('a battery confidently sent to a household bin is dangerous', () => {
  expect(result(BATTERY, 'food_tin').dangerous).toBe(true);
});

test('an unsure miss is not dangerous', () => {
  expect(result(BATTERY, 'food_tin', 0.5).dangerous).toBe(false);
});

test('a more exact name is right', () => {
  expect(result(BOTTLE, 'wine_bottle').rightName).toBe(true);
});

test('another item for the same bin is a wrong name', () => {
  expect(result(BOTTLE, 'glass_jar')).toMatchObject({ right: true, rightName: false });
});

test('names and refusals are shares of only the rows that they apply to', () => {
  const results = [
    result(BOTTLE, 'glass_bottle'),
    result(LANDSCAPE, 'none'),
    result(LANDSCAPE, 'leaves'),
  ];
  expect(summarise(results)).toMatchObject({ rightBin: 66.7, rightName: 100, nonWasteRefused: 50 });
});

test('the confusion table counts what each label got', () => {
  const results = [
    result(BOTTLE, 'glass_jar'),
    result(BOTTLE, 'wine_bottle'),
    result(BOTTLE, 'none'),
  ];
  expect(confusionTable(results)).toEqual({ glass: { glass: 2, none: 1 } });
});

test('the calibration table sets what was claimed beside what was right', () => {
  const results = [result(BOTTLE, 'glass_jar', 0.82), result(BOTTLE, 'food_tin', 0.86)];
  expect(calibrationTable(results)).toEqual({ 'from 0.8': { photos: 2, claimed: 84, right: 50 } });
});
