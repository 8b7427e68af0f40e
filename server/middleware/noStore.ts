import type { RequestHandler } from 'express';

/** Phones keep an HTTP cache on disk, which would otherwise store URLs that hold positions. */
export const noStore: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};
