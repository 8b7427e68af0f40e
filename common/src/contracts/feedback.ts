import { z } from 'zod';
import { NOTE_MAX_LENGTH } from '../limits.ts';
import { categoryIdSchema } from './category.ts';
import { regionIdSchema } from './region.ts';

const keySchema = z.string().min(1).max(64);

export const feedbackSchema = z.object({
  id: z.guid(),
  scanItemKey: keySchema,
  suggestedCategoryId: categoryIdSchema.nullish(),
  note: z.string().max(NOTE_MAX_LENGTH).nullish(),
  regionId: regionIdSchema,
  shownBinId: keySchema.nullish(),
  suggestedBinId: keySchema.nullish(),
  rulesVersion: z.int().nonnegative().nullish(),
});
export type Feedback = z.infer<typeof feedbackSchema>;
