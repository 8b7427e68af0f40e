import { getChromePath } from 'chrome-launcher';
import { chromium, type Browser } from 'playwright-core';

/** Starts the Chromium or Chrome that is installed, or the one that CHROME_PATH names. */
export function launchChromium(args: string[] = []): Promise<Browser> {
  // Otherwise a headless Chromium emulates a graphics card, which is slower than having none.
  return chromium.launch({ executablePath: getChromePath(), args: ['--disable-gpu', ...args] });
}
