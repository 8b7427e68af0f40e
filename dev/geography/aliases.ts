import path from 'node:path';
import { group } from 'd3-array';
import { z } from 'zod';
import { findRegionId, findRegionIdsNear } from '../../server/geography/locate.ts';
import { readCsv } from '../../server/seeding/dataFiles.ts';
import { splitList } from '../../server/utils/lists.ts';
import { REGIONS_DIR, writeRegionCsv } from './output.ts';
import type { Town } from './towns.ts';

const NAMES_FILE = path.join(import.meta.dirname, 'data', 'names.csv');

// The phone downloads a country's aliases whole, so only its larger towns are listed.
const TOWNS_PER_COUNTRY = 2000;
const MIN_POPULATION = 1000;
const MIN_TOWNS_PER_REGION = 3;

// A village called Lund must not compete with the city, but a town this large keeps its name.
const NAMESAKE_MIN_POPULATION = 10_000;
const BORDER_MARGIN_KM = 0.2;

const regionRow = z.object({ id: z.string(), name: z.string(), language: z.string() });
const namesRow = z.object({ region_id: z.string(), names: z.string().transform(splitList) });

type PlacedTown = Town & { regionId: string };

/** Rewrites the aliases of regions.csv: a region's other names first, then its towns by size. */
export function writeAliases(towns: Town[]): void {
  const regions = readCsv(path.join(REGIONS_DIR, 'regions.csv'), regionRow);
  const names = new Map(readCsv(NAMES_FILE, namesRow).map((row) => [row.region_id, row.names]));
  const taken = new Set([...regions.map(({ name }) => name), ...[...names.values()].flat()]);
  const distinct = towns.filter(
    ({ name, population }) => !taken.has(name) || population >= NAMESAKE_MIN_POPULATION,
  );
  const townsByRegion = group(keepLargest(distinct.flatMap(place)), ({ regionId }) => regionId);

  const rows = regions.map((region) => {
    const townNames = (townsByRegion.get(region.id) ?? []).map(({ name }) => name);
    const aliases = new Set([...(names.get(region.id) ?? []), ...townNames]);
    aliases.delete(region.name);
    return { ...region, aliases: [...aliases].join('|') };
  });
  writeRegionCsv('regions.csv', rows);
}

/** A wrong alias would give a whole town the wrong bins, so a town in any doubt is left out. */
function place(town: Town): PlacedTown[] {
  const regionId = findRegionId(town);
  if (!regionId) return [];
  const witnesses = town.statedRegionId
    ? [town.statedRegionId]
    : findRegionIdsNear(town, BORDER_MARGIN_KM);
  return witnesses.every((id) => id === regionId) ? [{ ...town, regionId }] : [];
}

function keepLargest(towns: PlacedTown[]): PlacedTown[] {
  const byCountry = group(towns, ({ regionId }) => regionId.slice(0, 2));
  const byRegion = group(towns, ({ regionId }) => regionId);
  return [
    ...[...byRegion.values()].flatMap((own) => own.slice(0, MIN_TOWNS_PER_REGION)),
    ...[...byCountry.values()]
      .flatMap((own) => own.slice(0, TOWNS_PER_COUNTRY))
      .filter(({ population }) => population >= MIN_POPULATION),
  ];
}
