import type { Log } from '../utils/log.ts';
import { PURGE_INTERVAL_MS, type PhotoStore } from './photoStore.ts';

/** Purges now and at every interval. Resolves to the function that stops the job. */
export async function startPurgeJob(photoStore: PhotoStore, log: Log): Promise<() => void> {
  const purge = (): Promise<void> =>
    photoStore.purge().catch((error) => log(`The photo purge did not finish: ${error}`));

  await purge();
  const timer = setInterval(purge, PURGE_INTERVAL_MS);
  return () => clearInterval(timer);
}
