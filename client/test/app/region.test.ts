import { screen } from '@testing-library/react-native';
import { BERLIN, launch, launchIn, phone, restart, wire } from '../support/app.tsx';
import { choose, findButton, moveTo, see, tap, type } from '../support/steps.ts';

const STUTTGART_CENTRE = { lat: 48.778449, lng: 9.180013 };
const KILBURN_HIGH_ROAD = { lat: 51.537, lng: -0.192 };
const STRASBOURG = { lat: 48.58, lng: 7.74 };
const GERMAN_NETWORK = '141.30.0.0';

const homeShows = (region) => findButton(`Change region: ${region}`);

async function locate() {
  await launch();
  await tap('Use my location');
}

async function openCountry(country) {
  await launch();
  await tap('Choose manually');
  await tap(country);
}

async function enterPostcode(postcode) {
  await openCountry('United Kingdom');
  await type('Postcode', postcode);
  await tap('Find council');
}

describe('by location', () => {
  test('acceptance 1: location in a German district completes onboarding and Home shows it', async () => {
    phone.isAt(STUTTGART_CENTRE);
    await locate();

    expect(await homeShows('Stuttgart')).toBeOnTheScreen();
    expect(phone.settings()).toMatchObject({
      countryCode: 'DE',
      regionId: 'DE-08111',
      regionSource: 'gps',
    });
  });

  test('acceptance 2: with location denied, the network proposes a country and its regions open', async () => {
    wire.claimsAddress(GERMAN_NETWORK);
    await locate();

    expect(await screen.findByRole('heading', { name: 'Germany' })).toBeOnTheScreen();
    expect(await see(/Your network suggests this country/)).toBeOnTheScreen();
    expect(await screen.findByRole('radio', { name: 'Ahrweiler' })).toBeOnTheScreen();
  });

  test('going back from a proposed country lists the others', async () => {
    wire.claimsAddress(GERMAN_NETWORK);
    await locate();
    await see(/Your network suggests this country/);
    await tap('Back');

    expect(await findButton('Lithuania')).toBeOnTheScreen();
  });

  test.each([
    ['denied', 'Location access is off'],
    ['switched_off', 'Location services are off'],
    ['no_fix', 'Your position was not found'],
  ])(
    'location that is %s on an unknown network opens the countries and says why',
    async (status, why) => {
      phone.device.location.findPosition.mockResolvedValue({ status });
      await locate();

      expect(await see(why)).toBeOnTheScreen();
      expect(await see('60 municipalities')).toBeOnTheScreen();
    },
  );

  test('a position outside the 11 countries is not covered yet', async () => {
    phone.isAt(STRASBOURG);
    await locate();

    expect(await see('Not covered yet')).toBeOnTheScreen();
    expect(await findButton('Germany')).toBeOnTheScreen();
  });

  test('near a border, a neighbour is one tap away', async () => {
    phone.isAt(KILBURN_HIGH_ROAD);
    await locate();
    await tap('Westminster');

    expect(await homeShows('Westminster')).toBeOnTheScreen();
  });

  test('a region found from an approximate position waits to be confirmed', async () => {
    phone.isAt(STUTTGART_CENTRE, 5000);

    await locate();

    expect(await findButton('Use this region')).toBeOnTheScreen();
    expect(phone.settings().regionId).toBeNull();
  });

  test('a region that waits to be confirmed can be passed over for the list', async () => {
    phone.isAt(STUTTGART_CENTRE, 5000);
    await locate();
    await findButton('Use this region');

    await tap('Choose manually');

    expect(await findButton('Germany')).toBeOnTheScreen();
  });

  test('a position leaves the phone with three decimals', async () => {
    phone.isAt(STUTTGART_CENTRE);
    await locate();
    await homeShows('Stuttgart');

    expect(wire.requestsTo('/regions/lookup')).toMatchObject([
      { url: '/regions/lookup?lat=48.778&lng=9.18' },
    ]);
  });

  test('with no network, locating says so and works on a later try', async () => {
    phone.isAt(STUTTGART_CENTRE);
    phone.goOffline();
    await locate();
    await see('No connection');
    phone.goOnline();
    await tap('Use my location');

    expect(await homeShows('Stuttgart')).toBeOnTheScreen();
  });
});

describe('by postcode', () => {
  test('acceptance 8: a valid UK postcode saves its council', async () => {
    await enterPostcode('sw1a1aa');

    expect(await homeShows('Westminster')).toBeOnTheScreen();
    expect(phone.settings()).toMatchObject({ regionId: 'GB-E09000033', regionSource: 'postcode' });
  });

  test('an outcode that spans councils lets the user pick one', async () => {
    await enterPostcode('NW6');
    await tap('Camden');

    expect(await homeShows('Camden')).toBeOnTheScreen();
  });

  test.each([
    ['', /Enter a UK postcode/],
    ['12345', /Enter a UK postcode/],
    ['IM1 1AA', /We do not know that postcode/],
  ])('the postcode "%s" gets a message beside the field', async (postcode, message) => {
    await enterPostcode(postcode);

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });
});

describe('by hand', () => {
  test('a region found by another name shows which', async () => {
    await openCountry('Denmark');
    await type('Search by name', 'copenhagen');

    expect(await see('Found as “Copenhagen”')).toBeOnTheScreen();
  });

  test('a list that failed offline loads by itself on reconnecting', async () => {
    phone.goOffline();
    await openCountry('Austria');
    await see('No connection');
    phone.goOnline();

    expect(await screen.findByRole('radio', { name: 'Burgenland' })).toBeOnTheScreen();
  });

  test('the region is remembered after a restart', async () => {
    await openCountry('Austria');
    await choose('Burgenland');
    await restart();

    expect(await homeShows('Burgenland')).toBeOnTheScreen();
  });

  test('a picker opened from Settings returns to Settings', async () => {
    await launchIn(BERLIN);
    await tap('Settings');
    await tap('Region');
    await tap('Austria');
    await choose('Burgenland');

    expect(await findButton('Region')).toHaveTextContent(/Burgenland/);
  });

  test('a region used before can be chosen again offline', async () => {
    await launchIn(BERLIN);
    await moveTo('Austria', 'Burgenland');
    phone.goOffline();
    await restart();
    await tap(/^Change region/);
    await tap('Berlin');

    expect(await homeShows('Berlin')).toBeOnTheScreen();
  });
});
