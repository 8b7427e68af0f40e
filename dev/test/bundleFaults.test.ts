import { expect, test } from 'vitest';
import { findBundleFaults } from '../release/bundleFaults.ts';

const CLEAN = Buffer.from('task.done pk.eyJ1IjoiYSJ9.abc');

test('a bundle of app code, libraries and a public token has no fault', () => {
  const sources = ['/client/device/types.ts', '/common/src/index.ts', '/node_modules/a/dev/b.js'];

  expect(findBundleFaults(CLEAN, sources)).toEqual([]);
});

test.each(['/dev/standIns/photos.ts', '/client/test/setup.ts', '/server/app.ts'])(
  '%s in a bundle is a fault',
  (source) => {
    expect(findBundleFaults(CLEAN, [source])).toEqual([`holds ${source}`]);
  },
);

test('a secret token is found where Hermes has packed it against other strings', () => {
  const bundle = Buffer.from(['Settings', 'sk', '.eyJ1IjoiYSJ9.abc', 'History'].join(''));

  expect(findBundleFaults(bundle, [])).toEqual(['holds a secret Mapbox token']);
});
