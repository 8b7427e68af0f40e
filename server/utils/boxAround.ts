import { haversineKm, type Position } from '@binocle/common';

export type Box = [west: number, south: number, east: number, north: number];

export const KM_PER_DEGREE = haversineKm({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });

export const kmPerDegreeEast = (lat: number): number =>
  KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

export function boxAround({ lat, lng }: Position, radiusKm: number): Box {
  const north = radiusKm / KM_PER_DEGREE;
  const east = radiusKm / kmPerDegreeEast(lat);
  return [lng - east, lat - north, lng + east, lat + north];
}
