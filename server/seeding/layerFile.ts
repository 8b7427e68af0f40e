import { categoryIdSchema } from '@binocle/common';
import { z } from 'zod';
import { readYaml } from './dataFiles.ts';

/** Sources name most colours in words. Each word is drawn in one shade everywhere. */
export const SHADES = {
  black: '#1C1C1E',
  grey: '#6B7280',
  silver: '#C0C4CA',
  white: '#FFFFFF',
  blue: '#0057B8',
  light_blue: '#7DB9E8',
  green: '#2E8B57',
  dark_green: '#1B5E20',
  teal: '#0F8B8D',
  yellow: '#FFD500',
  orange: '#F57C00',
  red: '#E30613',
  burgundy: '#7B1E3A',
  pink: '#F48FB1',
  purple: '#6A2C91',
  brown: '#7B4A21',
  beige: '#D9C3A0',
};

const colourSchema = z.union([
  z.string().regex(/^#[0-9A-F]{6}$/),
  z.enum(Object.keys(SHADES) as (keyof typeof SHADES)[]).transform((word) => SHADES[word]),
]);

const binSchema = z.strictObject({
  category: categoryIdSchema,
  name: z.string().min(1),
  colour: colourSchema.optional(),
  dropoff: z.boolean().optional(),
  takes: z.array(z.string()).default([]),
  note: z.string().optional(),
  unless: z.strictObject({ when: z.string(), bin: z.string() }).optional(),
  source: z.httpUrl().optional(),
});

const ruleSchema = z.union([
  z.string().transform((stream) => ({ stream, except: {} })),
  z.strictObject({ stream: z.string(), except: z.record(z.string(), z.string()) }),
]);

const layerSchema = z.strictObject({
  parent: z.string().optional(),
  checked: z.iso.date().optional(),
  authority: z.strictObject({ name: z.string().min(1), url: z.httpUrl() }).optional(),
  bins: z.record(z.string(), binSchema).default({}),
  without: z.array(z.string()).default([]),
  kinds: z.record(z.string(), ruleSchema).default({}),
  items: z.record(z.string(), ruleSchema).default({}),
});

export type Layer = z.infer<typeof layerSchema> & { id: string };

export function readLayerFile(file: string): Layer[] {
  const layers = readYaml(file, z.record(z.string(), layerSchema));
  return Object.entries(layers).map(([id, layer]) => ({ id, ...layer }));
}
