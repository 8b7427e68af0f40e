import type { Country, CountryCode, Language, Region } from '@binocle/common';
import type { Database } from '../database/connect.ts';
import { splitList } from '../utils/lists.ts';

type RegionRow = {
  id: string;
  country_code: CountryCode;
  name: string;
  aliases: string;
  centroid_lat: number;
  centroid_lng: number;
  west: number;
  south: number;
  east: number;
  north: number;
  authority_name: string | null;
  authority_url: string | null;
};

export function listCountries(database: Database): Country[] {
  return database
    .prepare<[], Country>(
      `SELECT code, name, region_label AS regionLabel,
         (SELECT count(*) FROM regions WHERE country_code = code) AS regionCount
       FROM countries ORDER BY name`,
    )
    .all();
}

export function listRegions(database: Database): Region[] {
  return database
    .prepare<[], RegionRow>(
      `SELECT id, country_code, name, aliases, centroid_lat, centroid_lng, west, south, east, north,
         authority_name, authority_url
       FROM regions LEFT JOIN region_authorities ON region_id = id
       ORDER BY name`,
    )
    .all()
    .map(toRegion);
}

export function getRegionLanguage(database: Database, regionId: string): Language | null {
  const language = database.prepare<[string], Language | null>(
    'SELECT language FROM regions WHERE id = ?',
  );
  return language.pluck().get(regionId) ?? null;
}

function toRegion(row: RegionRow): Region {
  return {
    id: row.id,
    countryCode: row.country_code,
    name: row.name,
    centroidLat: row.centroid_lat,
    centroidLng: row.centroid_lng,
    bbox: [row.west, row.south, row.east, row.north],
    ruleSetId: row.id,
    aliases: splitList(row.aliases),
    authority:
      row.authority_name && row.authority_url
        ? { name: row.authority_name, url: row.authority_url }
        : null,
  };
}
