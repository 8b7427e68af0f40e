import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createJpeg } from '../support/photos.ts';
import { createReport } from '../support/reports.ts';
import { startTestServer } from '../support/testServer.ts';

const PRIVATE = {
  description: 'zebrawidget',
  latitude: '52.51987',
  postcode: 'LS14DY',
  address: '203.0.113.77',
  'file name': 'holiday.jpg',
};

const server = await startTestServer({ TRUST_PROXY: '1' });
afterAll(server.stop);

beforeAll(async () => {
  const headers = { 'X-Forwarded-For': PRIVATE.address };
  await server.get('/regions/lookup', headers);
  await server.get(`/regions/lookup?lat=${PRIVATE.latitude}&lng=13.4`, headers);
  await server.get(`/regions/postcode/${PRIVATE.postcode}`, headers);
  await server.get(`/regions/postcode/${PRIVATE.postcode}%E0`, headers);
  await server.get(`/mistyped/${PRIVATE.postcode}`, headers);
  await server.get(`/dropoff?lat=${PRIVATE.latitude}&lng=13.4`, headers);
  await server.post('/identify', { text: PRIVATE.description, regionId: 'LT-13' }, headers);
  await server.post('/identify', PRIVATE.description, headers);
  await server.postPhoto(await createJpeg(), { headers });
  await server.post('/feedback', createReport(), headers);
});

test.each(Object.entries(PRIVATE))("the log never holds the caller's %s", (_, secret) => {
  expect(server.logLines.join('\n')).not.toContain(secret);
});

test.each(Object.entries(PRIVATE))("no stored file holds the caller's %s", (_, secret) => {
  const files = readdirSync(server.dataDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  expect(
    files.filter((file) => file.includes(secret) || readFileSync(file).includes(secret)),
  ).toEqual([]);
});

test("the log names a route's pattern", () => {
  expect(server.logLines).toContainEqual(
    expect.stringMatching(/^GET \/regions\/postcode\/:postcode 200 \d+ms$/),
  );
});
