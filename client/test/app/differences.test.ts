import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BERLIN, launchIn, phone, restart, wire } from '../support/app.tsx';
import { choose, findButton, moveTo, see, seeAnswer, tap, type } from '../support/steps.ts';

const STUTTGART = 'DE-08111';
const OFFER = 'See what’s different here';
const CARTONS = /Milk carton.*: Gelber Sack in Stuttgart, Kehricht in Zürich$/;

async function openDifferences() {
  await tap('Your bins');
  await tap('What’s different here');
}

async function pickGermanDistrict(name) {
  await tap('Germany');
  await type('Search by name', name);
  await choose(name);
}

describe('offline after a move from Stuttgart to Zürich', () => {
  beforeEach(async () => {
    await launchIn(STUTTGART);
    await moveTo('Switzerland', 'Zürich');
    await waitFor(() => expect(phone.cachedRules()).toHaveLength(2));
    phone.goOffline();
    await restart();
  });

  test('Home offers the differences', async () => {
    await tap(OFFER);

    expect(await findButton(CARTONS)).toBeOnTheScreen();
  });

  test('a difference leads to the local rule for each of its items', async () => {
    await tap(OFFER);
    await tap(CARTONS);
    await tap('Milk carton. Goes in: Kehricht.');

    expect(await seeAnswer()).toBeOnTheScreen();
  });

  test('a long difference unfolds to its rarer kinds', async () => {
    await tap(OFFER);
    const [unfold] = await screen.findAllByRole('button', { name: /^Show all/ });
    fireEvent.press(unfold);

    expect(await findButton(/^Toothpaste tube/)).toBeOnTheScreen();
  });

  test.each([OFFER, 'Dismiss'])('the offer does not return after "%s"', async (button) => {
    await tap(button);
    await restart();

    expect(screen.queryByText(OFFER)).toBeNull();
  });

  test('the differences stay reachable from Your bins', async () => {
    await tap('Dismiss');
    await openDifferences();

    expect(await findButton(CARTONS)).toBeOnTheScreen();
  });

  test('coming home brings back the bins of Stuttgart', async () => {
    await tap(/^Change region/);
    await tap('Stuttgart');
    await tap('Your bins');

    expect(await findButton('Gelber Sack')).toBeOnTheScreen();
  });
});

describe('in a first region', () => {
  beforeEach(() => launchIn(BERLIN));

  test('choosing the same region again brings no offer', async () => {
    await moveTo('Germany', 'Berlin');

    expect(screen.queryByText(OFFER)).toBeNull();
  });

  test('any region can be compared with, and the own region stays', async () => {
    await openDifferences();
    await tap('Compare with…');
    await pickGermanDistrict('Stuttgart');

    expect(
      await findButton(/Toothbrush.*: Restabfall in Stuttgart, Wertstofftonne in Berlin$/),
    ).toBeOnTheScreen();
    expect(phone.settings()).toMatchObject({ regionId: BERLIN, earlierRegions: [] });
  });

  test('equal rules are said to have no differences', async () => {
    await openDifferences();
    await tap('Compare with…');
    await pickGermanDistrict('Berlin');

    expect(await see('No differences found')).toBeOnTheScreen();
  });

  test('rules that cannot be had are named, not taken as equal', async () => {
    wire.breaks(`/rulesets/${STUTTGART}`);
    await openDifferences();
    await tap('Compare with…');
    await pickGermanDistrict('Stuttgart');

    expect(await see(/^The rules for Stuttgart are not on this phone yet/)).toBeOnTheScreen();
  });
});
