import path from 'node:path';
import { countryCodeSchema, languageSchema } from '@binocle/common';
import { z } from 'zod';
import { blankAsNull, readCsv } from './dataFiles.ts';

const degrees = z.string().min(1).transform(Number).pipe(z.number());

const countryRow = z.object({
  code: countryCodeSchema,
  name: z.string(),
  region_label: z.string(),
});

const nameRow = z.object({
  id: z.string(),
  name: z.string().min(1),
  language: blankAsNull.pipe(languageSchema.nullable()),
  aliases: z.string(),
});

const extentRow = z.object({
  id: z.string(),
  centroid_lat: degrees,
  centroid_lng: degrees,
  west: degrees,
  south: degrees,
  east: degrees,
  north: degrees,
});

export type RegionRow = z.infer<typeof nameRow> &
  z.infer<typeof extentRow> & { country_code: string };

type RegionTables = { countries: z.infer<typeof countryRow>[]; regions: RegionRow[] };

export function readRegionFiles(folder: string): RegionTables {
  const extentRows = readCsv(path.join(folder, 'extents.csv'), extentRow);
  const extents = new Map(extentRows.map((row) => [row.id, row]));
  return {
    countries: readCsv(path.join(folder, 'countries.csv'), countryRow),
    regions: readCsv(path.join(folder, 'regions.csv'), nameRow).map((region) => {
      const extent = extents.get(region.id);
      if (!extent) throw new Error(`extents.csv has no row for ${region.id}.`);
      return { ...region, ...extent, country_code: region.id.slice(0, 2) };
    }),
  };
}
