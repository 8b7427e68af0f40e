import type { RequestHandler } from 'express';
import type { Log } from '../utils/log.ts';

/** Logs the route's pattern and never the URL, which can hold a position or a postcode. */
export function logRequests(log: Log): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('close', () => {
      const route = request.route?.path ?? '-';
      const outcome = response.writableEnded ? response.statusCode : 'cancelled';
      log(`${request.method} ${route} ${outcome} ${Math.round(performance.now() - startedAt)}ms`);
    });
    next();
  };
}
