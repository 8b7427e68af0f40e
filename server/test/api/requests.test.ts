import { countrySchema, regionSchema, ruleSetSchema } from '@binocle/common';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
afterAll(server.stop);

const refusal = (status, code) => ({
  status,
  body: { error: { code, message: expect.any(String) } },
});

describe('every request', () => {
  test('needs a device id', async () => {
    const response = await fetch(`${server.url}/countries`);
    expect({ status: response.status, body: await response.json() }).toEqual(
      refusal(400, 'invalid_device_id'),
    );
  });

  test('needs the device id to be a UUID', async () => {
    expect(await server.get('/countries', { 'X-Device-Id': 'my phone' })).toMatchObject(
      refusal(400, 'invalid_device_id'),
    );
  });

  test('but /health needs none', async () => {
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
  });

  test('to an unknown route gets the one error shape', async () => {
    expect(await server.get('/uploads')).toMatchObject(refusal(404, 'not_found'));
  });

  test('with a malformed address gets 400', async () => {
    expect(await server.get('/rulesets/%E0%A4%A')).toMatchObject(refusal(400, 'invalid_request'));
  });

  test('with malformed JSON gets 400', async () => {
    const options = {
      method: 'POST',
      body: '{"text":',
      headers: { 'Content-Type': 'application/json' },
    };
    expect(await server.send('/identify', options)).toMatchObject(refusal(400, 'invalid_request'));
  });

  test('with no body gets 400', async () => {
    expect(await server.send('/identify', { method: 'POST' })).toMatchObject(
      refusal(400, 'invalid_request'),
    );
  });

  test('with an oversized body gets 413', async () => {
    expect(await server.post('/identify', { text: 'x'.repeat(100_000) })).toMatchObject(
      refusal(413, 'request_too_large'),
    );
  });

  test("is kept out of the phone's HTTP cache", async () => {
    expect((await server.get('/countries')).headers.get('Cache-Control')).toBe('no-store');
  });

  test.each(['X-Powered-By', 'Access-Control-Allow-Origin', 'ETag'])('gets no %s', async (name) => {
    const { headers } = await server.get('/countries', { Origin: 'https://example.org' });
    expect(headers.has(name)).toBe(false);
  });
});

describe('countries and regions', () => {
  test('the 11 countries have 1,450 regions between them', async () => {
    const countries = countrySchema.array().parse((await server.get('/countries')).body);
    expect(
      Object.fromEntries(countries.map(({ code, regionCount }) => [code, regionCount])),
    ).toEqual({
      AT: 9,
      CH: 26,
      DE: 400,
      DK: 98,
      EE: 78,
      FI: 55,
      GB: 361,
      IE: 31,
      LT: 60,
      LV: 42,
      SE: 290,
    });
  });

  test("a country's list holds its regions alone", async () => {
    const regions = regionSchema.array().parse((await server.get('/regions?country=at')).body);
    expect(regions.map(({ countryCode }) => countryCode)).toEqual(Array(9).fill('AT'));
  });

  test('a region names its authority', async () => {
    const { body } = await server.get('/regions?country=GB');
    expect(body.find(({ id }) => id === 'GB-E08000035').authority.name).toBe('Leeds City Council');
  });

  test.each(['', '?country=FR', '?country=DE&country=AT'])('/regions%s gets 400', async (query) => {
    expect(await server.get(`/regions${query}`)).toMatchObject(refusal(400, 'invalid_request'));
  });
});

describe('a rule set', () => {
  test('follows the contract', async () => {
    expect(ruleSetSchema.parse((await server.get('/rulesets/LT-13')).body).id).toBe('LT-13');
  });

  test('is compressed', async () => {
    const { headers } = await server.get('/rulesets/LT-13', { 'Accept-Encoding': 'gzip' });
    expect(headers.get('Content-Encoding')).toBe('gzip');
  });

  test('is not sent again to a phone that has its version', async () => {
    const { version } = (await server.get('/rulesets/LT-13')).body;
    expect((await server.get(`/rulesets/LT-13?since=${version}`)).status).toBe(304);
  });

  test('is sent to a phone that has an older version', async () => {
    expect((await server.get('/rulesets/LT-13?since=1')).status).toBe(200);
  });

  test("keeps the bins' local names in every language", async () => {
    const names = async (language) =>
      (await server.get(`/rulesets/DE-11000?language=${language}`)).body.bins.map(
        (bin) => bin.localName,
      );
    expect(await names('fi')).toEqual(await names('de'));
  });

  test('of an unknown region is not found', async () => {
    expect(await server.get('/rulesets/FR-75')).toMatchObject(refusal(404, 'not_found'));
  });

  test.each(['language=fr', 'since=yesterday', 'since=-1'])('with %s gets 400', async (query) => {
    expect(await server.get(`/rulesets/LT-13?${query}`)).toMatchObject(
      refusal(400, 'invalid_request'),
    );
  });
});

describe('a description', () => {
  const identify = (text, regionId = 'LT-13') => server.post('/identify', { text, regionId });

  test('is answered with its item', async () => {
    expect((await identify('  Pizza box ')).body).toMatchObject({
      itemKey: 'pizza_box',
      name: 'Pizza box',
    });
  });

  test('that matches nothing is none', async () => {
    expect((await identify('qzxv wkjp')).body).toMatchObject({ itemKey: 'none', alternatives: [] });
  });

  test.each([
    ['of 1 character', ' a '],
    ['of 121 characters', 'pizza box'.padEnd(121, ' and lids')],
    ['that only repeats', 'aaaaa'],
  ])('%s is refused', async (_, text) => {
    expect(await identify(text)).toMatchObject(refusal(400, 'invalid_text'));
  });

  test('for an unknown region is refused', async () => {
    expect(await identify('pizza box', 'FR-75')).toMatchObject(refusal(400, 'unknown_region'));
  });
});
