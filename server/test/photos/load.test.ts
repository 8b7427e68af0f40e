import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MAX_PHOTOS_IN_HAND } from '../../middleware/photoAdmission.ts';
import { createPhotoQueue, MAX_WAIT_MS } from '../../photos/photoQueue.ts';
import { createFakeIdentifier } from '../support/fakeIdentifier.ts';
import { createJpeg } from '../support/photos.ts';
import { serverForTest } from '../support/serverForTest.ts';

const jpeg = await createJpeg();
const PATIENTLY = { timeout: 30_000 };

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
  await vi.waitFor(() => expect(replies).toHaveLength(300 - MAX_PHOTOS_IN_HAND), PATIENTLY);
  return { server, replies, drain };
}

test('photos beyond what the server can hold get 503 without waiting for the model', async () => {
  const { replies } = await floodedServer();
  const outcomes = replies.map(
    ({ status, body, headers }) => `${status} ${body.error.code} ${headers.has('Retry-After')}`,
  );
  expect(new Set(outcomes)).toEqual(new Set(['503 busy true']));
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

/** A queue whose places are taken by two photos until it is released. */
function busyQueue(clock = () => new Date()) {
  const identifier = createFakeIdentifier();
  const release = identifier.hold();
  const queue = createPhotoQueue({
    identifier,
    photoStore: { save: async () => {} },
    clock,
    log: () => {},
  });
  queue(jpeg, () => false);
  queue(jpeg, () => false);
  return { queue, identifier, release };
}

test('a photo that is cancelled while it waits never reaches the model', async () => {
  const { queue, identifier, release } = busyQueue();
  const caller = new AbortController();
  const waiting = queue(jpeg, () => caller.signal.aborted);

  caller.abort();
  release();

  await expect(waiting).rejects.toThrow();
  expect(identifier.photosSeen).toBeLessThan(3);
});

test('a photo that has waited too long is refused before the app gives up', async () => {
  let now = 0;
  const { queue, release } = busyQueue(() => new Date(now));
  const waiting = queue(jpeg, () => false);

  now = MAX_WAIT_MS + 1;
  release();

  await expect(waiting).rejects.toMatchObject({ code: 'busy' });
});
