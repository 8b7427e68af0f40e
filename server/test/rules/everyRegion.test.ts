import { HARMFUL_CATEGORY_IDS } from '@binocle/common';
import { expect, test } from 'vitest';
import { listInheritedFaults } from '../../models/bundledModel.ts';
import { bundledDatabase, rulebook, ruleSetOf } from '../support/bundledRules.ts';

// vocabulary.test.ts shows that every language has the sentences that English has.

const HARMFUL_KINDS = [
  'battery',
  'vehicle_battery',
  'vape',
  'battery_device',
  'small_appliance',
  'large_appliance',
  'cooling_appliance',
  'electronics',
  'cable',
  'led_bulb',
  'fluorescent_lamp',
  'chemical',
  'paint',
  'motor_oil',
  'mercury',
  'explosive',
  'asbestos',
];

const { items, sentences } = rulebook.vocabulary;

/** Every different answer that some region gives, each with the first region that gives it. */
const answers = new Map();
const summaries = [...rulebook.regions.keys()].map((regionId) => {
  const { bins, itemRules, coverage } = ruleSetOf(regionId);
  const brought = new Set(bins.filter((bin) => bin.requiresDropoff).map((bin) => bin.id));
  for (const rule of itemRules) {
    const isBrought = [rule, ...rule.exceptions].every(({ binId }) => brought.has(binId));
    const key = `${rule.itemKey} ${rule.categoryId} ${isBrought}`;
    answers.set(key, answers.get(key) ?? { ...rule, regionId, isBrought });
  }
  return { regionId, coverage, itemCount: itemRules.length };
});

const answersWhere = (isFaulty) =>
  [...answers.values()]
    .filter(isFaulty)
    .map(
      ({ regionId, itemKey, kindId, categoryId }) =>
        `${regionId}: ${itemKey} (${kindId}) in ${categoryId}`,
    );
const localRegions = summaries
  .filter(({ coverage }) => coverage === 'local')
  .map(({ regionId }) => regionId);

test('the bundled data names nothing that does not exist', () => {
  expect(listInheritedFaults(bundledDatabase)).toEqual([]);
});

test('every layer is in the chain of some region', () => {
  const unused = 'SELECT id FROM layers EXCEPT SELECT layer_id FROM chains JOIN regions USING (id)';
  expect(bundledDatabase.prepare(unused).all()).toEqual([]);
});

test('every item has a bin in every region', () => {
  expect(summaries.filter(({ itemCount }) => itemCount !== items.length)).toEqual([]);
});

test('every answer has a reason written for its kind and category', () => {
  expect(
    answersWhere(
      ({ kindId, categoryId, reason }) =>
        reason !== sentences.en.get(`reason.${kindId}.${categoryId}`),
    ),
  ).toEqual([]);
});

test('every answer has a tip', () => {
  expect(answersWhere(({ tips }) => tips.length === 0 || tips.includes(''))).toEqual([]);
});

test('no battery, vape, electrical item or toxic chemical goes in a household bin', () => {
  const isSafe = ({ categoryId, isBrought }) =>
    isBrought && HARMFUL_CATEGORY_IDS.includes(categoryId);
  expect(
    answersWhere((answer) => HARMFUL_KINDS.includes(answer.kindId) && !isSafe(answer)),
  ).toEqual([]);
});

test('at least 600 regions have local rules', () => {
  expect(localRegions.length).toBeGreaterThanOrEqual(600);
});

test('no region is local without a source from below its country', () => {
  const sourced = bundledDatabase
    .prepare(
      'SELECT region_id FROM region_bins WHERE source_url IS NOT NULL AND layer_id NOT IN (SELECT code FROM countries)',
    )
    .pluck()
    .all();
  expect(localRegions.filter((regionId) => !sourced.includes(regionId))).toEqual([]);
});
