import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { Browser } from 'playwright-core';
import { createDriver } from '../preview/driver.ts';
import type { Backend } from './backend.ts';
import type { Options } from './options.ts';
import { openPhone, presetRegion, type PhoneSetup } from './phone.ts';
import type { Scene } from './scene.ts';
import { createStage } from './stage.ts';

const BERLIN = 'DE-11000';
const ANIMATION_MS = 400;

export type Studio = { browser: Browser; backend: Backend; previewUrl: string; options: Options };

/** Plays a scene once and returns its picture in each theme. A failure leaves a picture too. */
export async function shoot(studio: Studio, scene: Scene, setup: PhoneSetup): Promise<string[]> {
  const { browser, backend, previewUrl, options } = studio;
  const { language, width } = setup;
  const regionId = scene.regionId ?? BERLIN;

  const page = await openPhone(browser, setup, scene);
  page.on('pageerror', (error) => console.warn(`${scene.name}: the app threw ${error.stack}`));

  async function savePicture(ending: string): Promise<string> {
    const file = path.join(options.out, `${scene.name}.${language}.${width}.${ending}.png`);
    await page.screenshot({ path: file });
    return file;
  }

  try {
    if (scene.regionId !== null) await presetRegion(page, await backend.getRegion(regionId));
    await page.goto(previewUrl);
    await page.getByRole('button').first().waitFor();
    await scene.play(
      createStage(createDriver(page, language), () => backend.getRuleSet(regionId, language)),
    );
    await page.waitForFunction(() => !document.querySelector('video')?.paused);
    // A phone has no pointer to leave a control looking hovered.
    await page.mouse.move(0, 0);

    const files: string[] = [];
    for (const theme of options.theme) {
      await page.emulateMedia({ colorScheme: theme });
      await setTimeout(ANIMATION_MS);
      files.push(await savePicture(theme));
    }
    return files;
  } catch (error) {
    console.error(`${scene.name} failed in ${language} at ${width}. ${error}`);
    process.exitCode = 1;
    return [await savePicture('FAILED')];
  } finally {
    await page.close();
  }
}
