import { z } from 'zod';
import { languageSchema } from './language.ts';
import { regionIdSchema } from './region.ts';

/** The item key of a photo that shows no item, or of text that matches none. */
export const NO_ITEM = 'none';

export const identifyContextSchema = z.object({
  regionId: regionIdSchema,
  language: languageSchema.default('en'),
});

export const identifyTextSchema = identifyContextSchema.extend({ text: z.string().trim() });

export const identificationSchema = z
  .object({
    itemKey: z.string(),
    name: z.string(),
    confidence: z.number().min(0).max(1).describe('The chance that the bin is right'),
    rulesVersion: z.int(),
    alternatives: z.array(z.object({ itemKey: z.string(), name: z.string() })),
  })
  .meta({ id: 'Identification' });
export type Identification = z.infer<typeof identificationSchema>;

/**
 * All that an identifier gives: the chance of each item key, NO_ITEM included. Whatever is missing
 * from a total of 1 is the chance of a thing that the vocabulary lacks.
 */
export type ItemProbabilities = ReadonlyMap<string, number>;
