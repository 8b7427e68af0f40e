import { ERROR_STATUS, type ErrorReply } from '@binocle/common';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { ApiError } from '../utils/ApiError.ts';
import type { Log } from '../utils/log.ts';

export const refuseUnknownRoute: RequestHandler = () => {
  throw new ApiError('not_found', 'There is no such route.');
};

export function sendErrors(log: Log): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);

    const { code, message, retryAfterSeconds } = toApiError(error);
    if (code === 'internal') log(error.stack ?? String(error));
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(ERROR_STATUS[code]).json({ error: { code, message } } satisfies ErrorReply);
  };
}

// Express's own messages quote the request, so they are neither sent nor logged.
function toApiError(error: Error & { status?: number }): ApiError {
  if (error instanceof ApiError) return error;
  if (error.status === 413) return new ApiError('request_too_large', 'The request is too large.');
  if (error.status && error.status < 500) {
    return new ApiError('invalid_request', "The request's address or JSON body is malformed.");
  }
  return new ApiError('internal', 'Something went wrong on the server.');
}
