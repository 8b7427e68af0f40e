import type { Position } from '@binocle/common';
import polyline from '@googlemaps/polyline-codec';
import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import isInPolygon from 'point-in-polygon-hao';

/** Coordinates are kept to this many decimals, about 10 m. */
export const SHAPE_DECIMALS = 4;

/** A polygon of a country or region, cut to one grid cell so that it is quick to decode and test. */
export type Shape = {
  id: string;
  box: [west: number, south: number, east: number, north: number];
  /** The outline and then the holes, as encoded polylines of longitude and latitude. */
  rings: string[];
};

export type ShapeIndex = {
  /** The ids that lie within the radius, nearest first. A radius of 0 asks what holds the position. */
  idsNear: (position: Position, radiusKm: number) => string[];
};

type Point = [lng: number, lat: number];

export function indexShapes(shapes: Shape[]): ShapeIndex {
  const boxes = new Flatbush(shapes.length);
  for (const { box } of shapes) boxes.add(...box);
  boxes.finish();

  function idsNear({ lat, lng }: Position, radiusKm: number): string[] {
    const point: Point = [lng, lat];
    const ruler = new CheapRuler(lat, 'kilometers');
    const found = boxes
      .search(...ruler.bufferPoint(point, radiusKm))
      .flatMap((index) => shapes[index] ?? [])
      .map((shape) => ({ id: shape.id, distanceKm: measureKm(ruler, point, shape) }))
      .filter(({ distanceKm }) => distanceKm <= radiusKm)
      .sort((a, b) => a.distanceKm - b.distanceKm);
    return [...new Set(found.map(({ id }) => id))];
  }

  return { idsNear };
}

function measureKm(ruler: CheapRuler, point: Point, shape: Shape): number {
  const rings = shape.rings.map((ring) => polyline.decode(ring, SHAPE_DECIMALS));
  // A point on an edge, such as a line of the grid, gives 0 rather than true.
  if (isInPolygon(point, rings) !== false) return 0;
  return Math.min(...rings.map((ring) => ruler.pointOnLine(ring, point).dist));
}
