import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { BERLIN, launchIn, phone, restart, wire } from '../support/app.tsx';
import { server } from '../support/server.ts';
import { choose, findButton, see, seeAnswer, submitPhoto, tap, type } from '../support/steps.ts';

const UNSURE = { glass_jar: 0.5, milk_carton: 0.3 };

async function photograph(seen) {
  await server.modelSees(seen);
  await submitPhoto();
  await seeAnswer();
}

async function openFeedback() {
  await photograph({ milk_carton: 0.95 });
  await tap('Incorrect');
}

const reportsOnServer = () =>
  server.select(`SELECT * FROM feedback_reports WHERE device_id = '${phone.settings().deviceId}'`);

const noReportWaits = () => waitFor(() => expect(phone.scans()[0].waiting_report).toBeNull());

beforeEach(() => launchIn(BERLIN));

describe('a sure answer', () => {
  test('acceptance 10: is shared as item, bin, region and reason, with no device ID', async () => {
    const { reason } = await server.getRule(BERLIN, 'milk_carton');
    await photograph({ milk_carton: 0.95 });
    await tap('Share');

    await waitFor(() =>
      expect(phone.device.share).toHaveBeenCalledWith(
        `Milk carton → Wertstofftonne (Berlin): ${reason}`,
      ),
    );
  });

  test('has no confidence note and no alternatives', async () => {
    await photograph({ milk_carton: 0.6, glass_jar: 0.3 });

    expect(screen.queryByText('Not sure about this one')).toBeNull();
    expect(screen.queryByText('Is it one of these?')).toBeNull();
  });

  test('shows where the item goes in an exception', async () => {
    await photograph({ beer_can: 0.95 });

    expect(
      screen.getByLabelText('No deposit mark? Then it goes in: Wertstofftonne.'),
    ).toBeOnTheScreen();
  });

  test('links a confirmed bin to its authority', async () => {
    const { ruleSet } = await server.getRule(BERLIN, 'milk_carton');
    await photograph({ milk_carton: 0.95 });
    fireEvent.press(screen.getByRole('link', { name: /confirmed for your region/ }));

    await waitFor(() =>
      expect(phone.device.links.openWebsite).toHaveBeenCalledWith(ruleSet.authority.url),
    );
  });

  test('is spoken to screen readers', async () => {
    await photograph({ milk_carton: 0.95 });

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'Milk carton. Goes in: Wertstofftonne.',
      ),
    );
  });

  test('is still shown when it cannot be saved, and says so', async () => {
    phone.refusesWrites();
    await photograph({ milk_carton: 0.95 });

    expect(await see(/could not be saved to your history/)).toBeOnTheScreen();
    expect(phone.thumbnails.size).toBe(0);
  });
});

describe('an unsure answer', () => {
  test('advises a retake from several angles', async () => {
    await photograph(UNSURE);

    expect(await see(/Retake the photo from several angles/)).toBeOnTheScreen();
  });

  test('comes with a warning haptic', async () => {
    await photograph(UNSURE);

    expect(phone.device.haptic).toHaveBeenLastCalledWith('warning');
  });

  test('is corrected, with its record, by one tap on an alternative', async () => {
    await photograph(UNSURE);
    await tap('Milk carton');

    expect(await screen.findByRole('heading', { name: 'Milk carton' })).toBeOnTheScreen();
    expect(phone.scans()).toMatchObject([
      { item_key: 'milk_carton', local_bin_name: 'Wertstofftonne' },
    ]);
  });

  test('can be taken back after a wrong tap', async () => {
    await photograph(UNSURE);
    await tap('Milk carton');
    await tap('Glass jar');

    expect(await screen.findByRole('heading', { name: 'Glass jar' })).toBeOnTheScreen();
  });

  test('keeps its doubt but offers no alternatives when it is opened again', async () => {
    await photograph(UNSURE);
    await tap('Back');
    await tap('Best guess');

    expect(await see('Not sure about this one')).toBeOnTheScreen();
    expect(screen.queryByText('Is it one of these?')).toBeNull();
  });
});

describe('a report', () => {
  test('acceptance 6: marks the record as disputed and prompts a retake', async () => {
    await openFeedback();
    await choose('Hausmüll');
    await tap('Send report');

    expect(await see(/retake the photo from several angles/)).toBeOnTheScreen();
    await tap('Back to the answer');
    expect(await see('Disputed')).toBeOnTheScreen();
    expect(phone.scans()).toMatchObject([{ disputed: 1 }]);
  });

  test('reaches the server with its bin and note', async () => {
    await openFeedback();
    await choose('Hausmüll');
    await type('Note (optional)', ' It was "half" full. ');
    await tap('Send report');
    await see('Report sent');

    expect(await reportsOnServer()).toMatchObject([
      {
        region_id: BERLIN,
        item_key: 'milk_carton',
        suggested_category_id: 'general',
        note: 'It was "half" full.',
      },
    ]);
  });

  test('leads back to the camera', async () => {
    await openFeedback();
    await tap('Send report');
    await tap('Retake photo');

    expect(await findButton('Take photo')).toBeOnTheScreen();
  });

  test('that ends late does not undo a correction made meanwhile', async () => {
    wire.hangs('/feedback');
    await photograph(UNSURE);
    await tap('Incorrect');
    await tap('Send report');
    await waitFor(() => expect(wire.requestsTo('/feedback')).toHaveLength(1));
    await tap('Back');
    await tap('Milk carton');
    await screen.findByRole('heading', { name: 'Milk carton' });

    wire.dropsOpenRequests();
    await see('Disputed');

    expect(screen.getByRole('heading', { name: 'Milk carton' })).toBeOnTheScreen();
  });

  test('made offline is sent on reconnecting', async () => {
    await openFeedback();
    phone.goOffline();
    await tap('Send report');
    await see('Report saved');
    phone.goOnline();
    await noReportWaits();

    expect(await reportsOnServer()).toHaveLength(1);
  });

  test('that the server could not take is sent at the next launch', async () => {
    wire.replies('/feedback', 503, {});
    await openFeedback();
    await tap('Send report');
    await see('Report saved');
    wire.recovers();
    await restart();
    await noReportWaits();

    expect(await reportsOnServer()).toHaveLength(1);
  });

  test('that can be neither sent nor kept says so', async () => {
    phone.device.thumbnails.keep = () => Promise.reject(new Error('The disk is full.'));
    await openFeedback();
    phone.goOffline();
    await tap('Send report');

    expect(await see(/That could not be saved/)).toBeOnTheScreen();
  });

  test('with a typed note is left only after a question', async () => {
    await openFeedback();
    await type('Note (optional)', 'It is a jar');
    await tap('Back');
    await tap('Discard');

    expect(await seeAnswer()).toBeOnTheScreen();
  });
});
