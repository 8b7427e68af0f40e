import { haversineKm, type Position } from '@binocle/common';
import Flatbush from 'flatbush';
import { boxAround } from '../utils/boxAround.ts';

/** Containers this close stand on one site, and their pins would overlap. */
export const SAME_SITE_KM = 0.025;

type FindNear<Item> = (centre: Position, radiusKm: number) => Item[];

export function indexByPosition<Item extends Position>(items: Item[]): FindNear<Item> {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const { lat, lng } of items) index.add(lng, lat);
  index.finish();

  return (centre, radiusKm) =>
    index
      .search(...boxAround(centre, radiusKm))
      .sort((a, b) => a - b)
      .map((found) => items[found] as Item)
      .filter((item) => haversineKm(centre, item) <= radiusKm);
}
