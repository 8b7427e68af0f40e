import type { Position } from '@binocle/common';
import { WORLD_PX } from '../../../client/utils/mapGeometry.ts';

export type Pixel = { x: number; y: number };

const DEGREES = 180 / Math.PI;
const radiusPx = (zoom: number): number => (WORLD_PX * 2 ** zoom) / (2 * Math.PI);

/** Web Mercator, in pixels east and south of where the equator meets Greenwich. */
export function toPixel({ lat, lng }: Position, zoom: number): Pixel {
  const radius = radiusPx(zoom);
  return { x: (radius * lng) / DEGREES, y: -radius * Math.asinh(Math.tan(lat / DEGREES)) };
}

export function toPosition({ x, y }: Pixel, zoom: number): Position {
  const radius = radiusPx(zoom);
  return { lat: Math.atan(Math.sinh(-y / radius)) * DEGREES, lng: (x / radius) * DEGREES };
}
