import {
  chooseItem,
  ERROR_STATUS,
  IDENTIFY_TIMEOUT_MS,
  type ErrorCode,
  type RuleSet,
} from '@binocle/common';
import type { Route } from 'playwright-core';
import type { Driver } from '../preview/driver.ts';

const HOUR_MS = 3_600_000;

const EARLIER_ANSWERS = [
  { itemKey: 'newspaper', hoursAgo: 100 },
  { itemKey: 'banana_peel', hoursAgo: 25 },
  { itemKey: 'battery', hoursAgo: 24 },
  { itemKey: 'milk_carton', hoursAgo: 1 },
];

/** What a scene can do. A `route` is the start of an API path, such as '/identify'. */
export type Stage = Driver & {
  /** Decides the next answers, for photos and text alike. An empty object is "no item". */
  modelSees: (itemProbabilities: Record<string, number>) => Promise<void>;
  serverFails: (route: string, code: ErrorCode) => Promise<void>;
  serverHangs: (route: string) => Promise<void>;
  goOffline: () => Promise<void>;
  /** These four start on Home. */
  describe: (text: string) => Promise<void>;
  takePhoto: () => Promise<void>;
  describeUntilTimeout: (text: string) => Promise<void>;
  fillHistory: () => Promise<void>;
};

export function createStage(driver: Driver, getRuleSet: () => Promise<RuleSet>): Stage {
  const { page, tap, fill, waitFor } = driver;

  async function intercept(route: string, reply: (request: Route) => unknown): Promise<void> {
    await page.route(({ pathname }) => pathname.startsWith(`/api${route}`), reply);
  }

  async function leaveAnswer(): Promise<void> {
    await waitFor('answer.why');
    await tap('common.back');
  }

  const stage: Stage = {
    ...driver,

    async modelSees(itemProbabilities) {
      const json = chooseItem(new Map(Object.entries(itemProbabilities)), await getRuleSet());
      await intercept('/identify', (request) => request.fulfill({ json }));
    },
    serverFails: (route, code) =>
      intercept(route, (request) =>
        request.fulfill({ status: ERROR_STATUS[code], json: { error: { code, message: code } } }),
      ),
    serverHangs: (route) => intercept(route, () => {}),
    goOffline: () => page.context().setOffline(true),

    async describe(text) {
      await fill('describe.label', text);
      await tap('describe.submit');
    },
    async takePhoto() {
      await tap('common.takePhoto');
      await tap('capture.shutter');
    },
    async describeUntilTimeout(text) {
      await page.clock.install();
      await stage.serverHangs('/identify');
      await Promise.all([page.waitForRequest('**/identify'), stage.describe(text)]);
      await page.clock.fastForward(IDENTIFY_TIMEOUT_MS);
    },
    async fillHistory() {
      for (const { itemKey, hoursAgo } of EARLIER_ANSWERS) {
        await page.clock.setSystemTime(Date.now() - hoursAgo * HOUR_MS);
        await stage.modelSees({ [itemKey]: 0.95 });
        await stage.describe(itemKey.replaceAll('_', ' '));
        await leaveAnswer();
      }
      await page.clock.setSystemTime(Date.now());
      await stage.modelSees({ glass_jar: 0.95 });
      await stage.takePhoto();
      await leaveAnswer();
    },
  };
  return stage;
}
