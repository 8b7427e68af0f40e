import { z } from 'zod';
import { ImportError } from '../ImportError.ts';

export type JsonObject = Record<string, unknown>;

export const isObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const detail = (cause as Error).message.replace(/\s+/g, ' ');
    const advice = detail.includes('NaN')
      ? 'JSON has no NaN: replace each with null, and those points will be skipped.'
      : 'If the download was cut off, fetch it again.';
    throw new ImportError(`The file is not valid JSON (${detail}). ${advice}`, { cause });
  }
}

export function checkShape<Shape>(json: unknown, schema: z.ZodType<Shape>, what: string): Shape {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const firstFault = z.prettifyError({ issues: result.error.issues.slice(0, 1) });
  throw new ImportError(`The file is not ${what}:\n${firstFault}`);
}
