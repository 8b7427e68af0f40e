import type { Feature } from 'geojson';
import { boxAround } from './box.ts';
import { polygonsOf, reshape, type Area, type Outline } from './mapshaper.ts';
import { writeRegionCsv } from './output.ts';

const CENTROID_DECIMALS = 3;
const BOX_DECIMALS = 2;

type Centred = Feature<Outline, { id: string; lat: number; lng: number }>;

export function writeExtents(regions: Area[]): void {
  // The true centre of a district that surrounds a town lies in the town, so an inner point is used.
  const centred = reshape<Centred>(
    regions,
    `-each 'lat = this.innerY, lng = this.innerX' -sort id`,
  );
  const rows = centred.map(({ properties: { id, lat, lng }, geometry }) => {
    const [west, south, east, north] = boxAround(polygonsOf(geometry).flat(2), BOX_DECIMALS);
    return {
      id,
      centroid_lat: lat.toFixed(CENTROID_DECIMALS),
      centroid_lng: lng.toFixed(CENTROID_DECIMALS),
      west,
      south,
      east,
      north,
    };
  });
  writeRegionCsv('extents.csv', rows);
}
