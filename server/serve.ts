import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { createApp } from './app.ts';
import { openDatabase } from './database/open.ts';
import type { PhotoIdentifier } from './identification/photoIdentifier.ts';
import { indexAhead } from './identification/textIndex.ts';
import { listInheritedFaults } from './models/bundledModel.ts';
import { createPhotoStore } from './photos/photoStore.ts';
import { startPurgeJob } from './photos/purgeJob.ts';
import { watchRulebook } from './rules/rulebook.ts';
import type { Settings } from './settings.ts';
import type { Clock } from './utils/clock.ts';
import type { Log } from './utils/log.ts';

const TIMEOUTS = {
  // A stalled upload holds one of the places for photos, and the app has given up by then.
  requestTimeout: 25_000,
  connectionsCheckingInterval: 1000,
  // Longer than a proxy's usual minute, or it would now and then reuse a closing connection.
  keepAliveTimeout: 65_000,
};

export type RunningServer = {
  port: number;
  /** Does now what the first descriptions would otherwise wait for. */
  warmUp: () => Promise<void>;
  /** Finishes the requests in hand first. */
  stop: () => Promise<void>;
};

type Parts = { settings: Settings; identifier: PhotoIdentifier; clock: Clock; log: Log };

/** Prepares the data folder, then listens. */
export async function serve(parts: Parts): Promise<RunningServer> {
  const { settings, clock, log } = parts;
  const database = openDatabase(settings.dataDir);
  for (const { fault, value } of listInheritedFaults(database)) {
    log(
      `An override no longer fits the bundled data (${fault}: ${value}). See the view rule_faults.`,
    );
  }

  const photoStore = createPhotoStore(database, path.join(settings.dataDir, 'uploads'), clock);
  const stopPurging = await startPurgeJob(photoStore, log);

  const currentRulebook = watchRulebook(database);
  const app = createApp({ ...parts, database, photoStore }, currentRulebook);
  const server = createServer(TIMEOUTS, app);
  await once(server.listen(settings.port), 'listening');

  async function stop(): Promise<void> {
    stopPurging();
    // Without this, a connection that is busy now would idle for seconds after its reply.
    server.keepAliveTimeout = 1;
    await once(server.close(), 'close');
    database.close();
  }

  return {
    port: (server.address() as AddressInfo).port,
    warmUp: () => indexAhead(currentRulebook().textIndex),
    stop,
  };
}
