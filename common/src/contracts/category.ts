import { z } from 'zod';

export const CATEGORY_IDS = [
  'recycling',
  'food',
  'glass',
  'general',
  'paper',
  'hazardous',
  'textiles',
  'electrical',
  'garden',
  'deposit',
  'dropoff_other',
] as const;
export const categoryIdSchema = z.enum(CATEGORY_IDS).meta({ id: 'CategoryId' });
export type CategoryId = z.infer<typeof categoryIdSchema>;

/** Categories that are brought somewhere, unless the region's bin says otherwise. */
export const DROPOFF_CATEGORY_IDS: readonly CategoryId[] = [
  'hazardous',
  'textiles',
  'electrical',
  'deposit',
  'dropoff_other',
];

/** Categories that can start a fire or poison someone if they end up in a household bin. */
export const HARMFUL_CATEGORY_IDS: readonly CategoryId[] = ['hazardous', 'electrical'];
