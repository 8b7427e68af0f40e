import { mkdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPhotoStore, PURGE_INTERVAL_MS } from '../../photos/photoStore.ts';
import { HOUR_MS } from '../../utils/clock.ts';
import { createSeededDataDir } from '../support/dataDir.ts';
import { eventually } from '../support/eventually.ts';
import { picture } from '../support/photos.ts';
import { serverForTest } from '../support/serverForTest.ts';

beforeEach(() => vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterEach(() => vi.useRealTimers());

const uploadRows = (server) => server.maintainer.prepare('SELECT * FROM uploads').all();
const storedFile = (server) => path.join(server.dataDir, 'uploads', server.storedPhotos()[0]);

async function serverWithOnePhoto() {
  const server = await serverForTest();
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '54/1 41/1 0/1' } };
  await server.postPhoto(await picture().withExif(exif).jpeg().toBuffer());
  return server;
}

function runPurgeJobAfter(server, milliseconds) {
  server.advanceClock(milliseconds);
  vi.advanceTimersByTime(PURGE_INTERVAL_MS);
}

test('acceptance check 11: an upload and its row are gone after 48 hours', async () => {
  const server = await serverWithOnePhoto();
  expect(server.storedPhotos()).toHaveLength(1);

  runPurgeJobAfter(server, 48 * HOUR_MS);

  await eventually(() => expect([server.storedPhotos(), uploadRows(server)]).toEqual([[], []]));
});

test('an upload expires 48 hours after it was made', async () => {
  const [row] = uploadRows(await serverWithOnePhoto());
  expect(Date.parse(row.expires_at) - Date.parse(row.created_at)).toBe(48 * HOUR_MS);
});

test('a photo that would expire before a late next purge goes in this one', async () => {
  const server = await serverWithOnePhoto();

  runPurgeJobAfter(server, 48 * HOUR_MS - 1.5 * PURGE_INTERVAL_MS);

  await eventually(() => expect(server.storedPhotos()).toEqual([]));
});

test('a fresh photo outlasts a purge', async () => {
  const server = await serverWithOnePhoto();

  await createPhotoStore(
    server.maintainer,
    path.join(server.dataDir, 'uploads'),
    () => new Date(),
  ).purge();

  expect(server.storedPhotos()).toHaveLength(1);
});

test("a console's write lock does not keep a photo alive", async () => {
  const server = await serverWithOnePhoto();
  server.maintainer.exec('BEGIN IMMEDIATE');

  runPurgeJobAfter(server, 48 * HOUR_MS);

  await eventually(() => expect(server.storedPhotos()).toEqual([]));
});

test('the purge survives a missing file', async () => {
  const server = await serverWithOnePhoto();
  rmSync(storedFile(server));

  runPurgeJobAfter(server, 48 * HOUR_MS);

  await eventually(() => expect(uploadRows(server)).toEqual([]));
});

test('a file with no row is swept before the server listens', async () => {
  const dataDir = createSeededDataDir();
  mkdirSync(path.join(dataDir, 'uploads'));
  writeFileSync(path.join(dataDir, 'uploads', 'left-by-a-crash.jpg'), 'photo');

  expect((await serverForTest({ DATA_DIR: dataDir })).storedPhotos()).toEqual([]);
});

test('a stored photo carries no metadata', async () => {
  const metadata = await sharp(storedFile(await serverWithOnePhoto())).metadata();
  expect([metadata.exif, metadata.xmp, metadata.iptc]).toEqual([undefined, undefined, undefined]);
});

test.skipIf(process.platform === 'win32')(
  'a stored photo can be read by its owner alone',
  async () => {
    expect(statSync(storedFile(await serverWithOnePhoto())).mode & 0o777).toBe(0o600);
  },
);
