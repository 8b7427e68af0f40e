import { parseArgs } from 'node:util';
import { categoryIdSchema, materialIdSchema } from '@binocle/common';
import { z } from 'zod';
import { ImportError } from './ImportError.ts';

export const USAGE = `Usage: npm run import:dropoff -- FILE [options]

FILE is OpenStreetMap data (.osm.pbf, Overpass JSON, GeoJSON) or a list (CSV, GeoJSON, JSON).

  --dry-run            report what would happen, and change nothing
  --category ID        what the points take, where the file does not say
  --material ID        the same, more exactly: batteries rather than hazardous
  --credit TEXT        the credit that the data's licence asks for
  --where COLUMN=A,B   keep only these rows; COLUMN!=A,B leaves them out
  --crs EPSG:CODE      the grid of the coordinates, or a PROJ definition
  --encoding NAME      such as windows-1257, if letters come out wrong

Columns, where their headings are unusual:
  --lat COLUMN --lng COLUMN   latitude and longitude, or northing and easting
  --position COLUMN           both in one column
  --name COLUMN  --materials COLUMN  --hours COLUMN

Sources:
  --source NAME        the earlier import that this file replaces, or a name for a new one
  --prune              remove the points that the file no longer lists, however many
  --forget NAME        take a source and its points off the map (give no FILE)

--category, --material, --where, --name, --materials and --hours may be repeated.`;

const one = { type: 'string' } as const;
const several = { type: 'string', multiple: true } as const;
const flag = { type: 'boolean' } as const;

const FLAGS = {
  help: flag,
  'dry-run': flag,
  category: several,
  material: several,
  credit: one,
  where: several,
  crs: one,
  encoding: one,
  lat: one,
  lng: one,
  position: one,
  name: several,
  materials: several,
  hours: several,
  source: one,
  prune: flag,
  forget: one,
};

const text = z.string().trim().min(1);
const texts = z.array(text).default([]);
const commaLists = texts.transform((lists) => lists.flatMap((list) => list.split(/\s*,\s*/)));

const rowFilterSchema = z
  .string()
  .regex(/^[^=]+=/, 'write it as COLUMN=VALUE or COLUMN!=VALUE')
  .transform((written) => {
    const [column = '', operator, ...rest] = written.split(/(!?=)/);
    return { written, column, keeps: operator === '=', value: rest.join('') };
  });

const optionsSchema = z
  .object({
    help: z.boolean().default(false),
    dryRun: z.boolean().default(false),
    category: commaLists.pipe(z.array(categoryIdSchema)),
    material: commaLists.pipe(z.array(materialIdSchema)),
    credit: text.optional(),
    where: z.array(rowFilterSchema).default([]),
    crs: text.optional(),
    encoding: text.optional(),
    lat: text.optional(),
    lng: text.optional(),
    position: text.optional(),
    name: texts,
    materials: texts,
    hours: texts,
    source: text.optional(),
    prune: z.boolean().default(false),
    forget: text.optional(),
  })
  .refine(({ lat, lng }) => !lat === !lng, { path: ['lat'], error: 'give it together with --lng' });

export type Options = z.infer<typeof optionsSchema>;

export function parseCommandLine(args: string[]): { files: string[]; options: Options } {
  try {
    const { values, positionals } = parseArgs({ args, options: FLAGS, allowPositionals: true });
    const options = optionsSchema.parse({ ...values, dryRun: values['dry-run'] });
    return { files: positionals, options };
  } catch (cause) {
    const problems =
      cause instanceof z.ZodError
        ? cause.issues.map(({ path, message }) => `--${String(path[0])}: ${message}`)
        : [(cause as Error).message];
    throw new ImportError([...problems, '--help lists the options.'].join('\n'), { cause });
  }
}
