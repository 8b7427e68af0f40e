import type { CategoryId, DropOffPoint, MaterialId } from '@binocle/common';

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
    categories: categories.split('|') as CategoryId[],
    materials: materials ? (materials.split('|') as MaterialId[]) : [],
    source: 'curated',
    openingHours,
    credit,
  };
}
