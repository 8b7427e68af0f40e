import { expect, test } from 'vitest';
import { placeItems } from '../../rules/placeItems.ts';

const STREAMS = [
  { id: 'deposit', categoryId: 'deposit', fallbackId: 'metal' },
  { id: 'metal', categoryId: 'recycling', fallbackId: 'residual' },
  { id: 'residual', categoryId: 'general', fallbackId: null },
];
const ROUTES = { deposit: 'shop', metal: 'yellow', residual: 'grey' };

const kindRule = (streamId, distance, exceptions = {}) => ({
  subject: 'kind',
  subjectId: 'drink_can',
  streamId,
  distance,
  exceptions,
});
const itemRule = (streamId, distance) => ({
  ...kindRule(streamId, distance),
  subject: 'item',
  subjectId: 'beer_can',
});

function placeBeerCan(rules, routes = ROUTES, yellowBin = {}) {
  const bins = [{ id: 'shop' }, { id: 'yellow', ...yellowBin }, { id: 'grey' }];
  const region = { streams: STREAMS, bins, binIdByStream: new Map(Object.entries(routes)), rules };
  return placeItems([{ itemKey: 'beer_can', kindId: 'drink_can' }], region)[0];
}

test("within a layer, an item's rule beats its kind's", () => {
  expect(placeBeerCan([kindRule('deposit', 1), itemRule('metal', 1)]).bin.id).toBe('yellow');
});

test("a nearer layer's rule for the kind beats a farther layer's rule for the item", () => {
  expect(placeBeerCan([kindRule('deposit', 0), itemRule('metal', 1)]).bin.id).toBe('shop');
});

test("a stream that is not collected takes its fallback's bin and category", () => {
  expect(placeBeerCan([kindRule('deposit', 1)], { residual: 'grey', metal: null })).toMatchObject({
    bin: { id: 'grey' },
    categoryId: 'general',
  });
});

test('an exception names its own bin', () => {
  expect(placeBeerCan([kindRule('deposit', 1, { no_mark: 'metal' })]).exceptions).toMatchObject([
    { conditionId: 'no_mark', bin: { id: 'yellow' } },
  ]);
});

test('an exception that leads to the same bin is dropped', () => {
  expect(
    placeBeerCan([kindRule('deposit', 1, { no_mark: 'metal' })], { metal: 'yellow' }).exceptions,
  ).toEqual([]);
});

test('a bin that some homes lack adds an exception to its items', () => {
  const { exceptions } = placeBeerCan([kindRule('metal', 1)], ROUTES, {
    unlessConditionId: 'house',
    unlessBinId: 'grey',
  });
  expect(exceptions).toMatchObject([{ conditionId: 'house', bin: { id: 'grey' } }]);
});
