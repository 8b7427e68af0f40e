import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { PHOTO_MAX_BYTES } from '@binocle/common';
import { expect, onTestFinished, test } from 'vitest';
import { MAX_PHOTOS_IN_HAND } from '../../middleware/photoAdmission.ts';
import { createPhotoQueue, MAX_WAIT_MS } from '../../photos/photoQueue.ts';
import { eventually } from '../support/eventually.ts';
import { createFakeIdentifier } from '../support/fakeIdentifier.ts';
import { createJpeg, photoForm } from '../support/photos.ts';
import { serverForTest } from '../support/serverForTest.ts';

const jpeg = await createJpeg();

/** Sends 300 photos at once to a model that answers none of them until it is released. */
async function floodedServer() {
  const server = await serverForTest();
  const release = server.identifier.hold();
  const replies = [];
  const flood = Promise.all(
    Array.from({ length: 300 }, async () =>
      replies.push(await server.postPhoto(jpeg, { headers: { 'X-Device-Id': randomUUID() } })),
    ),
  );
  const drain = () => {
    release();
    return flood;
  };
  onTestFinished(drain);
  await eventually(() => expect(replies).toHaveLength(300 - MAX_PHOTOS_IN_HAND));
  return { server, replies, drain };
}

test('photos beyond what the server can hold get 503 without waiting for the model', async () => {
  const { replies } = await floodedServer();
  const outcomes = replies.map(
    ({ status, body, headers }) => `${status} ${body.error.code} ${headers.has('Retry-After')}`,
  );
  expect(new Set(outcomes)).toEqual(new Set(['503 busy true']));
});

test('only eight photos of the largest size are held at once', async () => {
  const server = await serverForTest();
  const release = server.identifier.hold();
  const largest = Buffer.concat([jpeg], PHOTO_MAX_BYTES - 1);
  const replies = Array.from({ length: 9 }, () => server.postPhoto(largest));

  await Promise.race(replies);
  release();

  expect((await Promise.all(replies)).filter(({ status }) => status === 200)).toHaveLength(8);
});

test('every photo that was let in is answered', async () => {
  const { replies, drain } = await floodedServer();
  await drain();
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(MAX_PHOTOS_IN_HAND);
});

test('text, rules and the map are served during a flood of photos', async () => {
  const { server } = await floodedServer();

  const replies = await Promise.all([
    server.post('/identify', { text: 'pizza box', regionId: 'LT-13' }),
    server.get('/rulesets/LT-13'),
    server.get('/dropoff?lat=54.687&lng=25.28'),
  ]);

  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('photos are taken again after a flood', async () => {
  const { server, drain } = await floodedServer();
  await drain();
  expect((await server.postPhoto(jpeg)).status).toBe(200);
});

/** Sends a whole photo and hangs up, as a phone does when its user cancels. */
async function sendAndHangUp(server) {
  const form = new Response(photoForm(jpeg));
  const headers = { 'X-Device-Id': randomUUID(), 'Content-Type': form.headers.get('Content-Type') };
  const upload = request(`${server.url}/identify`, { method: 'POST', headers });
  upload.end(Buffer.from(await form.arrayBuffer()), () => upload.socket.end());
  await once(upload, 'error');
  await eventually(() => expect(server.logLines.join()).toContain('cancelled'));
}

test('a photo that is cancelled while it waits never reaches the model', async () => {
  const server = await serverForTest();
  const release = server.identifier.hold();
  const ahead = [server.postPhoto(jpeg), server.postPhoto(jpeg)];
  await eventually(() => expect(server.identifier.photosSeen).toBe(2));

  await sendAndHangUp(server);
  release();
  await Promise.all(ahead);
  await server.postPhoto(jpeg);

  expect(server.identifier.photosSeen).toBe(3);
});

test('a photo that has waited too long is refused before the app gives up', async () => {
  let now = 0;
  const identifier = createFakeIdentifier();
  const release = identifier.hold();
  const photoStore = { save: async () => {} };
  const queue = createPhotoQueue({ identifier, photoStore, clock: () => new Date(now) });
  const inTurn = Array.from({ length: 3 }, () => queue(jpeg, () => false));

  now = MAX_WAIT_MS + 1;
  release();

  await expect(inTurn.at(-1)).rejects.toMatchObject({ code: 'busy' });
});
