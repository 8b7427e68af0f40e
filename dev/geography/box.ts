import type { Position } from 'geojson';
import type { Shape } from '../../server/geography/shapeIndex.ts';

/** The box that holds every point, rounded outwards. */
export function boxAround(points: Position[], decimals: number): Shape['box'] {
  const scale = 10 ** decimals;
  const lngs = points.map(([lng = NaN]) => lng * scale);
  const lats = points.map(([, lat = NaN]) => lat * scale);
  const lowest = (values: number[]): number =>
    Math.floor(values.reduce((a, b) => Math.min(a, b))) / scale;
  const highest = (values: number[]): number =>
    Math.ceil(values.reduce((a, b) => Math.max(a, b))) / scale;
  return [lowest(lngs), lowest(lats), highest(lngs), highest(lats)];
}
