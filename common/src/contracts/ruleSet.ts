import { z } from 'zod';
import { categoryIdSchema } from './category.ts';
import { materialIdSchema } from './dropoff.ts';
import { languageSchema } from './language.ts';
import { queryNumber } from './query.ts';
import { authoritySchema } from './region.ts';

/** What people say that a thing is made of. */
export const SUBSTANCES = [
  'plastic',
  'glass',
  'metal',
  'paper',
  'wood',
  'textile',
  'ceramic',
  'rubber',
  'leather',
  'stone',
  'foam',
  'bioplastic',
] as const;
export const substanceSchema = z.enum(SUBSTANCES);
export type Substance = z.infer<typeof substanceSchema>;

/** States that can change a thing's bin. */
export const STATES = [
  'powered',
  'not_empty',
  'dirty',
  'worn_out',
  'large',
  'no_deposit',
  'empty',
  'clean',
  'unpowered',
] as const;
const stateSchema = z.enum(STATES);
export type State = z.infer<typeof stateSchema>;

export const stateItemsSchema = z
  .partialRecord(stateSchema, z.string())
  .describe('The item that this becomes in each state');
export type StateItems = z.infer<typeof stateItemsSchema>;

const kindSchema = z
  .object({
    id: z.string(),
    madeOf: substanceSchema.nullable(),
    packaging: z.boolean(),
    material: materialIdSchema.nullable().describe('What a drop-off point must take'),
    mistakenFor: z.string().nullable().describe('The kind whose bin people wrongly use'),
    states: stateItemsSchema,
  })
  .meta({ id: 'Kind' });
export type Kind = z.infer<typeof kindSchema>;

export const binSchema = z
  .object({
    id: z.string(),
    categoryId: categoryIdSchema,
    categoryIds: z.array(categoryIdSchema),
    localName: z.string(),
    colourHex: z
      .string()
      .regex(/^#[0-9A-Fa-f]{6}$/)
      .nullable(),
    requiresDropoff: z.boolean(),
    confirmed: z.boolean(),
    note: z.string().nullable(),
  })
  .meta({ id: 'Bin' });
export type Bin = z.infer<typeof binSchema>;

const ruleExceptionSchema = z.object({
  when: z.string(),
  categoryId: categoryIdSchema,
  binId: z.string(),
});

const itemRuleSchema = z
  .object({
    itemKey: z.string(),
    kindId: z.string(),
    rank: z.int().describe('How common the item is, from 1 (most days) to 5 (rare)'),
    name: z.string(),
    terms: z.array(z.string()),
    broadTerms: z
      .array(z.string())
      .optional()
      .describe('Words that also mean items of other kinds'),
    states: stateItemsSchema.optional(),
    categoryId: categoryIdSchema,
    binId: z.string(),
    reason: z.string(),
    tips: z.array(z.string()),
    exceptions: z.array(ruleExceptionSchema),
  })
  .meta({ id: 'ItemRule' });
export type ItemRule = z.infer<typeof itemRuleSchema>;

export const ruleSetSchema = z
  .object({
    id: z.string(),
    version: z.int(),
    coverage: z.enum(['local', 'national']),
    checkedOn: z.iso.date(),
    authority: authoritySchema.nullable(),
    language: languageSchema,
    regionLanguage: languageSchema.nullable(),
    bins: z.array(binSchema),
    kinds: z.array(kindSchema),
    itemRules: z.array(itemRuleSchema),
  })
  .meta({ id: 'RuleSet' });
export type RuleSet = z.infer<typeof ruleSetSchema>;

export const ruleSetQuerySchema = z.object({
  since: queryNumber(z.int().nonnegative()).optional(),
  language: languageSchema.default('en'),
});
