import { z } from 'zod';

/** A number in a query string. Unlike z.coerce, it refuses an empty or repeated parameter. */
export const queryNumberSchema = z.string().trim().min(1).transform(Number);

export const queryLatSchema = queryNumberSchema.pipe(z.number().min(-90).max(90));
export const queryLngSchema = queryNumberSchema.pipe(z.number().min(-180).max(180));
