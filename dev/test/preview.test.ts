import { rmSync } from 'node:fs';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { createEmptyDir } from '../../server/test/support/dataDir.ts';
import { picture } from '../../server/test/support/photos.ts';
import { startTestServer } from '../../server/test/support/testServer.ts';
import { startBuiltPreview } from '../preview/builtPreview.ts';
import { createDriver } from '../preview/driver.ts';
import { launchChromium } from '../support/chromium.ts';

const COLD_BUILD_MS = 600_000;
const VILNIUS = 'Vilniaus miesto savivaldybė';

let browser;
let preview;

beforeAll(async () => {
  const buildDir = createEmptyDir();
  const server = await startTestServer();
  preview = await startBuiltPreview(buildDir, server.url);
  // Hides the computer's own webcam, if it has one.
  browser = await launchChromium(['--use-fake-device-for-media-stream=device-count=0']);

  return async () => {
    await browser.close();
    preview.stop();
    await server.stop();
    rmSync(buildDir, { recursive: true });
  };
}, COLD_BUILD_MS);

const eventually = (read) => expect.poll(read, { timeout: 20_000 });

async function openInVilnius() {
  const page = await browser.newPage({ locale: 'en-GB' });
  onTestFinished(() => page.close());
  const app = createDriver(page, 'en');
  await page.goto(preview.url);
  await app.tap('onboarding.chooseManually');
  await app.tap('country.LT');
  await app.fill('region.search', 'Vilniaus');
  await app.find(VILNIUS).click();
  await app.waitFor('home.recent');
  return app;
}

async function describeItem(app, text) {
  await app.fill('describe.label', text);
  await app.tap('describe.submit');
  await app.waitFor('answer.why');
}

async function chooseFile(app, button, buffer) {
  await app.tap('common.takePhoto');
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(button)]);
  await chooser.setFiles({ name: 'jar.jpg', mimeType: 'image/jpeg', buffer });
}

const largeJpeg = () => picture(1600, 1200).jpeg().toBuffer();

test('a chosen region is still set after a reload', async () => {
  const app = await openInVilnius();

  await app.page.reload();

  await eventually(() => app.find(VILNIUS).isVisible()).toBe(true);
});

test('a description gets an answer', async () => {
  const app = await openInVilnius();

  await describeItem(app, 'newspaper');

  await eventually(() => app.find(/Paper and card/).isVisible()).toBe(true);
});

test.each(['capture.gallery', 'capture.shutter'])(
  'with no webcam, a file chosen through %s gets an answer',
  async (button) => {
    const app = await openInVilnius();

    await chooseFile(app, button, await largeJpeg());

    await eventually(() => app.find('Glass jar').isVisible()).toBe(true);
  },
);

test('a file that is no picture gets a message', async () => {
  const app = await openInVilnius();

  await chooseFile(app, 'capture.gallery', Buffer.from('a shopping list'));

  await eventually(() => app.find(app.t('capture.photoFailed')).isVisible()).toBe(true);
});

test('an answer and its 256 px thumbnail are still in history after a reload', async () => {
  const app = await openInVilnius();
  await chooseFile(app, 'capture.gallery', await largeJpeg());
  await app.waitFor('answer.why');

  await app.page.reload();
  await app.tap('home.seeAll');

  const thumbnail = app.page.getByRole('button', { name: 'Glass jar' }).locator('img');
  await eventually(() => thumbnail.evaluate((image) => image.naturalWidth)).toBe(256);
});

test('a row that is dragged open and deleted stays gone after a reload', async () => {
  const app = await openInVilnius();
  await describeItem(app, 'newspaper');
  await app.tap('common.back');
  await app.tap('home.seeAll');
  await app.waitFor('history.today');

  await app.swipeLeft(app.find('Newspaper'));
  await app.page.getByText(app.t('history.delete'), { exact: true }).click();
  await app.waitFor('history.firstPhoto');
  await app.page.reload();

  await eventually(() => app.find(app.t('home.noAnswers')).isVisible()).toBe(true);
});

test('sharing shows the text that a phone would share', async () => {
  const app = await openInVilnius();
  await describeItem(app, 'newspaper');

  await app.tap('answer.share');

  expect(await app.page.getByRole('dialog').innerText()).toMatch(
    /Newspaper → .+ \(Vilniaus .+\): /,
  );
});
