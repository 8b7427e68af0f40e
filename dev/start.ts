import { once } from 'node:events';
import { printBanner } from './launcher/banner.ts';
import { findLanAddress } from './launcher/lanAddress.ts';
import { startMetro } from './launcher/metro.ts';
import { requireFreePorts } from './launcher/ports.ts';
import { startServer } from './launcher/server.ts';
import { startPreview } from './preview/previewServer.ts';

// `npm run dev`: the server, Metro and the browser preview.

const ports = await requireFreePorts(process.env).catch((error: Error) => {
  console.error(`Binocle cannot start. ${error.message}`);
  process.exit(1);
});
const serverUrl = `http://127.0.0.1:${ports.server}`;
const lanAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress();

const server = startServer(ports.server);
const metro = startMetro({
  port: ports.metro,
  lanAddress,
  phoneServerUrl: process.env.EXPO_PUBLIC_API_URL || `http://${lanAddress}:${ports.server}`,
});
const services = [server, metro];

const interrupted = ['SIGINT', 'SIGTERM', 'SIGHUP'].map((signal) => once(process, signal));
try {
  const preview = await startPreview({ port: ports.preview, serverUrl, appSource: metro });
  printBanner({
    previewUrl: preview.url,
    expoGoUrl: `exp://${lanAddress}:${ports.metro}`,
    serverUrl,
  });
  process.exitCode = await Promise.race([
    Promise.race(interrupted).then(() => 0),
    Promise.race(services.map(({ exited }) => exited)).then(() => 1),
  ]);
} finally {
  await Promise.all(services.map(({ stop }) => stop()));
}
console.log('Binocle has stopped.');
process.exit();
