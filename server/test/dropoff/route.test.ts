import { CATEGORY_IDS, dropOffPointSchema, haversineKm, MAX_DROPOFF_POINTS } from '@binocle/common';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { prepareNearestPoints } from '../../models/dropOffModel.ts';
import { serverForTest } from '../support/serverForTest.ts';
import { bankList, bankRows } from './support/files.ts';
import { importerForTest } from './support/importer.ts';

const LEEDS = '/dropoff?lat=53.8&lng=-1.55';

async function serverWith(rows, ...args) {
  const server = await serverForTest();
  await importerForTest(server.dataDir).run('banks.csv', bankList(rows), ...args);
  return server;
}

const names = ({ body }) => body.map(({ name }) => name);

test('a new server has no points', async () => {
  const server = await serverForTest();
  expect((await server.get(LEEDS)).body).toEqual([]);
});

test('a point imported while the server runs is served with its materials and credit', async () => {
  const server = await serverWith(bankRows(1), '--credit', 'Leeds City Council');
  const [point] = (await server.get(LEEDS)).body;
  expect(dropOffPointSchema.strict().parse(point)).toEqual({
    id: '53.80000_-1.55000',
    name: 'Site 1',
    lat: 53.8,
    lng: -1.55,
    categories: ['glass'],
    materials: ['glass'],
    source: 'curated',
    openingHours: null,
    credit: 'Leeds City Council',
  });
});

test('points come nearest first', async () => {
  const server = await serverWith(['Far,53.75,-1.55,Glass', 'Near,53.81,-1.55,Glass']);
  expect(names(await server.get(LEEDS))).toEqual(['Near', 'Far']);
});

test.each([
  ['', ['Bank at 9.9 km']],
  ['&radius=25', ['Bank at 9.9 km', 'In the corner of the box', 'Bank at 24.9 km']],
])('the search "%s" covers a circle of that radius', async (radius, expected) => {
  const server = await serverWith([
    'Bank at 9.9 km,53.889,-1.55,Glass',
    'In the corner of the box,53.87,-1.43,Glass',
    'Bank at 24.9 km,54.024,-1.55,Glass',
    'Bank at 25.1 km,54.026,-1.55,Glass',
  ]);
  expect(names(await server.get(LEEDS + radius))).toEqual(expected);
});

test('a category leaves out the points that do not have it', async () => {
  const server = await serverWith(['Bank,53.8,-1.55,Glass', 'Both,53.81,-1.55,Glass and clothes']);
  expect(names(await server.get(`${LEEDS}&category=textiles`))).toEqual(['Both']);
});

test("no category's id is part of another's, which the filter relies on", () => {
  const nested = CATEGORY_IDS.filter((id) =>
    CATEGORY_IDS.some((other) => other !== id && other.includes(id)),
  );
  expect(nested).toEqual([]);
});

test('only curated points are served', async () => {
  const server = await serverForTest();
  server.maintainer.exec(`INSERT INTO dropoff_overrides (name, lat, lng, categories, source)
    VALUES ('Ours', 53.8, -1.55, 'glass', 'curated'), ('Theirs', 53.8, -1.55, 'glass', 'places')`);
  expect(names(await server.get(LEEDS))).toEqual(['Ours']);
});

test('points are served while another connection holds the write lock', async () => {
  const server = await serverWith(bankRows(1));
  server.maintainer.exec('BEGIN IMMEDIATE');
  expect(names(await server.get(LEEDS))).toEqual(['Site 1']);
});

test('a search at the pole finds nothing', async () => {
  const server = await serverWith(bankRows(1));
  expect((await server.get('/dropoff?lat=90&lng=180')).body).toEqual([]);
});

test.each([
  '/dropoff?lat=91&lng=0',
  '/dropoff?lat=53.8',
  `${LEEDS}&radius=25.1`,
  `${LEEDS}&radius=0`,
  `${LEEDS}&category=bottles`,
  `${LEEDS}&lat=53.9`,
])('%s is refused', async (route) => {
  const server = await serverForTest();
  expect((await server.get(route)).status).toBe(400);
});

test('in a crowded northern town the reply is the nearest thousand by haversine', () => {
  const { database } = importerForTest();
  const degrees = (from, span) => fc.noBias(fc.nat(1e6)).map((step) => from + (span * step) / 1e6);
  const position = fc.record({ lat: degrees(67.7, 0.3), lng: degrees(19.8, 0.8) });
  const points = fc.sample(position, { numRuns: 4000, seed: 8 });
  const add = database.prepare(
    "INSERT INTO dropoff_overrides (lat, lng, categories) VALUES (?, ?, 'glass')",
  );
  database.transaction(() => points.forEach(({ lat, lng }) => add.run(lat, lng)))();

  const matchesFullSearch = (centre, radius) => {
    const distances = (some) => some.map((point) => haversineKm(centre, point));
    const nearest = distances(points)
      .filter((km) => km <= radius)
      .sort((a, b) => a - b)
      .slice(0, MAX_DROPOFF_POINTS);
    expect(distances(prepareNearestPoints(database)({ ...centre, radius }))).toEqual(nearest);
  };
  fc.assert(fc.property(position, fc.constantFrom(2, 10, 25), matchesFullSearch), {
    seed: 8,
    numRuns: 40,
  });
});
