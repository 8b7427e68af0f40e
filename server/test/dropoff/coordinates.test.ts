import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCoordinate, parsePair } from '../../importers/tables/coordinates.ts';

const SEEDED = { seed: 8, numRuns: 500 };

const locale = fc.constantFrom('en-GB', 'de-DE', 'de-CH', 'sv-SE', 'fi-FI', 'lv-LV');
const decimal = (min, max, places) =>
  fc.integer({ min: min * 10 ** places, max: max * 10 ** places }).map((n) => n / 10 ** places);

test('degrees read back as any locale writes them', () => {
  const degrees = fc.integer({ min: 1, max: 7 }).chain((places) => decimal(-11, 71, places));
  const readsBack = (value, tag) =>
    parseCoordinate(value.toLocaleString(tag, { maximumFractionDigits: 7 })) === value;
  expect(fc.check(fc.property(degrees, locale, readsBack), SEEDED).counterexample).toBeNull();
});

test('metres read back with the thousands marks of any locale', () => {
  const metres = fc.nat(2).chain((places) => decimal(100_000, 7_800_000, places));
  const readsBack = (value, tag) => parseCoordinate(value.toLocaleString(tag)) === value;
  expect(fc.check(fc.property(metres, locale, readsBack), SEEDED).counterexample).toBeNull();
});

test('two coordinates in one cell read back whatever parts them', () => {
  const pair = fc.tuple(decimal(46, 70, 5), decimal(-10, 31, 5));
  const separator = fc.constantFrom(',', ', ', ';', ' ', ' / ');
  const readsBack = (values, between, mark) => {
    const cell = values.map((value) => value.toFixed(5).replace('.', mark)).join(between);
    expect(parsePair(cell)).toEqual(values);
  };
  fc.assert(fc.property(pair, separator, fc.constantFrom('.', ','), readsBack), SEEDED);
});

test('no text gives a coordinate that is not a number', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0199.,; -e°\'"NW()', 'POINT (') });
  const isSound = (cell) => (parsePair(cell) ?? []).every(Number.isFinite);
  expect(fc.check(fc.property(text, isSound), SEEDED).counterexample).toBeNull();
});

test.each([
  ['POINT (16.25 48.5)', [16.25, 48.5]],
  ['SRID=4326;POINT Z (16.25 48.5 171)', [16.25, 48.5]],
  ['POLYGON ((16 48, 17 48, 17 49, 16 48))', [16.5, 48.5]],
  ['{"coordinates": [16.25, 48.5], "type": "Point"}', [16.25, 48.5]],
  ['(48.5, 16.25)', [48.5, 16.25]],
  ['53°30\'00"N 6°15\'00"W', [53.5, -6.25]],
  ['53.5° N, 6.25° W', [53.5, -6.25]],
])('%s is read', (cell, pair) => {
  expect(parsePair(cell)).toEqual(pair);
});

test.each(['', '0, 0', 'POINT EMPTY', '48.5', 'about 48.5, 16.25', '1, 2, 3'])(
  '"%s" is no position',
  (cell) => {
    expect(parsePair(cell)).toBeUndefined();
  },
);
