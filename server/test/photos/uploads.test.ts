import { once } from 'node:events';
import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { eventually } from '../support/eventually.ts';
import { createJpeg, picture } from '../support/photos.ts';
import { serverForTest } from '../support/serverForTest.ts';
import { startTestServer } from '../support/testServer.ts';

const jpeg = await createJpeg();

test.each(['jpeg', 'png', 'webp'])('a %s photo is answered with its item', async (format) => {
  const server = await serverForTest();
  const { body } = await server.postPhoto(await picture().toFormat(format).toBuffer());
  expect(body).toMatchObject({ itemKey: 'glass_jar', name: 'Glass jar' });
});

test('a photo of no item is none', async () => {
  const server = await serverForTest();
  server.identifier.seesNoItem();
  expect((await server.postPhoto(jpeg)).body.itemKey).toBe('none');
});

describe('while the model is unavailable', async () => {
  const server = await startTestServer();
  afterAll(server.stop);
  server.identifier.becomesUnavailable('The download broke off.');
  const unavailable = {
    status: 503,
    body: { error: { code: 'model_unavailable', message: 'The download broke off.' } },
  };

  test('/health gives the reason', async () => {
    expect(await server.get('/health')).toMatchObject(unavailable);
  });

  test('a photo gets the reason', async () => {
    expect(await server.postPhoto(jpeg)).toMatchObject(unavailable);
  });

  test('text is still answered', async () => {
    expect((await server.post('/identify', { text: 'pizza box', regionId: 'LT-13' })).status).toBe(
      200,
    );
  });
});

describe('a bad upload is refused and leaves nothing behind', async () => {
  const server = await startTestServer();
  afterAll(server.stop);
  const huge = sharp({ create: { width: 4100, height: 4100, channels: 3, background: 'red' } });

  test.each([
    ['an empty file', '', 400, 'photo_unreadable'],
    ['a cut-off photo', jpeg.subarray(0, jpeg.length / 2), 400, 'photo_unreadable'],
    ['a renamed text file', 'Dear diary', 400, 'photo_unreadable'],
    [
      'an SVG',
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      415,
      'photo_format_unsupported',
    ],
    ['over 5 MB', Buffer.concat([jpeg, Buffer.alloc(5 * 2 ** 20)]), 413, 'photo_too_large'],
    ['over 16 megapixels', await huge.png().toBuffer(), 413, 'photo_too_large'],
  ])('%s', async (_, bytes, status, code) => {
    expect(await server.postPhoto(bytes)).toMatchObject({ status, body: { error: { code } } });
    expect(server.storedPhotos()).toEqual([]);
  });

  test('a photo for an unknown region', async () => {
    expect((await server.postPhoto(jpeg, { regionId: 'FR-75' })).body.error.code).toBe(
      'unknown_region',
    );
    expect(server.storedPhotos()).toEqual([]);
  });

  test('a form with no photo', async () => {
    const body = new FormData();
    body.set('regionId', 'LT-13');
    expect((await server.send('/identify', { method: 'POST', body })).body.error.code).toBe(
      'photo_missing',
    );
  });
});

test('an upload that is broken off leaves nothing behind', async () => {
  const server = await serverForTest();
  const headers = {
    'X-Device-Id': randomUUID(),
    'Content-Type': 'multipart/form-data; boundary=edge',
    Expect: '100-continue',
  };
  const upload = request(`${server.url}/identify`, { method: 'POST', headers });
  await once(upload, 'continue');
  upload.write('--edge\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n');

  upload.write(jpeg, () => upload.destroy());
  await once(upload, 'error');
  await eventually(() => expect(server.logLines).toHaveLength(1));

  expect(server.storedPhotos()).toEqual([]);
});
