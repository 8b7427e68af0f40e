import { z } from 'zod';
import { queryLatSchema, queryLngSchema } from './query.ts';

export const COUNTRY_CODES = [
  'AT',
  'CH',
  'DE',
  'DK',
  'EE',
  'FI',
  'GB',
  'IE',
  'LT',
  'LV',
  'SE',
] as const;
export const countryCodeSchema = z.enum(COUNTRY_CODES).meta({ id: 'CountryCode' });
export type CountryCode = z.infer<typeof countryCodeSchema>;

export const countrySchema = z
  .object({
    code: countryCodeSchema,
    name: z.string(),
    regionLabel: z.string(),
    regionCount: z.int(),
  })
  .meta({ id: 'Country' });
export type Country = z.infer<typeof countrySchema>;

export const regionIdSchema = z.string().min(1).max(64);

export const authoritySchema = z.object({ name: z.string(), url: z.string() });
export type Authority = z.infer<typeof authoritySchema>;

export const regionSchema = z
  .object({
    id: regionIdSchema,
    countryCode: countryCodeSchema,
    name: z.string(),
    centroidLat: z.number(),
    centroidLng: z.number(),
    bbox: z
      .tuple([z.number(), z.number(), z.number(), z.number()])
      .describe('West, south, east, north'),
    ruleSetId: z.string(),
    aliases: z.array(z.string()),
    authority: authoritySchema.nullable(),
  })
  .meta({ id: 'Region' });
export type Region = z.infer<typeof regionSchema>;

export const regionsQuerySchema = z.object({
  country: z.string().toUpperCase().pipe(countryCodeSchema),
});

export const lookupQuerySchema = z
  .object({ lat: queryLatSchema.optional(), lng: queryLngSchema.optional() })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'Give both lat and lng, or neither.',
  );

export const lookupReplySchema = z.object({
  countryCode: countryCodeSchema.nullable(),
  region: regionSchema.nullable(),
  nearby: z.array(regionSchema),
});
export type LookupReply = z.infer<typeof lookupReplySchema>;

export const postcodeReplySchema = z.object({ regions: z.array(regionSchema) });
export type PostcodeReply = z.infer<typeof postcodeReplySchema>;
