import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Language, Region } from '@binocle/common';
import type { Browser, Page } from 'playwright-core';
import { SETTINGS_KEY, type Settings } from '../../client/storage/settingsStore.ts';
import { launchChromium } from '../support/chromium.ts';
import { drawJarJpeg } from './jarPicture.ts';
import type { Scene } from './scene.ts';

/** The smallest phone in use, and a common one with a notch and a home bar. */
const SCREENS = {
  '320': { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  '390': { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
};

// Icons are letters of a font too, but a phone leaves their size alone.
const LARGE_TEXT = `
  html { text-size-adjust: 200% !important }
  [style*="font-family: feather" i], [style*="font-family: ionicons" i] { text-size-adjust: 100% }`;

export type PhoneSetup = { width: keyof typeof SCREENS; language: Language; largeText: boolean };

/** A Chromium whose webcam looks at a jar. */
export async function launchWithCamera(workDir: string): Promise<Browser> {
  // One JPEG is a valid Motion JPEG film.
  const film = path.join(workDir, 'camera.mjpeg');
  writeFileSync(film, await drawJarJpeg());
  return launchChromium([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${film}`,
  ]);
}

/** A page with its own empty storage. Closing it forgets everything. */
export async function openPhone(browser: Browser, setup: PhoneSetup, scene: Scene): Promise<Page> {
  const { viewport, insets } = SCREENS[setup.width];
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    isMobile: true,
    locale: setup.language,
    reducedMotion: 'reduce',
    geolocation: scene.position && { latitude: scene.position.lat, longitude: scene.position.lng },
    permissions: [
      ...(scene.position ? ['geolocation'] : []),
      ...(scene.cameraDenied ? [] : ['camera']),
    ],
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

  if (setup.largeText) {
    await page.addInitScript((css) => {
      const sheet = new CSSStyleSheet();
      sheet.replaceSync(css);
      document.adoptedStyleSheets.push(sheet);
    }, LARGE_TEXT);
  }
  return page;
}

/** Saves the settings that onboarding would. */
export async function presetRegion(page: Page, region: Region): Promise<void> {
  const state: Partial<Settings> = {
    region,
    regionId: region.id,
    countryCode: region.countryCode,
    regionSource: 'manual',
  };
  await page.addInitScript(({ key, value }) => localStorage.setItem(key, value), {
    key: SETTINGS_KEY,
    value: JSON.stringify({ state }),
  });
}
