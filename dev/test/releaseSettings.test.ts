import { expect, test } from 'vitest';
import { runExpo } from '../support/expo.ts';
import { CLIENT_DIR } from '../support/paths.ts';

const exportRelease = (settings) => runExpo(CLIENT_DIR, ['export'], settings);

test('a release is not built without a server address', async () => {
  const exporting = exportRelease({ EXPO_PUBLIC_API_URL: '' });

  await expect(exporting).rejects.toThrow('A release needs EXPO_PUBLIC_API_URL');
});

test('a release is not built with an http:// server address', async () => {
  const exporting = exportRelease({ EXPO_PUBLIC_API_URL: 'http://binocle.example' });

  await expect(exporting).rejects.toThrow('the https:// address of the server');
});

test('a release is not built with a secret Mapbox token', async () => {
  const exporting = exportRelease({
    EXPO_PUBLIC_API_URL: 'https://binocle.example',
    EXPO_PUBLIC_MAPBOX_TOKEN: 'sk.secret',
  });

  await expect(exporting).rejects.toThrow('must be a public pk. token');
});
