import type { Database } from './database/connect.ts';
import type { PhotoIdentifier } from './identification/photoIdentifier.ts';
import type { PhotoStore } from './photos/photoStore.ts';
import type { Rulebook } from './rules/rulebook.ts';
import type { Settings } from './settings.ts';
import type { Clock } from './utils/clock.ts';
import type { Log } from './utils/log.ts';

/** What the server is built from. */
export type AppParts = {
  database: Database;
  identifier: PhotoIdentifier;
  photoStore: PhotoStore;
  clock: Clock;
  log: Log;
  settings: Pick<Settings, 'trustedProxies' | 'addressLimitPerHour'>;
};

/** What routes and controllers are handed. */
export type Context = AppParts & { currentRulebook: () => Rulebook };
