import type { ItemProbabilities } from '@binocle/common';
import type { Photo } from '../photos/decodePhoto.ts';

export type PhotoIdentifier = {
  /** Why photos cannot be identified just now, or null when they can. */
  unavailableReason: () => string | null;
  identify: (photo: Photo) => Promise<ItemProbabilities>;
};
