import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DARK_THEME } from '../../constants/theme.ts';
import { BERLIN, launch, launchIn, phone, restart, wire } from '../support/app.tsx';
import {
  choose,
  findButton,
  lookUp,
  see,
  seeAnswer,
  submitPhoto,
  submitText,
  tap,
} from '../support/steps.ts';

const ON_DARK = { color: DARK_THEME.colours.ink };

async function deleteAllLocalData() {
  await tap('Settings');
  await tap('Delete all local data');
  await tap('Delete everything');
  await see('Where do you live?');
}

describe('theme and language', () => {
  test('acceptance 9: dark and Swedish apply at once and outlast a restart', async () => {
    await launchIn(BERLIN);
    await tap('Settings');
    await choose('Dark');
    await tap('Language');
    await choose('Svenska');
    expect(await see('Inställningar')).toHaveStyle(ON_DARK);

    await restart();
    expect(await see('Senaste')).toHaveStyle(ON_DARK);
  });

  test.each([
    [['fr', 'de'], 'Deutsch'],
    [['fr'], 'English'],
  ])('a phone set to %j starts in %s', async (preferredLanguages, language) => {
    phone.device.preferredLanguages = preferredLanguages;
    await launch();

    expect(await see(language)).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  test('camera and location are not asked for before a tap that needs them', async () => {
    await launch();
    await tap('Choose manually');
    await tap('Austria');
    await choose('Burgenland');
    await lookUp('glass jar');

    expect(phone.device.camera.requestPermission).not.toHaveBeenCalled();
    expect(phone.device.location.findPosition).not.toHaveBeenCalled();
  });

  test('with both permissions denied, a manual region and text still give an answer', async () => {
    phone.device.camera.requestPermission.mockResolvedValue(false);
    await launch();
    await tap('Use my location');
    await tap('Austria');
    await choose('Burgenland');
    await tap('Take a photo');
    await see('Camera access is off');
    await submitText('glass jar');

    expect(await seeAnswer()).toBeOnTheScreen();
  });

  test('"Reset device ID" changes the header of the next request', async () => {
    await launchIn(BERLIN);
    await lookUp('glass jar');
    await tap('Settings');
    await tap('Reset device ID');
    await tap('Reset');
    await tap('Back');
    await lookUp('glass jar');

    const [before, after] = wire.requestsTo('/identify');
    expect(after.deviceId).not.toBe(before.deviceId);
  });

  test('the privacy note names everything that leaves the phone', async () => {
    await launchIn(BERLIN);
    await tap('Settings');
    await tap('Privacy');

    const topics = /^(Photos|Descriptions|Position|IP address|Device ID|Reports|Map requests)$/;
    expect(await screen.findAllByText(topics)).toHaveLength(7);
  });

  test('the privacy note links to the publisher’s policy', async () => {
    phone.device.privacyPolicyUrl = 'https://binocle.example/privacy';
    await launchIn(BERLIN);
    await tap('Settings');
    await tap('Privacy');

    fireEvent.press(await screen.findByRole('link', { name: /Privacy policy/ }));

    await waitFor(() =>
      expect(phone.device.links.openWebsite).toHaveBeenCalledWith(phone.device.privacyPolicyUrl),
    );
  });

  test('"Delete all local data" leaves no typed word, region or device ID in any file', async () => {
    await launchIn(BERLIN);
    await lookUp('Gwendolyn’s pizza box');
    const traces = ['Gwendolyn', BERLIN, phone.settings().deviceId];
    const storedTraces = () => traces.filter((trace) => phone.storedText().includes(trace));
    expect(storedTraces()).toEqual(traces);

    await deleteAllLocalData();

    expect(storedTraces()).toEqual([]);
  });

  test('"Delete all local data" leaves no thumbnail', async () => {
    await launchIn(BERLIN);
    await submitPhoto();
    await seeAnswer();
    await tap('Back');
    await deleteAllLocalData();

    expect(phone.thumbnails.size).toBe(0);
  });

  test('a launch removes the photos that a crash left behind', async () => {
    phone.temporaryPhotos.set('file:///cache/left.jpg', 4032);
    phone.thumbnails.set('stray.jpg', 256);
    await launch();

    await waitFor(() => expect([...phone.temporaryPhotos, ...phone.thumbnails]).toEqual([]));
  });
});

test('the data credits link to the licence of OpenStreetMap', async () => {
  await launchIn(BERLIN);
  await tap('Settings');
  await tap('Data credits');

  expect(
    await screen.findByRole('link', { name: '© OpenStreetMap contributors' }),
  ).toHaveTextContent(/ODbL/);
});

test('a screen that crashes offers a way back to Home', async () => {
  const reactLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.device.camera.Viewfinder = () => {
    throw new Error('The viewfinder crashed.');
  };
  await launchIn(BERLIN);
  await tap('Take a photo');
  await tap('Start again');
  reactLog.mockRestore();

  expect(await findButton('Take a photo')).toBeOnTheScreen();
});
