import { expect, test } from 'vitest';
import { answerForReply, answerForRule, isUnsure, toShareText } from '../src/answer.ts';

const region = { id: 'DE-08111', name: 'Stuttgart' };
const machine = { id: 'deposit', categoryIds: ['deposit'], localName: 'Pfandautomat' };
const sack = { id: 'packaging', categoryIds: ['recycling'], localName: 'Gelber Sack' };
const rubbish = { id: 'rest', categoryIds: ['general'], localName: 'Restmüll' };

const canRule = {
  itemKey: 'beer_can',
  kindId: 'drink_can',
  name: 'Beer can',
  categoryId: 'deposit',
  binId: 'deposit',
  reason: 'You get your money back.',
  tips: ['Do not crush it.'],
  exceptions: [{ when: 'No deposit mark?', categoryId: 'recycling', binId: 'packaging' }],
};

const ruleSet = {
  id: region.id,
  version: 7,
  authority: null,
  bins: [machine, sack, rubbish],
  kinds: [{ id: 'drink_can', material: 'cans' }],
  itemRules: [canRule],
};

function answerFor(itemKey, confidence = 0.9) {
  const reply = {
    itemKey,
    name: 'Named by the server',
    confidence,
    rulesVersion: 8,
    alternatives: [],
  };
  return answerForReply(reply, ruleSet, region, 'No local rule found');
}

test('the rules give the bin, reason and tips, and the reply gives the confidence', () => {
  expect(answerFor('beer_can')).toMatchObject({
    categoryId: 'deposit',
    bin: machine,
    reason: canRule.reason,
    tips: canRule.tips,
    material: 'cans',
    confidence: 0.9,
  });
});

test('an exception carries its whole bin', () => {
  expect(answerFor('beer_can').exceptions).toEqual([
    { when: 'No deposit mark?', categoryId: 'recycling', bin: sack },
  ]);
});

test('an answer records the version of the rules that gave it', () => {
  expect(answerFor('beer_can').rulesVersion).toBe(7);
});

test('an item with no rule goes to general waste', () => {
  expect(answerFor('fuel_cell')).toMatchObject({
    itemName: 'Named by the server',
    categoryId: 'general',
    bin: rubbish,
    reason: 'No local rule found',
  });
});

test('an item with no rule is unsure however sure the model is', () => {
  expect(isUnsure(answerFor('fuel_cell', 1))).toBe(true);
});

test.each([
  [0.599, true],
  [0.6, false],
])('at a confidence of %d, unsure is %s', (confidence, unsure) => {
  expect(isUnsure(answerFor('beer_can', confidence))).toBe(unsure);
});

test('an item that the user picked is sure', () => {
  expect(isUnsure(answerForRule(canRule, ruleSet, region))).toBe(false);
});

test('shared text is the item, bin, region and reason', () => {
  expect(toShareText(answerFor('beer_can'))).toBe(
    'Beer can → Pfandautomat (Stuttgart): You get your money back.',
  );
});
