import { postcodeReplySchema } from '@binocle/common';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { findCouncilIds } from '../../geography/postcodes.ts';
import { startTestServer } from '../support/testServer.ts';

const SEEDED = { seed: 4 };

const server = await startTestServer();
afterAll(server.stop);

const lookUp = (postcode) => server.get(`/regions/postcode/${encodeURIComponent(postcode)}`);

async function councilsOf(postcode) {
  const { body } = await lookUp(postcode);
  return postcodeReplySchema.parse(body).regions.map(({ name }) => name);
}

test.each([
  ['SW1A 1AA', 'Westminster'],
  ['eh991sp', 'City of Edinburgh'],
  [' Cf10  3nd ', 'Cardiff'],
  ['S1 2HH', 'Sheffield'],
])('"%s" is in %s alone', async (postcode, council) => {
  expect(await councilsOf(postcode)).toEqual([council]);
});

test('two postcodes of one sector can be in different councils', async () => {
  expect(await councilsOf('WC2A 2LL')).toEqual(['Westminster']);
  expect(await councilsOf('WC2A 3BP')).toEqual(['Camden']);
});

test('an outcode alone gives its councils, likeliest first', async () => {
  expect(await councilsOf('TD15')).toEqual(['Northumberland', 'Scottish Borders']);
});

test('a postcode newer than the table gives the councils of its sector', async () => {
  expect(await councilsOf('NW6 1CC')).toEqual(['Camden', 'Brent']);
});

test('a Northern Irish postcode gives every council that its outcode could be in', async () => {
  expect(await councilsOf('BT17 0AA')).toEqual(['Belfast', 'Lisburn and Castlereagh']);
});

test("any postcode of a listed outcode is in some of that outcode's councils", () => {
  const outcodes = fc.constantFrom('NW6', 'SE19', 'TD15', 'CH4', 'G69', 'BT67');
  fc.assert(
    fc.property(outcodes, fc.stringMatching(/^[0-9][A-Z]{2}$/), (outcode, incode) => {
      const councilIds = findCouncilIds({ outcode, incode });

      expect(councilIds).not.toEqual([]);
      expect(findCouncilIds({ outcode, incode: null })).toEqual(expect.arrayContaining(councilIds));
    }),
    SEEDED,
  );
});

test.each(['ZZ99 9ZZ', 'IM1 1AA', 'JE2 3AB', 'GY1 1AA'])('%s is unlisted', async (postcode) => {
  expect(await lookUp(postcode)).toMatchObject({
    status: 404,
    body: { error: { code: 'postcode_unlisted' } },
  });
});

test.each(['constructor', 'E1 1', 'D02 X285'])('"%s" is refused as malformed', async (text) => {
  expect(await lookUp(text)).toMatchObject({
    status: 400,
    body: { error: { code: 'invalid_postcode' } },
  });
});

test('no text makes the lookup fail', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
      expect((await lookUp(text)).status).toBeOneOf([200, 400, 404]);
    }),
    SEEDED,
  );
});
