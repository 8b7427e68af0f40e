import path from 'node:path';
import express from 'express';
import { runExpo } from '../support/expo.ts';
import { DEV_DIR } from '../support/paths.ts';
import { startPreview, type Preview } from './previewServer.ts';

/** Builds the browser entry once and serves it on a free port. Runs share only Metro's cache. */
export async function startBuiltPreview(buildDir: string, serverUrl: string): Promise<Preview> {
  await runExpo(DEV_DIR, [
    'export:embed',
    ...['--platform', 'web'],
    ...['--entry-file', path.join(DEV_DIR, 'web.tsx')],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', path.join(buildDir, 'app.js')],
    ...['--assets-dest', buildDir],
  ]);

  const appSource = { bundleUrl: '/app.js', serve: express.static(buildDir) };
  return startPreview({ port: 0, serverUrl, appSource });
}
