import { describe, expect, test } from 'vitest';
import { forgetSource } from '../../importers/forgetSource.ts';
import { bankList, bankRows } from './support/files.ts';
import { importerForTest } from './support/importer.ts';

const ROWS = bankRows(20);
const FIRST_ID = '53.80000_-1.55000';

async function mapWithBanks(...args) {
  const importer = importerForTest();
  await importer.run('banks.csv', bankList(ROWS), ...args);
  return importer;
}

describe('importing a file again', () => {
  test('changes nothing if the file is the same', async () => {
    const { run } = await mapWithBanks();
    expect(await run('banks.csv', bankList(ROWS))).toMatchObject({
      added: 0,
      changed: 0,
      removed: 0,
      unchanged: 20,
    });
  });

  test('reports what was added, changed and removed', async () => {
    const { run } = await mapWithBanks();
    const rows = ['Site 1,53.8,-1.55,Glass and cans', ...ROWS.slice(3), 'New,53.7,-1.55,Glass'];
    expect(await run('banks.csv', bankList(rows))).toMatchObject({
      added: 1,
      changed: 1,
      removed: 2,
      unchanged: 17,
    });
  });

  test('takes a site that has gone off the map', async () => {
    const { run, points } = await mapWithBanks();
    await run('next-year/banks.csv', bankList(ROWS.slice(1)));
    expect(points().map(({ id }) => id)).not.toContain(FIRST_ID);
  });

  test('leaves the map as it is if the file is renamed and reordered', async () => {
    const { run, points } = await mapWithBanks();
    const before = points();
    await run('renamed.csv', bankList(ROWS.toReversed()));
    expect(points()).toEqual(before);
  });

  test('keeps the id of a site whose position is corrected', async () => {
    const { run, points } = await mapWithBanks();
    await run('banks.csv', bankList(['Site 1,53.7994,-1.55,Glass', ...ROWS.slice(1)]));
    expect(points()[0]).toMatchObject({ id: FIRST_ID, lat: 53.7994 });
  });

  test('keeps the credit if none is given', async () => {
    const { run, points } = await mapWithBanks('--credit', 'Leeds City Council');
    await run('banks.csv', bankList(['New,53.7,-1.55,Glass', ...ROWS]));
    expect(new Set(points().map(({ credit }) => credit))).toEqual(new Set(['Leeds City Council']));
  });

  test('writes nothing in a dry run', async () => {
    const { run, points } = await mapWithBanks();
    const before = points();
    await run('banks.csv', bankList(['New,53.7,-1.55,Glass', ...ROWS.slice(1)]), '--dry-run');
    expect(points()).toEqual(before);
  });
});

describe('a console edit', () => {
  test('wins in the field that it sets, while the others follow the file', async () => {
    const { run, points, database } = await mapWithBanks();
    database.exec(`INSERT INTO dropoff_overrides (id, name) VALUES ('${FIRST_ID}', 'Ours')`);
    await run('banks.csv', bankList(['Theirs,53.8,-1.55,Paper', ...ROWS.slice(1)]));
    expect(points()[0]).toMatchObject({ name: 'Ours', materials: 'paper' });
  });

  test('keeps its point on the map when the file drops it', async () => {
    const { run, points, database } = await mapWithBanks();
    database.exec(`INSERT INTO dropoff_overrides (id, name) VALUES ('${FIRST_ID}', 'Ours')`);
    await run('banks.csv', bankList(ROWS.slice(1)));
    expect(points()[0]).toMatchObject({ name: 'Ours', materials: 'glass' });
  });

  test('keeps a removed site away when it is dropped and later listed by another file', async () => {
    const { run, points, database } = await mapWithBanks();
    database.exec(`INSERT INTO dropoff_overrides (id, removed) VALUES ('${FIRST_ID}', 1)`);
    await run('banks.csv', bankList(ROWS.slice(1)));
    await run('other.csv', bankList(['Back again,53.8001,-1.5501,Glass']));
    expect(points()).toHaveLength(19);
  });
});

describe('an incomplete file', () => {
  test.each([
    ['has lost half of its rows', bankList(ROWS.slice(0, 10))],
    ['ends within its last row', bankList(ROWS).slice(0, -9)],
    ['ends within the last cell of a row', bankList(ROWS.slice(0, 18)).slice(0, -2)],
  ])('removes nothing if it %s', async (_how, content) => {
    const { run, points } = await mapWithBanks();
    const before = points();
    await run('banks.csv', content);
    expect(points()).toEqual(before);
  });

  test('is believed with --prune', async () => {
    const { run, points } = await mapWithBanks();
    await run('banks.csv', bankList(ROWS.slice(0, 10)), '--prune');
    expect(points()).toHaveLength(10);
  });

  test('changes nothing if it is refused', async () => {
    const { run, points } = await mapWithBanks();
    await expect(run('banks.csv', bankList([]), '--prune')).rejects.toThrow('no records');
    expect(points()).toHaveLength(20);
  });
});

describe('another source', () => {
  test("with the same file name removes none of the first one's points", async () => {
    const { run, points } = await mapWithBanks();
    await run('banks.csv', bankList(bankRows(200, { lat: 51.4, lng: -0.1 })), '--prune');
    expect(points()).toHaveLength(220);
  });

  test('with the same file name and sites adds its containers to them', async () => {
    const { run, points } = await mapWithBanks();
    await run('charity/banks.csv', bankList(bankRows(20, { takes: 'Clothes' })));
    expect(points()[0]).toMatchObject({ materials: 'glass|clothes' });
  });

  test('shares the pin of a site that both list, with both credits', async () => {
    const { run, points } = await mapWithBanks('--credit', 'Council');
    await run('charity.csv', bankList([',53.7999,-1.5501,Clothes']), '--credit', 'Charity');
    expect(points()[0]).toMatchObject({
      id: FIRST_ID,
      name: 'Site 1',
      lat: 53.8,
      categories: 'glass|textiles',
      credit: 'Charity; Council',
    });
  });

  test('leaves no trace once it is forgotten', async () => {
    const { run, points, database } = await mapWithBanks();
    const before = points();
    await run('charity.csv', bankList(bankRows(30, { takes: 'Clothes' })));
    await forgetSource(database, 'charity.csv', { dryRun: false });
    expect(points()).toEqual(before);
  });

  test('is the same source if --source says so', async () => {
    const { run } = await mapWithBanks();
    const report = await run('2028.csv', bankList(ROWS.slice(1)), '--source', 'banks.csv');
    expect(report).toMatchObject({ removed: 1, unchanged: 19 });
  });
});

test('forgetting an unknown source lists the known ones', async () => {
  const { database } = await mapWithBanks();
  await expect(forgetSource(database, 'bank', { dryRun: false })).rejects.toThrow('"banks.csv"');
});
