import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createApp } from '../../app.ts';
import { openBundledDatabase, openDatabase } from '../../database/open.ts';
import { getRulesVersion } from '../../models/ruleModel.ts';
import { readSettings } from '../../settings.ts';
import { createEmptyDir, createSeededDataDir } from '../support/dataDir.ts';
import { createJpeg } from '../support/photos.ts';
import { readRecipes } from '../support/recipes.ts';
import { createReport } from '../support/reports.ts';
import { serverForTest } from '../support/serverForTest.ts';

const countReports = (database) =>
  database.prepare('SELECT count(*) FROM feedback_reports').pluck().get();

describe('while a console holds the write lock', () => {
  async function lockedServer() {
    const server = await serverForTest();
    server.maintainer.exec('BEGIN IMMEDIATE');
    return server;
  }

  test('a report waits, without holding up other calls, and is then stored', async () => {
    const server = await lockedServer();
    const reporting = server.post('/feedback', createReport());

    await server.get('/rulesets/LT-13');
    server.maintainer.exec('COMMIT');

    expect([(await reporting).status, countReports(server.maintainer)]).toEqual([201, 1]);
  });

  test('a report that cannot wait longer is not acknowledged', async () => {
    const server = await lockedServer();
    expect(await server.post('/feedback', createReport())).toMatchObject({
      status: 503,
      body: { error: { code: 'busy' } },
    });
  });

  test('a photo is still answered', async () => {
    const server = await lockedServer();
    expect((await server.postPhoto(await createJpeg())).body.itemKey).toBe('glass_jar');
  });
});

describe('when the disk is full', () => {
  /** SQLite's page limit raises the same error as a full disk. Sends reports until past it. */
  async function fillUp() {
    const database = openBundledDatabase();
    database.exec('VACUUM');
    database.pragma('max_page_count = 1');
    const listener = createApp({
      database,
      settings: readSettings({}),
      clock: () => new Date(),
      log: () => {},
    }).listen(0);
    onTestFinished(() => once(listener.close(), 'close'));

    const report = () =>
      fetch(`http://127.0.0.1:${listener.address().port}/feedback`, {
        method: 'POST',
        headers: { 'X-Device-Id': randomUUID(), 'Content-Type': 'application/json' },
        body: JSON.stringify(createReport({ note: 'x'.repeat(200) })),
      });
    return { database, report, responses: await Promise.all(Array.from({ length: 30 }, report)) };
  }

  test('exactly the acknowledged reports are stored', async () => {
    const { database, responses } = await fillUp();
    expect(countReports(database)).toBe(responses.filter(({ ok }) => ok).length);
  });

  test('the error shows nothing of the inside', async () => {
    const { report } = await fillUp();
    expect(await (await report()).json()).toEqual({
      error: { code: 'internal', message: 'Something went wrong on the server.' },
    });
  });

  test('reports are stored again once there is room', async () => {
    const { database, report } = await fillUp();
    database.pragma('max_page_count = 1000000');
    expect((await report()).status).toBe(201);
  });
});

test('a photo that cannot be stored is still answered', async () => {
  const server = await serverForTest();
  rmSync(path.join(server.dataDir, 'uploads'), { recursive: true });
  expect((await server.postPhoto(await createJpeg())).body.itemKey).toBe('glass_jar');
});

describe('a backup that is taken while serving', () => {
  function backUp(server) {
    const dataDir = createEmptyDir();
    const recipe = readRecipes('maintainer.md').get('Take a backup');
    server.maintainer.exec(recipe.replace('backup.db', path.join(dataDir, 'binocle.db')));
    return dataDir;
  }

  test('restores the reports', async () => {
    const server = await serverForTest();
    await server.post('/feedback', createReport());

    const restored = await serverForTest({ DATA_DIR: backUp(server) });

    expect(countReports(restored.maintainer)).toBe(1);
  });

  test('replaces the later rules that a phone holds', async () => {
    const server = await serverForTest({ DATA_DIR: createEmptyDir() });
    const dataDir = backUp(server);
    server.maintainer.exec(`INSERT INTO route_overrides (layer_id, stream_id)
      SELECT id, 'food' FROM regions WHERE country_code = 'CH'`);
    const { version } = (await server.get('/rulesets/CH-ZH')).body;

    const restored = await serverForTest({ DATA_DIR: dataDir });

    expect((await restored.get(`/rulesets/CH-ZH?since=${version}`)).status).toBe(200);
  });
});

test('a restart leaves the rules version alone', () => {
  const dataDir = createSeededDataDir();
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  const versionAtStart = () => {
    const database = openDatabase(dataDir);
    const version = getRulesVersion(database);
    database.close();
    return version;
  };

  expect(versionAtStart()).toBe(versionAtStart());
});
