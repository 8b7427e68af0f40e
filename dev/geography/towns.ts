import { readFileSync } from 'node:fs';
import { COUNTRY_CODES, type Position } from '@binocle/common';
import Papa from 'papaparse';
import { sourcePath } from './sources.ts';

export type Town = Position & {
  name: string;
  population: number;
  /** The region that GeoNames files the town under, in the countries whose codes we share. */
  statedRegionId: string | null;
};

// prettier-ignore
const COLUMNS = [
  'id', 'name', 'asciiName', 'otherNames', 'lat', 'lng', 'class', 'feature', 'country',
  'otherCountries', 'admin1', 'admin2', 'admin3', 'admin4', 'population',
] as const;
type Row = Record<(typeof COLUMNS)[number], string>;

// GeoNames lists Åland apart from Finland.
const COUNTRIES = new Set<string>([...COUNTRY_CODES, 'AX']);
const ABANDONED_FEATURES = new Set(['PPLH', 'PPLQ', 'PPLW']);

const STATED_REGION_ID: Record<string, (row: Row) => string> = {
  AT: (row) => `AT-${Number(row.admin1)}`,
  CH: (row) => `CH-${row.admin1}`,
  DE: (row) => `DE-${row.admin3}`,
  DK: (row) => `DK-0${row.admin2}`,
  SE: (row) => `SE-${row.admin2}`,
};

/** GeoNames' towns, villages and city quarters in the covered countries, largest first. */
export function readTowns(): Town[] {
  const text = `${COLUMNS.join('\t')}\n${readFileSync(sourcePath('towns', 'cities500.txt'), 'utf8')}`;
  const { data } = Papa.parse<Row>(text, { header: true, delimiter: '\t', fastMode: true });
  return data
    .filter((row) => COUNTRIES.has(row.country) && !ABANDONED_FEATURES.has(row.feature))
    .map((row) => ({
      name: row.name,
      lat: Number(row.lat),
      lng: Number(row.lng),
      population: Number(row.population),
      statedRegionId: STATED_REGION_ID[row.country]?.(row) ?? null,
    }))
    .sort((a, b) => b.population - a.population);
}
