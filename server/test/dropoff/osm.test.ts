import { describe, expect, test } from 'vitest';
import { collection, feature } from './support/files.ts';
import { importOnce, sitesOf } from './support/importer.ts';
import { encodePbf } from './support/osmPbf.ts';

const BANK = { amenity: 'recycling', 'recycling:glass_bottles': 'yes' };
const CENTRE = { amenity: 'recycling', recycling_type: 'centre' };
const CORNERS = [
  { id: 1, lat: 51.34, lon: 12.37 },
  { id: 2, lat: 51.342, lon: 12.374 },
];
const MIDDLE = { lat: 51.341, lng: 12.372 };

const node = (id, tags) => ({ type: 'node', id, lat: 51.3 + id / 1000, lon: 12.37, tags });

describe('tags', () => {
  test.each([
    [{ ...BANK, 'recycling:glass': 'no' }, ['glass'], ['glass']],
    [{ amenity: 'recycling', 'recycling:batteries': 'Yes' }, ['hazardous'], ['batteries']],
    [{ amenity: 'vending_machine', vending: 'drinks;bottle_return' }, ['deposit'], ['deposit']],
    [{ ...CENTRE, 'recycling:green_waste': 'yes' }, ['garden', 'dropoff_other'], ['garden']],
    [CENTRE, ['hazardous', 'textiles', 'electrical', 'dropoff_other'], []],
  ])('%o give %o', async (tags, categories, materials) => {
    expect(await sitesOf('osm.json', { elements: [node(1, tags)] })).toMatchObject([
      { categories, materials },
    ]);
  });

  test.each([
    [{ ...BANK, access: 'private' }, 'private'],
    [{ amenity: 'recycling' }, 'silent'],
  ])('%o are skipped as %s', async (tags, reason) => {
    const { skipped } = await importOnce('osm.json', { elements: [node(1, BANK), node(2, tags)] });
    expect(skipped).toEqual([{ label: 'node/2', reason }]);
  });

  test('of litter bins alone are refused', async () => {
    const elements = [node(1, { amenity: 'waste_basket' })];
    await expect(importOnce('osm.json', { elements })).rejects.toThrow('amenity=recycling');
  });

  test("keep OpenStreetMap's credit whatever --credit says", async () => {
    const sites = await sitesOf('osm.json', { elements: [node(1, BANK)] }, '--credit', 'Us');
    expect(sites).toMatchObject([{ credit: '© OpenStreetMap contributors' }]);
  });
});

describe('an Overpass reply', () => {
  test.each([
    ['a centre', [{ center: { lat: 51.341, lon: 12.372 } }]],
    ['bounds', [{ bounds: { minlat: 51.34, minlon: 12.37, maxlat: 51.342, maxlon: 12.374 } }]],
    ['nodes', [{ nodes: [1, 2, 1] }, ...CORNERS.map((corner) => ({ type: 'node', ...corner }))]],
  ])('places a way that has %s', async (_what, [outline, ...nodes]) => {
    const elements = [{ type: 'way', id: 1, tags: CENTRE, ...outline }, ...nodes];
    expect(await sitesOf('osm.json', { elements })).toMatchObject([MIDDLE]);
  });

  test('is refused if the query timed out', async () => {
    const reply = { elements: [node(1, BANK)], remark: 'runtime error: Query timed out' };
    await expect(importOnce('osm.json', reply)).rejects.toThrow('did not finish');
  });
});

test('GeoJSON with OpenStreetMap tags is read by them', async () => {
  const ring = [...CORNERS, CORNERS[0]].map(({ lat, lon }) => [lon, lat]);
  const file = collection(
    feature([ring], { '@id': 'way/1', ...BANK }, 'Polygon'),
    feature([12.38, 51.35], { '@id': 'node/2', amenity: 'waste_basket' }),
  );
  expect(await sitesOf('export.geojson', file)).toMatchObject([
    { ...MIDDLE, materials: ['glass'], credit: '© OpenStreetMap contributors' },
  ]);
});

describe('an extract', () => {
  test('gives its tagged nodes', async () => {
    const tags = { ...BANK, name: 'Südplatz', opening_hours: '24/7' };
    const extract = encodePbf([{ nodes: [...CORNERS, node(3, tags)] }]);
    expect(await sitesOf('city.osm.pbf', extract)).toMatchObject([
      { name: 'Südplatz', lat: 51.303, openingHours: '24/7' },
    ]);
  });

  test('places a way in the middle of its nodes', async () => {
    const extract = encodePbf([
      { nodes: CORNERS },
      { ways: [{ id: 1, refs: [1, 2], tags: CENTRE }] },
    ]);
    expect(await sitesOf('city.osm.pbf', extract)).toMatchObject([MIDDLE]);
  });

  test('places a relation in the middle of its ways', async () => {
    const extract = encodePbf([
      { nodes: CORNERS },
      { ways: [{ id: 7, refs: [1, 2] }] },
      { relations: [{ id: 1, ways: [7], tags: CENTRE }] },
    ]);
    expect(await sitesOf('city.osm.pbf', extract)).toMatchObject([MIDDLE]);
  });

  test.each([
    ['cut off', (bytes) => bytes.subarray(0, -10)],
    ['damaged', (bytes) => bytes.fill(0xff, bytes.length - 30)],
  ])('is refused if it is %s', async (_how, spoil) => {
    const extract = encodePbf([{ nodes: [node(1, BANK)] }, { nodes: [node(2, BANK)] }]);
    await expect(importOnce('city.osm.pbf', spoil(extract))).rejects.toThrow('cut off or damaged');
  });
});
