import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BERLIN, launchIn, phone, restart } from '../support/app.tsx';
import { server } from '../support/server.ts';
import {
  choose,
  findButton,
  lookUp,
  moveTo,
  see,
  submitText,
  tap,
  type,
} from '../support/steps.ts';

const ITEM_NAMES = /^(Milk carton|Glass jar|Battery|Banana peel)$/;

const listShows = (names) =>
  waitFor(() =>
    expect(screen.queryAllByText(ITEM_NAMES).map(({ props }) => props.children)).toEqual(names),
  );

async function openHistoryOf(...texts) {
  await lookUp(...texts);
  await tap('See all');
  await see('Today');
}

beforeEach(() => launchIn(BERLIN));

test('acceptance 5: offline, History and its details display, and identifying says it is offline', async () => {
  const { reason } = await server.getRule(BERLIN, 'milk_carton');
  await lookUp('milk carton');
  phone.goOffline();
  await restart();

  await tap('See all');
  await tap('Milk carton');
  expect(await see(reason)).toBeOnTheScreen();

  await tap('Back');
  await tap('Back');
  await submitText('pizza box');
  expect(await see(/Identification needs a connection/)).toBeOnTheScreen();
});

test('an empty History prompts a first photo', async () => {
  await tap('See all');
  await tap('Take your first photo');

  expect(await findButton('Take photo')).toBeOnTheScreen();
});

test('Home shows the last three answers, newest first', async () => {
  await lookUp('milk carton', 'glass jar', 'battery', 'banana peel');

  await listShows(['Banana peel', 'Battery', 'Glass jar']);
});

test('a search finds an item despite a typo', async () => {
  await openHistoryOf('milk carton', 'glass jar');
  await type('Search by item name', 'karton');

  await listShows(['Milk carton']);
});

test('a chip filters by category', async () => {
  await openHistoryOf('milk carton', 'glass jar');
  await choose('Glass');

  await listShows(['Glass jar']);
});

test('the button behind a swipe deletes that record alone', async () => {
  await openHistoryOf('milk carton', 'glass jar');
  fireEvent.press(screen.getAllByText('Delete', { includeHiddenElements: true })[0]);

  await listShows(['Milk carton']);
});

test('a screen reader deletes a record through an action', async () => {
  await openHistoryOf('milk carton');
  fireEvent(await findButton('Milk carton'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  await waitFor(() => expect(phone.scans()).toEqual([]));
});

test('"Clear all" empties the history once it is confirmed', async () => {
  await openHistoryOf('milk carton');
  await tap('Clear all');
  await tap('Clear history');

  expect(await findButton('Take your first photo')).toBeOnTheScreen();
});

test('"Clear all" deletes nothing when it is cancelled', async () => {
  await openHistoryOf('milk carton');
  await tap('Clear all');
  await tap('Cancel');
  await restart();

  await listShows(['Milk carton']);
});

test('a change of region leaves an old answer as it was given', async () => {
  await lookUp('milk carton');
  await moveTo('Denmark', 'Aarhus');
  await restart();
  await tap('Milk carton');

  expect(await see('Berlin')).toBeOnTheScreen();
  expect(await see('Wertstofftonne')).toBeOnTheScreen();
});
