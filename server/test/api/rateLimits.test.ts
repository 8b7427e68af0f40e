import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createJpeg } from '../support/photos.ts';
import { createReport } from '../support/reports.ts';
import { serverForTest } from '../support/serverForTest.ts';

const MINUTE_MS = 60_000;

const identify = (server, headers) =>
  server.post('/identify', { text: 'pizza box', regionId: 'LT-13' }, headers);
const atOnce = (count, call) => Promise.all(Array.from({ length: count }, call));
const answered = (replies) => replies.filter(({ status }) => status < 300).length;
const newDeviceAt = (address) => ({ 'X-Device-Id': randomUUID(), 'X-Forwarded-For': address });

async function serverWithLimitReached() {
  const server = await serverForTest();
  await atOnce(60, () => identify(server));
  return server;
}

test('of 100 identifications at once, exactly 60 are answered', async () => {
  const server = await serverForTest();
  expect(answered(await atOnce(100, () => identify(server)))).toBe(60);
});

test('the 61st identification is told when to try again', async () => {
  const server = await serverWithLimitReached();
  server.advanceClock(20 * MINUTE_MS);

  const { status, headers, body } = await identify(server);

  expect([status, body.error.code, headers.get('Retry-After')]).toEqual([
    429,
    'rate_limited',
    '2400',
  ]);
});

test('the limit holds for any hour, not for each clock hour', async () => {
  const server = await serverForTest();
  await atOnce(10, () => identify(server));
  server.advanceClock(50 * MINUTE_MS);
  await atOnce(50, () => identify(server));
  server.advanceClock(20 * MINUTE_MS);

  expect(answered(await atOnce(60, () => identify(server)))).toBe(10);
});

test('a photo over the limit is refused before it is read', async () => {
  const server = await serverWithLimitReached();
  expect((await server.postPhoto('not even an image')).status).toBe(429);
});

test("one device's limit leaves other devices alone", async () => {
  const server = await serverWithLimitReached();
  expect((await identify(server, { 'X-Device-Id': randomUUID() })).status).toBe(200);
});

test('a photo that the server could not take costs the device nothing', async () => {
  const server = await serverForTest();
  server.identifier.becomesUnavailable('Still loading.');
  await server.postPhoto(await createJpeg());

  expect(answered(await atOnce(60, () => identify(server)))).toBe(60);
});

test('with no proxy configured, new device ids and forwarded addresses share one ceiling', async () => {
  const server = await serverForTest({ ADDRESS_LIMIT_PER_HOUR: '3' });
  expect(answered(await atOnce(5, (_, n) => identify(server, newDeviceAt(`192.0.2.${n}`))))).toBe(
    3,
  );
});

test('behind a proxy, each address has its own ceiling', async () => {
  const server = await serverForTest({ ADDRESS_LIMIT_PER_HOUR: '3', TRUST_PROXY: '1' });
  expect(answered(await atOnce(5, (_, n) => identify(server, newDeviceAt(`192.0.2.${n}`))))).toBe(
    5,
  );
});

test("an IPv6 subscriber's addresses share one ceiling", async () => {
  const server = await serverForTest({ ADDRESS_LIMIT_PER_HOUR: '3', TRUST_PROXY: '1' });
  expect(answered(await atOnce(5, (_, n) => identify(server, newDeviceAt(`2001:db8::${n}`))))).toBe(
    3,
  );
});

test('a device may send 60 reports an hour', async () => {
  const server = await serverForTest();
  expect(answered(await atOnce(70, () => server.post('/feedback', createReport())))).toBe(60);
});
