import { readdirSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import {
  hubForTest,
  modelDirForTest,
  sendOneByteThenNothing,
} from '../../server/test/photoModel/support/loopbackHub.ts';
import { startProductionServer } from '../support/productionServer.ts';

async function startWhileDownloading() {
  const hub = await hubForTest(sendOneByteThenNothing);
  const modelDir = modelDirForTest();
  const server = await startProductionServer({ HF_ENDPOINT: hub.url, MODEL_DIR: modelDir });
  await expect.poll(() => hub.requests, { timeout: 30_000 }).toHaveLength(1);
  return { server, modelDir };
}

test('the production server answers text while the model downloads', async () => {
  const { server } = await startWhileDownloading();
  onTestFinished(server.stop);

  const response = await server.call('/identify', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ text: 'pizza box', regionId: 'LT-13' }),
  });

  expect(await response.json()).toMatchObject({ itemKey: 'pizza_box' });
});

test('stopping the production server during the download leaves no file', async () => {
  const { server, modelDir } = await startWhileDownloading();
  await server.stop();
  expect(readdirSync(modelDir)).toEqual([]);
});
