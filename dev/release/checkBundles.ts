import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from '../support/expo.ts';
import { CLIENT_DIR } from '../support/paths.ts';
import { findBundleFaults } from './bundleFaults.ts';

// `npm run check:bundles` exports both Hermes bundles and fails on what must not ship.

// Expo exports only to a folder inside the project.
const parentDir = path.join(CLIENT_DIR, 'dist');
mkdirSync(parentDir, { recursive: true });
const exportDir = mkdtempSync(path.join(parentDir, 'check-'));
const read = (file: string): Buffer => readFileSync(path.join(exportDir, file));

try {
  console.log('Exporting the iOS and Android bundles. The first time takes some minutes.');
  await runExpo(CLIENT_DIR, ['export', '--source-maps', '--output-dir', exportDir], {
    EXPO_PUBLIC_API_URL: 'https://binocle.example',
  });

  const { fileMetadata } = JSON.parse(read('metadata.json').toString());
  for (const platform of ['ios', 'android']) {
    const bundleFile: string = fileMetadata[platform].bundle;
    const bundle = read(bundleFile);
    const sources: string[] = JSON.parse(read(`${bundleFile}.map`).toString()).sources;
    console.log(`${platform}: ${sources.length} files, ${(bundle.length / 1e6).toFixed(1)} MB`);

    for (const fault of findBundleFaults(bundle, sources)) {
      console.error(`The ${platform} bundle ${fault}.`);
      process.exitCode = 1;
    }
  }
} finally {
  rmSync(exportDir, { recursive: true, force: true });
}
