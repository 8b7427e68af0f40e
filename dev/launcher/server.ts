import path from 'node:path';
import { seedSamplePoints } from '../sampleData/seedSamplePoints.ts';
import { DEV_DIR, ROOT_DIR } from '../support/paths.ts';
import { startService, type Service } from './service.ts';

const DEV_DATA_DIR = path.join(DEV_DIR, '.data');

/** The server as `npm start` runs it, but on a data folder of its own. */
export function startServer(port: number): Service {
  const dataDir = process.env.DATA_DIR || DEV_DATA_DIR;
  const server = startService({
    name: 'server',
    cwd: ROOT_DIR,
    nodeArgs: ['--import', 'tsx', 'server/main.ts'],
    env: { ...process.env, PORT: String(port), DATA_DIR: dataDir },
    readyLine: /listening on port/,
  });

  // Any other folder may be a real one, where invented places must never appear.
  if (dataDir === DEV_DATA_DIR) {
    server.ready
      .then(() => seedSamplePoints(dataDir))
      .catch((error) => console.error(`The sample drop-off points were not added. ${error}`));
  }
  return server;
}
