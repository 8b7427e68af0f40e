import { haversineKm } from '@binocle/common';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeSites } from '../../importers/mergeSites.ts';
import { SAME_SITE_KM } from '../../importers/neighbours.ts';
import { asCentre, TAKES_NOTHING, takesMaterials } from '../../importers/site.ts';

const SEEDED = { seed: 8 };

function container(metresNorth, material, details = {}) {
  const position = { lat: 53.8 + metresNorth / 111_195, lng: -1.55 };
  return {
    name: '',
    ...position,
    ...takesMaterials([material]),
    openingHours: null,
    credit: null,
    ...details,
  };
}

const street = fc.array(
  fc
    .tuple(fc.nat(150), fc.constantFrom('glass', 'paper', 'clothes'), fc.constantFrom('', 'A', 'B'))
    .map(([metres, material, name]) => container(metres, material, { name })),
);

const within = (sites, centre) => sites.filter((site) => haversineKm(site, centre) <= SAME_SITE_KM);

test('containers that stand together become one site', () => {
  const sites = mergeSites([container(0, 'glass'), container(10, 'clothes', { name: 'Library' })]);
  expect(sites).toMatchObject([{ name: 'Library', materials: ['glass', 'clothes'] }]);
});

test('a battery box at the gate gives a centre neither its materials nor its hours', () => {
  const centre = container(0, 'glass', asCentre(TAKES_NOTHING));
  const box = container(10, 'batteries', { openingHours: '24/7' });
  expect(mergeSites([box, centre])).toEqual([centre]);
});

test('the order of the rows makes no difference', () => {
  const isOrderless = (containers) => {
    expect(mergeSites(containers.toReversed())).toEqual(mergeSites(containers));
  };
  fc.assert(fc.property(street, isOrderless), SEEDED);
});

test("every container's material is found at a pin beside it", () => {
  const losesNothing = (containers) => {
    const sites = mergeSites(containers);
    const isServed = (one) =>
      within(sites, one).some((site) => site.materials.includes(one.materials[0]));
    expect(containers.filter(isServed)).toEqual(containers);
  };
  fc.assert(fc.property(street, losesNothing), SEEDED);
});

test('no two pins overlap', () => {
  const keepsApart = (containers) => {
    const sites = mergeSites(containers);
    expect(sites.flatMap((site) => within(sites, site))).toEqual(sites);
  };
  fc.assert(fc.property(street, keepsApart), SEEDED);
});
