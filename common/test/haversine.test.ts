import fc from 'fast-check';
import { expect, test } from 'vitest';
import { haversineKm } from '../src/index.ts';

fc.configureGlobal({ seed: 1450 });

const position = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('London is 344 km from Paris', () => {
  expect(haversineKm({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 })).toBeCloseTo(
    343.6,
    0,
  );
});

test('a place is no distance from itself', () => {
  fc.assert(fc.property(position, (a) => haversineKm(a, a) === 0));
});

test('the way back is as long as the way there', () => {
  fc.assert(fc.property(position, position, (a, b) => haversineKm(a, b) === haversineKm(b, a)));
});

test('no place is further than half way round the Earth', () => {
  fc.assert(fc.property(position, position, (a, b) => haversineKm(a, b) <= 20_016));
});

test('a detour is never shorter', () => {
  fc.assert(
    fc.property(
      position,
      position,
      position,
      (a, b, c) => haversineKm(a, c) <= haversineKm(a, b) + haversineKm(b, c) + 0.001,
    ),
  );
});
