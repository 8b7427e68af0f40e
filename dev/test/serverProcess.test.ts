import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer, request } from 'node:http';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startProductionServer } from '../support/productionServer.ts';
import { createSeededDataDir } from '../../server/test/support/dataDir.ts';
import { createReport } from '../../server/test/support/reports.ts';
import { serverForTest } from '../../server/test/support/serverForTest.ts';

const JSON_TYPE = { 'Content-Type': 'application/json' };

const emptyHub = createServer((_request, response) => response.writeHead(404).end()).listen(0);
afterAll(() => emptyHub.close());

async function startWithoutModel() {
  const dataDir = createSeededDataDir();
  const server = await startProductionServer({
    DATA_DIR: dataDir,
    MODEL_DIR: dataDir,
    HF_ENDPOINT: `http://127.0.0.1:${emptyHub.address().port}`,
  });
  onTestFinished(async () => {
    await server.stop();
    rmSync(dataDir, { recursive: true, force: true });
  });
  return server;
}

test('SIGTERM lets a request in hand finish', async () => {
  const server = await startWithoutModel();
  const headers = { ...JSON_TYPE, 'X-Device-Id': randomUUID(), Expect: '100-continue' };
  const inHand = request(`${server.url}/feedback`, { method: 'POST', headers });
  await once(inHand, 'continue');

  process.kill(server.pid, 'SIGTERM');
  await vi.waitFor(() => expect(server.call('/countries')).rejects.toThrow(), { timeout: 20_000 });
  const [response] = await once(inHand.end(JSON.stringify(createReport())), 'response');

  expect(response.resume().statusCode).toBe(201);
});

test('a kill in the middle of writing loses no acknowledged report and needs no repair', async () => {
  const server = await startWithoutModel();
  const acknowledged = [];
  const sending = Array.from({ length: 200 }, async () => {
    const response = await server.postJson('/feedback', createReport());
    acknowledged.push((await response.json()).id);
  });

  await sending[20];
  process.kill(server.pid, 'SIGKILL');
  await Promise.allSettled([...sending, server.stop()]);

  const { maintainer } = await serverForTest({ DATA_DIR: server.dataDir });
  expect(maintainer.prepare('SELECT id FROM feedback_reports').pluck().all()).toEqual(
    expect.arrayContaining(acknowledged),
  );
  expect(maintainer.pragma('integrity_check', { simple: true })).toBe('ok');
});
