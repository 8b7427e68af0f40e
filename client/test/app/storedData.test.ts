import { readFileSync } from 'node:fs';
import path from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { DARK_THEME } from '../../constants/theme.ts';
import { launch, phone } from '../support/app.tsx';
import { server } from '../support/server.ts';
import { findButton, lookUp, see, tap, type } from '../support/steps.ts';

// An update must still open what version 1.0 stored. If a test here fails, add a migration:
// the fixtures are never edited.
const readFixture = (name) => readFileSync(path.join(__dirname, '../fixtures', name), 'utf8');

const DEVICE_ID = '44ae3a07-e519-44df-a620-bc925c893b88';
const THUMBNAIL = '56e9543b-af39-41d7-9f74-b97af6226439.jpg';

beforeEach(async () => {
  await phone.device.database.execAsync(readFixture('database-1.sql'));
  phone.device.settingsStorage.setItem('settings', readFixture('settings-0.json'));
  phone.thumbnails.set(THUMBNAIL, 256);
  phone.goOffline();
  await launch();
});

describe('stored settings', () => {
  test('keep the region', async () => {
    expect(await findButton('Change region: Berlin')).toBeOnTheScreen();
  });

  test('keep the region before it', async () => {
    expect(await see('Compared with Vilniaus miesto savivaldybė')).toBeOnTheScreen();
  });

  test('keep the theme', async () => {
    expect(await see('Recent')).toHaveStyle({ color: DARK_THEME.colours.ink });
  });
});

describe('a stored photo scan', () => {
  test('opens as it was given', async () => {
    await tap('Glass jar');

    expect(await see(/^Jars are made of the same glass/)).toBeOnTheScreen();
    expect(await see('Stiklas')).toBeOnTheScreen();
    expect(await see('There is no need to soak off the label.')).toBeOnTheScreen();
  });

  test('keeps its thumbnail', async () => {
    await findButton('Glass jar');

    const uris = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);
    expect(uris).toContain(phone.device.thumbnails.uriOf(THUMBNAIL));
    expect(phone.thumbnails.has(THUMBNAIL)).toBe(true);
  });
});

describe('a stored disputed scan', () => {
  test('keeps its mark', async () => {
    expect(await findButton('Beer can')).toHaveTextContent(/Disputed/);
  });

  test('keeps its exception', async () => {
    await tap('Beer can');

    expect(await screen.findByLabelText(/^No deposit mark\?.*Wertstofftonne/)).toBeOnTheScreen();
  });

  test('has its waiting report sent under the stored device ID', async () => {
    phone.goOnline();

    await waitFor(async () =>
      expect(await server.select('SELECT device_id, note FROM feedback_reports')).toEqual([
        { device_id: DEVICE_ID, note: 'It was crushed.' },
      ]),
    );
  });
});

test('stored rules answer a search of the guide', async () => {
  await tap('Your bins');
  await type('Search all items', 'diaper');
  await tap('Nappy. Goes in: Hausmüll.');

  expect(await see('Never flush it down the toilet.')).toBeOnTheScreen();
});

test('a new scan joins the stored ones', async () => {
  phone.goOnline();

  await lookUp('newspaper');
  await tap('See all');

  expect(await see('3 answers')).toBeOnTheScreen();
});
