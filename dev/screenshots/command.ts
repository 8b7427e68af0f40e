import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import PQueue from 'p-queue';
import { startBuiltPreview } from '../preview/builtPreview.ts';
import { startBackend } from './backend.ts';
import { saveContactSheets } from './contactSheets.ts';
import { readOptions } from './options.ts';
import { launchWithCamera } from './phone.ts';
import { loadScenes, type Scene } from './scene.ts';
import { shoot, type Studio } from './shoot.ts';

// `npm run screenshots`. docs/development.md lists the options.

const PAGES_AT_ONCE = 3;

async function shootAll(studio: Studio, scenes: Scene[]): Promise<void> {
  const { width: widths, language: languages, 'large-text': largeText, out } = studio.options;
  const queue = new PQueue({ concurrency: PAGES_AT_ONCE });

  for (const width of widths) {
    const shots = languages.flatMap((language) =>
      scenes.map((scene) => () => shoot(studio, scene, { width, language, largeText })),
    );
    const pictures = (await queue.addAll(shots, { throwOnTimeout: true })).flat();
    console.log(`${pictures.length} pictures at ${width} wide are in ${out}. Side by side:`);
    console.log((await saveContactSheets(pictures, Number(width))).join('\n'));
  }
}

const workDir = mkdtempSync(path.join(tmpdir(), 'binocle-screenshots-'));
process.on('exit', () => rmSync(workDir, { recursive: true }));

try {
  const options = readOptions(process.argv.slice(2));
  const scenes = await loadScenes(options.scene);
  const backend = await startBackend(path.join(workDir, 'data'));
  console.log('Building the app.');
  const preview = await startBuiltPreview(path.join(workDir, 'build'), backend.url);
  const browser = await launchWithCamera(workDir);

  await shootAll({ browser, backend, previewUrl: preview.url, options }, scenes);

  await browser.close();
  preview.stop();
  await backend.stop();
} catch (error) {
  console.error(String(error));
  process.exit(1);
}
