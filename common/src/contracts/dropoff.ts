import { z } from 'zod';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM } from '../limits.ts';
import { categoryIdSchema } from './category.ts';
import { queryLatSchema, queryLngSchema, queryNumber } from './query.ts';

/**
 * What a drop-off point can be known to take. Finer than a category: a battery box takes no paint.
 * `hazardous_waste` and `electricals` are for sources that say no more than that.
 */
export const MATERIAL_IDS = [
  'glass',
  'paper',
  'cardboard',
  'drink_cartons',
  'plastic',
  'cans',
  'deposit',
  'clothes',
  'shoes',
  'food',
  'garden',
  'general',
  'hazardous_waste',
  'batteries',
  'car_batteries',
  'bulbs',
  'medicines',
  'paint',
  'chemicals',
  'engine_oil',
  'cooking_oil',
  'electricals',
  'small_appliances',
  'large_appliances',
  'scrap_metal',
  'wood',
  'rubble',
  'bulky',
  'tyres',
] as const;
export const materialIdSchema = z.enum(MATERIAL_IDS);
export type MaterialId = z.infer<typeof materialIdSchema>;

export const dropOffPointSchema = z.object({
  id: z.string(),
  name: z.string().describe('Empty where the source gives none'),
  lat: z.number(),
  lng: z.number(),
  categories: z.array(categoryIdSchema),
  materials: z.array(materialIdSchema).describe('Empty where the source lists none'),
  source: z.enum(['curated', 'places']),
  openingHours: z.string().nullable(),
  credit: z.string().nullable(),
});
export type DropOffPoint = z.infer<typeof dropOffPointSchema>;

export const dropOffQuerySchema = z.object({
  lat: queryLatSchema,
  lng: queryLngSchema,
  radius: queryNumber(z.number().positive().max(MAX_RADIUS_KM)).default(DEFAULT_RADIUS_KM),
  category: categoryIdSchema.optional(),
});
export type DropOffQuery = z.infer<typeof dropOffQuerySchema>;
