import { haversineKm, type Position, type Region } from '@binocle/common';

const EQUATOR_KM = 40_075;
/** The width of the world at zoom 0, as Mapbox counts zoom. */
export const WORLD_PX = 512;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** The distance to the region's bounding box, and 0 inside it. */
export function kmOutside({ bbox }: Pick<Region, 'bbox'>, position: Position): number {
  const [west, south, east, north] = bbox;
  const nearest = { lat: clamp(position.lat, south, north), lng: clamp(position.lng, west, east) };
  return haversineKm(position, nearest);
}

/** The zoom at which a distance from the centre spans this many pixels. */
export function zoomToSpan(centre: Position, distanceKm: number, spanPx: number): number {
  const parallelKm = EQUATOR_KM * Math.cos((centre.lat * Math.PI) / 180);
  return Math.log2((parallelKm / WORLD_PX) * (spanPx / distanceKm));
}
