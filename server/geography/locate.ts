import type { Position } from '@binocle/common';
import { COUNTRY_SHAPES_FILE, loadOnce, REGION_SHAPES_FILE } from './files.ts';
import { indexShapes, type ShapeIndex } from './shapeIndex.ts';

const NEARBY_KM = 1;

// Territorial waters reach 22 km out. A small radius is tried first because it is far cheaper.
const SNAP_RADII_KM = [0, 3, 25];

const readShapes = (bytes: Buffer): ShapeIndex => indexShapes(JSON.parse(bytes.toString()));
const countries = loadOnce(COUNTRY_SHAPES_FILE, readShapes);
const regions = loadOnce(REGION_SHAPES_FILE, readShapes);

/**
 * National borders are exact and include coastal waters, while the regions' lines are coarse. So
 * the border decides the country, and the position goes to that country's nearest region: a pier
 * is covered, and a street just across the border is not.
 */
export function findRegionId(position: Position): string | null {
  const [countryCode] = countries().idsNear(position, 0);
  if (!countryCode) return null;

  for (const radiusKm of SNAP_RADII_KM) {
    const regionId = findRegionIdsNear(position, radiusKm).find((id) => id.startsWith(countryCode));
    if (regionId) return regionId;
  }
  return null;
}

/** The regions of any country within the radius, nearest first. */
export function findRegionIdsNear(position: Position, radiusKm = NEARBY_KM): string[] {
  return regions().idsNear(position, radiusKm);
}
