import { setTimeout as sleep } from 'node:timers/promises';
import { identificationSchema, type Identification } from '@binocle/common';
import { startProductionServer, type ProductionServer } from './productionServer.ts';

/** Long enough for the first download of the weights. */
const MODEL_TIMEOUT_MS = 10 * 60 * 1000;
const POLL_MS = 250;
const REMINDER_MS = 20_000;

/** The production server, once its real model is ready. */
export async function startPhotoServer(
  settings?: Record<string, string>,
): Promise<ProductionServer> {
  const server = await startProductionServer(settings);
  for (let waitedMs = POLL_MS; waitedMs <= MODEL_TIMEOUT_MS; waitedMs += POLL_MS) {
    await sleep(POLL_MS);
    const health = await server.call('/health');
    const reason = await health.text();
    if (health.ok) return server;
    if (waitedMs % REMINDER_MS === 0) console.warn(`Waiting for the photo model: ${reason}`);
  }
  await server.stop();
  throw new Error('The photo model did not become ready.');
}

export function postPhoto(
  server: ProductionServer,
  photo: Buffer,
  regionId: string,
): Promise<Response> {
  const form = new FormData();
  form.set('regionId', regionId);
  form.set('photo', new Blob([new Uint8Array(photo)]), 'photo');
  return server.call('/identify', { method: 'POST', body: form });
}

export async function identifyPhoto(
  server: ProductionServer,
  photo: Buffer,
  regionId: string,
): Promise<Identification> {
  const response = await postPhoto(server, photo, regionId);
  if (!response.ok) throw new Error(`A photo was refused: ${await response.text()}`);
  return identificationSchema.parse(await response.json());
}
