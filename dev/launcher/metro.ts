import { createProxyMiddleware } from 'http-proxy-middleware';
import type { AppSource } from '../preview/previewServer.ts';
import { EXPO_CLI, EXPO_SETTINGS } from '../support/expo.ts';
import { DEV_DIR } from '../support/paths.ts';
import { startService, type Service } from './service.ts';

const BROWSER_BUNDLE = '/dev/web.bundle?platform=web&dev=true';

type Options = { port: number; lanAddress: string; phoneServerUrl: string };

/** One Metro builds both entries: go.tsx for Expo Go and web.tsx for the browser. */
export function startMetro({ port, lanAddress, phoneServerUrl }: Options): Service & AppSource {
  const service = startService({
    name: 'metro',
    cwd: DEV_DIR,
    nodeArgs: [EXPO_CLI, 'start', '--go', '--port', String(port)],
    env: {
      ...EXPO_SETTINGS,
      ...process.env,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      EXPO_PUBLIC_API_URL: phoneServerUrl,
    },
    readyLine: /Waiting on/,
  });

  const url = `http://127.0.0.1:${port}`;
  const proxy = createProxyMiddleware({ target: url, ws: true });

  // Asking for the bundle now starts the first build before anyone opens the page.
  service.ready
    .then(() => fetch(url + BROWSER_BUNDLE, { method: 'HEAD' }))
    .catch(() => {
      // Metro prints its own faults, and the page will ask again.
    });

  return {
    ...service,
    bundleUrl: BROWSER_BUNDLE,
    async serve(request, response, next) {
      await service.ready;
      await proxy(request, response, next);
    },
  };
}
