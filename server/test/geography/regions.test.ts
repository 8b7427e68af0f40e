import { afterAll, expect, test } from 'vitest';
import { openBundledDatabase } from '../../database/open.ts';
import { findRegionId } from '../../geography/locate.ts';
import { getRegionLanguage, listRegions } from '../../models/regionModel.ts';

const database = openBundledDatabase();
afterAll(() => database.close());

const regions = listRegions(database);

const idsCalled = (alias) =>
  regions.filter(({ aliases }) => aliases.includes(alias)).map(({ id }) => id);

test('each of the 1,450 centroids lies in its own region', () => {
  const found = regions.map((region) =>
    findRegionId({ lat: region.centroidLat, lng: region.centroidLng }),
  );

  expect(found).toHaveLength(1450);
  expect(found).toEqual(regions.map(({ id }) => id));
});

test('every centroid lies inside its box', () => {
  const strays = regions.filter(
    ({ centroidLat: lat, centroidLng: lng, bbox: [west, south, east, north] }) =>
      lng <= west || lng >= east || lat <= south || lat >= north,
  );

  expect(strays).toEqual([]);
});

test.each([
  ['Munich', 'DE-09162'],
  ['Miunchenas', 'DE-09162'],
  ['Geneva', 'CH-GE'],
  ['Genf', 'CH-GE'],
  ['Copenhagen', 'DK-0101'],
  ['Köpenhamn', 'DK-0101'],
  ['Vilnius', 'LT-13'],
  ['Cēsis', 'LV-0026000'],
  ['Caerdydd', 'GB-W06000015'],
])('%s is another name for %s', (name, regionId) => {
  expect(idsCalled(name)).toEqual([regionId]);
});

test.each([
  ['Espoo', 'FI-hsy'],
  ['Esbo', 'FI-hsy'],
  ['Sindelfingen', 'DE-08115'],
  ['Hanau', 'DE-06435'],
  ['Harrogate', 'GB-E06000065'],
  ['Visby', 'SE-0980'],
  ['Lugano', 'CH-TI'],
])('the town of %s leads to %s', (town, regionId) => {
  expect(idsCalled(town)).toEqual([regionId]);
});

test('London names the City and the 32 boroughs', () => {
  expect(idsCalled('London')).toEqual(Array(33).fill(expect.stringMatching(/^GB-E09/)));
});

test.each([
  ['CH-ZH', 'de'],
  ['CH-GE', null],
  ['CH-TI', null],
  ['FI-aland', 'sv'],
])('the local language of %s is %s', (regionId, language) => {
  expect(getRegionLanguage(database, regionId)).toBe(language);
});
