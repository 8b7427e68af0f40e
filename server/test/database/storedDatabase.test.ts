import { readFileSync } from 'node:fs';
import path from 'node:path';
import { findRule, getBin } from '@binocle/common';
import Sqlite from 'better-sqlite3';
import { afterAll, describe, expect, test } from 'vitest';
import { createEmptyDir } from '../support/dataDir.ts';
import { startTestServer } from '../support/testServer.ts';

describe("a database of the first release's format", async () => {
  const dataDir = createEmptyDir();
  const dump = readFileSync(new URL('../fixtures/database-7.sql', import.meta.url), 'utf8');
  new Sqlite(path.join(dataDir, 'binocle.db')).exec(dump).close();
  const server = await startTestServer({ DATA_DIR: dataDir });
  afterAll(server.stop);
  const ruleSet = (await server.get('/rulesets/DE-08111')).body;

  test('keeps an edited bin', () => {
    expect(getBin(ruleSet, 'paper').localName).toBe('Papiertonne');
  });

  test('keeps an edited authority', () => {
    expect(ruleSet.authority.name).toBe('Abfallamt');
  });

  test.each([
    ['an ended collection', 'banana_peel', { categoryId: 'general' }],
    ['an edited rule', 'pizza_box', { categoryId: 'general' }],
    ['an added item', 'theremin', { name: 'Theremin' }],
    ['an added tip', 'glass_jar', { tips: expect.arrayContaining(['Keep it for home-made jam.']) }],
  ])('keeps %s', (_, itemKey, rule) => {
    expect(findRule(ruleSet, itemKey)).toMatchObject(rule);
  });

  test('keeps an imported point and its edit', async () => {
    expect((await server.get('/dropoff?lat=53.8&lng=-1.55')).body).toMatchObject([
      { name: 'Site 1', openingHours: 'Mo-Sa 08:00-20:00' },
    ]);
  });

  test('keeps a report', () => {
    const notes = server.maintainer.prepare('SELECT note FROM feedback_reports').pluck().all();
    expect(notes).toEqual(['It is paper here.']);
  });
});
