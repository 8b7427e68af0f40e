import { PHOTO_MAX_BYTES } from '@binocle/common';
import type { RequestHandler } from 'express';
import { tooManyPhotos } from '../photos/photoQueue.ts';

/** Bounds the wait for the model. */
export const MAX_PHOTOS_IN_HAND = 48;
/** Bounds the memory that uploads hold. The app's own photos are far too small to reach it. */
const MAX_BYTES_IN_HAND = 8 * PHOTO_MAX_BYTES;

/** Turns a photo away, before reading it, when too many are in hand. */
export function admitPhotos(): RequestHandler {
  let photosInHand = 0;
  let bytesInHand = 0;
  return (request, response, next) => {
    // No upload is read past the limit, whatever length it states or leaves out.
    const bytes = Math.min(Number(request.get('Content-Length') ?? Infinity), PHOTO_MAX_BYTES);
    if (photosInHand >= MAX_PHOTOS_IN_HAND || bytesInHand + bytes > MAX_BYTES_IN_HAND)
      throw tooManyPhotos();

    photosInHand += 1;
    bytesInHand += bytes;
    response.on('close', () => {
      photosInHand -= 1;
      bytesInHand -= bytes;
    });
    next();
  };
}
