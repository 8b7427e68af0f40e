import { screen } from '@testing-library/react-native';
import {
  BERLIN,
  launch,
  launchIn,
  phone,
  restart,
  settleIn,
  VILNIUS,
  wire,
} from '../support/app.tsx';
import { server } from '../support/server.ts';
import {
  choose,
  findButton,
  see,
  seeAnswer,
  submitPhoto,
  submitText,
  tap,
  type,
} from '../support/steps.ts';

const FLENSBURG = 'DE-01001';

/** The restart leaves the app nothing but what it has stored. */
async function openGuideOffline(regionId) {
  await launchIn(regionId);
  phone.goOffline();
  await restart();
  await tap('Your bins');
}

async function openItem(name) {
  await type('Search all items', name);
  await tap(new RegExp(`^${name}\\. `));
}

describe('offline', () => {
  test('a bin is listed with its local name, category and note', async () => {
    const { bin } = await server.getRule(VILNIUS, 'banana_peel');
    await openGuideOffline(VILNIUS);
    const row = await findButton(bin.localName);

    expect(row).toHaveTextContent('Food waste', { exact: false });
    expect(row).toHaveTextContent(bin.note, { exact: false });
  });

  test('bins that follow national rules say so', async () => {
    await openGuideOffline(FLENSBURG);

    expect(await see(/^These bins follow national rules/)).toBeOnTheScreen();
  });

  test('a bin shows what goes in', async () => {
    await openGuideOffline(BERLIN);
    await tap('Altglascontainer');

    expect(await findButton('Glass jar')).toBeOnTheScreen();
  });

  test('a bin shows where its common mistakes belong', async () => {
    await openGuideOffline(BERLIN);
    await tap('Altglascontainer');

    expect(await findButton('Mug or cup. Goes in: Hausmüll.')).toBeOnTheScreen();
  });

  test('a bin opens the list of all its items, and no others', async () => {
    await openGuideOffline(BERLIN);
    await tap('Batteriesammelbox');
    await tap(/^Show all/);

    expect(await findButton('Power bank. Goes in: Batteriesammelbox.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Goes in: (?!Batteriesammelbox)/)).toBeNull();
  });

  test('the items of an exception are shown with the bin of that exception', async () => {
    await openGuideOffline(BERLIN);
    await tap('Altglascontainer');
    await tap('No deposit mark?');

    expect(await findButton('Beer bottle. Goes in: Altglascontainer.')).toBeOnTheScreen();
  });

  test('the A–Z opens under its first letter', async () => {
    await openGuideOffline(BERLIN);
    await tap('All items A–Z');

    expect(await screen.findByRole('heading', { name: 'A' })).toBeOnTheScreen();
    expect(await findButton(/^Aerosol can\./)).toBeOnTheScreen();
  });

  test('the search forgives a slip', async () => {
    await openGuideOffline(BERLIN);
    await type('Search all items', 'newspapper');

    expect(await findButton('Newspaper. Goes in: Blaue Tonne.')).toBeOnTheScreen();
  });

  test('a search that finds nothing leads back to the bins', async () => {
    await openGuideOffline(BERLIN);
    await type('Search all items', 'qwxz');
    await tap('Clear search');

    expect(await findButton('Wertstofftonne')).toBeOnTheScreen();
  });

  test('an item shows its reason, tips and exceptions', async () => {
    const rule = await server.getRule(BERLIN, 'beer_can');
    await openGuideOffline(BERLIN);
    await openItem(rule.name);

    expect(await see(rule.reason)).toBeOnTheScreen();
    expect(await see(rule.tips[0])).toBeOnTheScreen();
    expect(await see(rule.exceptions[0].when)).toBeOnTheScreen();
  });

  test('an item that is brought offers Find drop-off', async () => {
    await openGuideOffline(BERLIN);
    await openItem('Battery');

    expect(await findButton('Find drop-off')).toBeOnTheScreen();
  });

  test('after a change of language the rules in the old one still serve', async () => {
    await launchIn(BERLIN);
    phone.goOffline();
    await tap('Settings');
    await tap('Language');
    await choose('Deutsch');
    await restart();
    await tap('Deine Tonnen');

    expect(await findButton('Wertstofftonne')).toBeOnTheScreen();
  });
});

describe('with no rules cached and no connection', () => {
  beforeEach(async () => {
    await settleIn(BERLIN);
    phone.goOffline();
    await launch();
    await tap('Your bins');
  });

  test('the guide says what it needs', async () => {
    expect(await see(/^The rules for Berlin are not on this phone yet/)).toBeOnTheScreen();
  });

  test('the bins appear when the connection returns', async () => {
    await findButton('Retry');
    phone.goOnline();

    expect(await findButton('Wertstofftonne')).toBeOnTheScreen();
  });
});

test('browsing identifies nothing and saves nothing', async () => {
  await launchIn(BERLIN);
  await tap('Your bins');
  await openItem('Glass jar');
  await seeAnswer();

  expect(wire.requestsTo('/identify')).toEqual([]);
  expect(phone.scans()).toEqual([]);
});

describe('a failed identification offers the guide', () => {
  test.each([
    ['offline', () => phone.goOffline()],
    ['over the limit', () => wire.replies('/identify', 429, {})],
    ['on a server error', () => wire.replies('/identify', 500, {})],
  ])('%s, with the description already searched', async (_failure, spoil) => {
    await launchIn(BERLIN);
    spoil();
    await submitText('glass jar');
    await tap('Look it up in Your bins');

    expect(await findButton('Glass jar. Goes in: Altglascontainer.')).toBeOnTheScreen();
  });

  test('when a photo shows no item', async () => {
    await server.modelSees({});
    await launchIn(BERLIN);
    await submitPhoto();
    await tap('Look it up in Your bins');

    expect(await findButton('Wertstofftonne')).toBeOnTheScreen();
  });
});
