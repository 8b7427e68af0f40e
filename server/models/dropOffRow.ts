import type { CategoryId, DropOffPoint, MaterialId } from '@binocle/common';
import { splitList } from '../utils/lists.ts';

/** A row as an array, which the driver builds faster than an object. */
export type PointRow = [
  id: string,
  name: string,
  lat: number,
  lng: number,
  categories: string,
  materials: string,
  openingHours: string | null,
  credit: string | null,
];

export function toPoint(row: PointRow): DropOffPoint {
  const [id, name, lat, lng, categories, materials, openingHours, credit] = row;
  return {
    id,
    name,
    lat,
    lng,
    categories: splitList(categories) as CategoryId[],
    materials: splitList(materials) as MaterialId[],
    source: 'curated',
    openingHours,
    credit,
  };
}
