import { z } from 'zod';

/** A number in a query string. Unlike z.coerce, it refuses an empty or repeated parameter. */
export function queryNumber(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(
    (text) => (typeof text === 'string' && text.trim() ? Number(text) : text),
    schema,
  );
}

export const queryLatSchema = queryNumber(z.number().min(-90).max(90));
export const queryLngSchema = queryNumber(z.number().min(-180).max(180));
