import type { RequestHandler } from 'express';
import { tooManyPhotos } from '../photos/photoQueue.ts';

/** Bounds both the memory that uploads hold and the wait for the model. */
export const MAX_PHOTOS_IN_HAND = 48;

/** Turns a photo away, before reading it, when too many are in hand. */
export function admitPhotos(): RequestHandler {
  let inHand = 0;
  return (_request, response, next) => {
    if (inHand >= MAX_PHOTOS_IN_HAND) throw tooManyPhotos();
    inHand += 1;
    response.on('close', () => {
      inHand -= 1;
    });
    next();
  };
}
