import { z } from 'zod';

/** Every error that the API sends, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_device_id: 400,
  invalid_text: 400,
  invalid_postcode: 400,
  unknown_region: 400,
  photo_missing: 400,
  photo_unreadable: 400,
  not_found: 404,
  postcode_unlisted: 404,
  request_too_large: 413,
  photo_too_large: 413,
  photo_format_unsupported: 415,
  rate_limited: 429,
  internal: 500,
  model_unavailable: 503,
  busy: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

// `code` is any string, so that an installed app can still read a newer server's errors.
export const errorReplySchema = z
  .object({
    error: z.object({ code: z.string(), message: z.string() }),
  })
  .meta({ id: 'ErrorReply' });
export type ErrorReply = z.infer<typeof errorReplySchema>;
