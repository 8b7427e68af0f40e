import type { ItemProbabilities } from '@binocle/common';
import PQueue from 'p-queue';
import type { PhotoIdentifier } from '../identification/photoIdentifier.ts';
import { ApiError } from '../utils/ApiError.ts';
import type { Clock } from '../utils/clock.ts';
import type { Log } from '../utils/log.ts';
import { decodePhoto } from './decodePhoto.ts';
import type { PhotoStore } from './photoStore.ts';

/** One photo is decoded while another is in the model. */
const CONCURRENCY = 2;
/** Leaves time to answer before the app gives up. */
export const MAX_WAIT_MS = 12_000;
const RETRY_AFTER_SECONDS = 5;

export type PhotoQueue = (upload: Buffer, isCancelled: () => boolean) => Promise<ItemProbabilities>;

type Parts = { identifier: PhotoIdentifier; photoStore: PhotoStore; clock: Clock; log: Log };

export function tooManyPhotos(): ApiError {
  return new ApiError(
    'busy',
    'Too many photos are waiting. Try again shortly.',
    RETRY_AFTER_SECONDS,
  );
}

/** Decodes, stores and identifies uploads in turn, and drops those that nobody waits for. */
export function createPhotoQueue({ identifier, photoStore, clock, log }: Parts): PhotoQueue {
  const queue = new PQueue({ concurrency: CONCURRENCY });

  async function identify(upload: Buffer): Promise<ItemProbabilities> {
    const photo = await decodePhoto(upload);
    const [probabilities] = await Promise.all([
      identifier.identify(photo),
      // The answer does not depend on the stored copy, so a full disk must not cost the answer.
      photoStore.save(photo).catch((error) => log(`A photo was not stored: ${error}`)),
    ]);
    return probabilities;
  }

  return (upload, isCancelled) => {
    const deadline = clock().getTime() + MAX_WAIT_MS;
    const takeTurn = async (): Promise<ItemProbabilities> => {
      if (isCancelled() || clock().getTime() > deadline) throw tooManyPhotos();
      return identify(upload);
    };
    return queue.add(takeTurn, { throwOnTimeout: true });
  };
}
