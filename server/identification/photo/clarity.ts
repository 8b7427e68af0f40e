import type { ItemProbabilities } from '@binocle/common';
import type { Photo } from '../../photos/decodePhoto.ts';

const CHANNELS = 3;
const GREEN = 1;
/** A pixel is on an edge when it differs this much, of 255, from the mean of its two neighbours. */
const EDGE_CONTRAST = 9;
/** About the outline of a coin on a bare table. */
const LEAST_EDGE_PIXELS = 50;
/** Below the confidence that the app shows as sure. */
const TRUST_IN_UNCLEAR_PHOTO = 0.5;

/** The model names something even in a dark or blurred frame, so there it is only half believed. */
export function doubtIfUnclear(probabilities: ItemProbabilities, photo: Photo): ItemProbabilities {
  // A shaken camera smears edges in one direction only.
  const across = countEdgePixels(photo, CHANNELS);
  const down = countEdgePixels(photo, CHANNELS * photo.sizePx);
  if (Math.min(across, down) >= LEAST_EDGE_PIXELS) return probabilities;

  return new Map([...probabilities].map(([key, chance]) => [key, chance * TRUST_IN_UNCLEAR_PHOTO]));
}

/** Neighbours lie `step` bytes apart. Green stands for brightness. */
function countEdgePixels({ pixels, sizePx }: Photo, step: number): number {
  let count = 0;
  for (let row = 1; row < sizePx - 1; row++) {
    for (let column = 1; column < sizePx - 1; column++) {
      const at = CHANNELS * (row * sizePx + column) + GREEN;
      const around = ((pixels[at - step] ?? 0) + (pixels[at + step] ?? 0)) / 2;
      if (Math.abs((pixels[at] ?? 0) - around) >= EDGE_CONTRAST) count += 1;
    }
  }
  return count;
}
