import type { Language } from '@binocle/common';
import type { ParseKeys } from 'i18next';
import type { Locator, Page } from 'playwright-core';
import { createI18n } from '../../client/locales/i18n.ts';

type Values = Record<string, string | number>;

/** Uses the preview as a person would. Controls go by translation key, so any language will do. */
export type Driver = {
  page: Page;
  t: (key: ParseKeys, values?: Values) => string;
  /** What has this whole text or label on the top screen. */
  find: (text: string | RegExp) => Locator;
  tap: (key: ParseKeys, values?: Values) => Promise<void>;
  waitFor: (key: ParseKeys, values?: Values) => Promise<void>;
  fill: (label: ParseKeys, text: string) => Promise<void>;
  swipeLeft: (row: Locator) => Promise<void>;
  scrollToEnd: () => Promise<void>;
};

export function createDriver(page: Page, language: Language): Driver {
  const t = createI18n(language).t as Driver['t'];

  // Covered screens stay in the page, hidden only from screen readers.
  const onTopScreen = page.locator(':visible:not([aria-hidden="true"] *)');
  const find: Driver['find'] = (text) =>
    page
      .getByLabel(text, { exact: true })
      .or(page.getByText(text, { exact: true }))
      .and(onTopScreen)
      .last();

  return {
    page,
    t,
    find,
    tap: (key, values) => find(t(key, values)).click(),
    waitFor: (key, values) => find(t(key, values)).waitFor(),
    fill: (label, text) => page.getByLabel(t(label), { exact: true }).and(onTopScreen).fill(text),

    async swipeLeft(row) {
      await row.hover();
      const { right, top } = await row.evaluate((element) => element.getBoundingClientRect());
      await page.mouse.move(right - 4, top + 4);
      await page.mouse.down();
      await page.mouse.move(right - 140, top + 4, { steps: 10 });
      await page.mouse.up();
    },

    async scrollToEnd() {
      await page.locator('#root').hover();
      await page.mouse.wheel(0, 10_000);
    },
  };
}
