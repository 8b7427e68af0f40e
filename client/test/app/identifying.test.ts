import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { launchIn, phone, VILNIUS, wire } from '../support/app.tsx';
import { server } from '../support/server.ts';
import {
  findButton,
  lookUp,
  see,
  seeAnswer,
  submitPhoto,
  submitText,
  tap,
  type,
} from '../support/steps.ts';
import { leaveAndReturn, pressAndroidBack } from '../support/system.ts';

const requestIsOut = () => waitFor(() => expect(wire.requestsTo('/identify')).toHaveLength(1));
const noPhotoLingers = () => waitFor(() => expect(phone.temporaryPhotos.size).toBe(0));

beforeEach(() => launchIn(VILNIUS));

describe('a photo', () => {
  test('acceptance 3: a glass jar gets the glass bin, a reason, a tip and one History entry', async () => {
    const { reason, tips } = await server.getRule(VILNIUS, 'glass_jar');
    await submitPhoto();

    expect(await see('Glass')).toBeOnTheScreen();
    expect(await see(reason)).toBeOnTheScreen();
    expect(await see(tips[0])).toBeOnTheScreen();
    await tap('Back');
    await tap('See all');
    expect(await see('1 answer')).toBeOnTheScreen();
  });

  test('is uploaded at 1024 px', async () => {
    await submitPhoto();
    await seeAnswer();

    expect(phone.uploadedSizes).toEqual([1024]);
  });

  test('leaves only a 256 px thumbnail on the phone', async () => {
    await submitPhoto();
    await seeAnswer();

    expect([...phone.thumbnails.values()]).toEqual([256]);
    await noPhotoLingers();
  });

  test('has an answer from which Android’s back button leads Home, past the camera', async () => {
    await submitPhoto();
    await seeAnswer();

    pressAndroidBack();

    expect(await findButton(/^Change region/)).toBeOnTheScreen();
  });

  test('from the gallery is resized too, which drops its metadata', async () => {
    await tap('Take a photo');
    await tap('Gallery');
    await seeAnswer();

    expect(phone.uploadedSizes).toEqual([1024]);
  });

  test('that the phone cannot read gets a message and is discarded', async () => {
    phone.device.photos.resize = () => Promise.reject(new Error('Not an image'));
    await submitPhoto();

    expect(await see(/That photo could not be used/)).toBeOnTheScreen();
    await noPhotoLingers();
  });

  test('of no item says so and saves nothing', async () => {
    await server.modelSees({ none: 0.99 });
    await submitPhoto();

    expect(await see('No item recognised')).toBeOnTheScreen();
    expect(phone.scans()).toEqual([]);
  });

  test('without the model leads to text, which still works', async () => {
    await server.modelBecomesUnavailable();
    await submitPhoto();
    await see('Photos are unavailable');
    await tap('Describe instead');
    await submitText('glass jar');

    expect(await see('Stiklas')).toBeOnTheScreen();
  });

  test('is taken once on a double tap', async () => {
    const resize = jest.spyOn(phone.device.photos, 'resize');
    wire.hangs('/identify');
    await tap('Take a photo');
    const shutter = await findButton('Take photo');
    fireEvent.press(shutter);
    fireEvent.press(shutter);
    await requestIsOut();

    expect(resize).toHaveBeenCalledTimes(1);
  });
});

describe('without the camera', () => {
  test('denied access offers the system settings', async () => {
    phone.device.camera.requestPermission.mockResolvedValue(false);
    await tap('Take a photo');
    await tap('Open settings');

    expect(phone.device.links.openSystemSettings).toHaveBeenCalled();
  });

  test('access that is allowed in the settings starts the viewfinder on return', async () => {
    phone.device.camera.requestPermission.mockResolvedValue(false);
    await tap('Take a photo');
    await tap('Open settings');

    leaveAndReturn();

    expect(await findButton('Take photo')).toBeOnTheScreen();
  });

  test('a camera that fails to start leaves the gallery', async () => {
    phone.device.camera.Viewfinder = function Broken({ onError }) {
      useEffect(() => onError(), [onError]);
      return null;
    };
    await tap('Take a photo');
    await see('The camera did not start');
    await tap('Choose from gallery');

    expect(await seeAnswer()).toBeOnTheScreen();
  });
});

describe('a description', () => {
  test('acceptance 4: "pizza box" gets a category, a reason and tips', async () => {
    const { bin, reason, tips } = await server.getRule(VILNIUS, 'pizza_box');
    await submitText('pizza box');

    expect(await see(reason)).toBeOnTheScreen();
    expect(await see(bin.localName)).toBeOnTheScreen();
    expect(await see('Paper and card')).toBeOnTheScreen();
    expect(await see(tips[0])).toBeOnTheScreen();
  });

  test.each([
    ['too short', ' a ', 'Type at least 2 characters.'],
    ['too long', 'a very old jar '.repeat(9), 'Use no more than 120 characters.'],
    ['repetitive', 'aaaa', /only repeats characters/],
  ])('that is %s is refused on the phone', async (_fault, text, message) => {
    await submitText(text);

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(wire.requestsTo('/identify')).toEqual([]);
  });

  test('is completed by a tap on a suggestion', async () => {
    await type('Describe it', 'banana p');
    await tap('Banana peel');
    await seeAnswer();

    expect(phone.scans()).toMatchObject([{ item_key: 'banana_peel', query: 'Banana peel' }]);
  });

  test('is cleared once it has its answer', async () => {
    await lookUp('pizza box');

    expect(await screen.findByLabelText('Describe it')).toHaveDisplayValue('');
  });

  test('is kept when the phone is offline', async () => {
    phone.goOffline();
    await submitText('pizza box');
    await tap('Edit description');

    expect(await screen.findByLabelText('Describe it')).toHaveDisplayValue('pizza box');
  });

  test('is answered although the phone wrongly reports no connection', async () => {
    phone.device.network.isConnected = async () => false;

    await submitText('pizza box');

    expect(await seeAnswer()).toBeOnTheScreen();
  });

  test('makes one request on a double tap', async () => {
    await type('Describe it', 'pizza box');
    const submit = await findButton('Find the bin');
    act(() => {
      fireEvent.press(submit);
      fireEvent.press(submit);
    });
    await seeAnswer();

    expect(wire.requestsTo('/identify')).toHaveLength(1);
  });
});

describe('a failed attempt', () => {
  test('acceptance 12: a 429 shows "Try again later" and saves no record', async () => {
    wire.replies('/identify', 429, { error: { code: 'rate_limited', message: 'Too many.' } });
    await submitText('pizza box');

    expect(await see('Try again later')).toBeOnTheScreen();
    expect(phone.scans()).toEqual([]);
  });

  test('times out after 20 s', async () => {
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });
    wire.hangs('/identify');
    await submitText('pizza box');

    await act(() => jest.advanceTimersByTimeAsync(15_000));
    expect(screen.getByText('Finding the right bin…')).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(5100));
    expect(screen.getByText('That took too long')).toBeOnTheScreen();
  });

  test('cut off midway leaves no record and no thumbnail', async () => {
    wire.breaks('/identify');
    await submitPhoto();
    await see('No connection');

    expect(phone.scans()).toEqual([]);
    expect(phone.thumbnails.size).toBe(0);
  });

  test('is retried with the same photo', async () => {
    wire.replies('/identify', 500, {});
    await submitPhoto();
    await see('Something went wrong');
    wire.recovers();
    await tap('Retry');
    await seeAnswer();

    expect(phone.uploadedSizes).toEqual([1024, 1024]);
  });

  test('whose reply is not an identification saves nothing', async () => {
    wire.replies('/identify', 200, 'Sign in to this Wi-Fi');
    await submitText('pizza box');

    expect(await see('That could not be read')).toBeOnTheScreen();
    expect(phone.scans()).toEqual([]);
  });

  test('that is cancelled drops its request and its photo', async () => {
    wire.hangs('/identify');
    await submitPhoto();
    await requestIsOut();
    await tap('Cancel');

    await waitFor(
      () => expect(wire.requestsTo('/identify')).toMatchObject([{ outcome: 'dropped' }]),
      { timeout: 10_000 },
    );
    await noPhotoLingers();
  });
});
