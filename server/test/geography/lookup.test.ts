import { lookupReplySchema } from '@binocle/common';
import { afterAll, describe, expect, test } from 'vitest';
import { serverForTest } from '../support/serverForTest.ts';
import { startTestServer } from '../support/testServer.ts';

const NOT_COVERED = { countryCode: null, region: null, nearby: [] };

// The addresses here name whole networks rather than hosts, and only ever travel as header text.
const GERMAN_NETWORK = '141.30.0.0';

const server = await startTestServer({ TRUST_PROXY: '1' });
afterAll(server.stop);

describe('with a position', () => {
  test('the reply names the country and the region', async () => {
    const { body } = await server.get('/regions/lookup?lat=48.778&lng=9.18');

    expect(lookupReplySchema.parse(body)).toMatchObject({
      countryCode: 'DE',
      region: { id: 'DE-08111', name: 'Stuttgart' },
      nearby: [],
    });
  });

  test('a region across a nearby border is offered too', async () => {
    const { body } = await server.get('/regions/lookup?lat=48.399&lng=9.991');

    expect(body).toMatchObject({ region: { name: 'Ulm' }, nearby: [{ name: 'Neu-Ulm' }] });
  });

  test('a place abroad is not covered, whatever network the caller is on', async () => {
    const { body } = await server.get('/regions/lookup?lat=0&lng=0', {
      'X-Forwarded-For': GERMAN_NETWORK,
    });

    expect(body).toEqual(NOT_COVERED);
  });

  test.each([
    ['a latitude of 91', 'lat=91&lng=10'],
    ['a longitude of 181', 'lat=50&lng=181'],
    ['a repeated parameter', 'lat=50&lat=51&lng=10'],
    ['a latitude alone', 'lat=50'],
    ['an empty position', 'lat=&lng='],
    ['a decimal comma', 'lat=48,7&lng=9,1'],
  ])('%s is refused', async (_fault, query) => {
    const reply = await server.get(`/regions/lookup?${query}`);

    expect(reply).toMatchObject({ status: 400, body: { error: { code: 'invalid_request' } } });
  });
});

describe('with no position', () => {
  test.each([
    [GERMAN_NETWORK, 'DE'],
    [`::ffff:${GERMAN_NETWORK}`, 'DE'],
    ['2001:638::', 'DE'],
    ['130.237.0.0', 'SE'],
  ])('a caller at %s is placed in %s', async (address, countryCode) => {
    const { body } = await server.get('/regions/lookup', { 'X-Forwarded-For': address });

    expect(body).toEqual({ countryCode, region: null, nearby: [] });
  });

  test.each([
    ['Norwegian', '129.240.0.0'],
    ['private', '192.168.0.0'],
    ['reserved', '2001:db8::'],
    ['malformed', 'unknown'],
  ])('a %s address has no country', async (_kind, address) => {
    const { body } = await server.get('/regions/lookup', { 'X-Forwarded-For': address });

    expect(body).toEqual(NOT_COVERED);
  });

  test('X-Forwarded-For is ignored unless a proxy is trusted', async () => {
    const direct = await serverForTest();

    const { body } = await direct.get('/regions/lookup', { 'X-Forwarded-For': GERMAN_NETWORK });

    expect(body).toEqual(NOT_COVERED);
  });
});
