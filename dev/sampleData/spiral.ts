import type { Position } from '@binocle/common';
import { KM_PER_DEGREE, kmPerDegreeEast } from '../../server/utils/boxAround.ts';

// Turning by this angle each time spreads any number of points evenly around a centre.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** The position of the numbered point, `km` from the centre. */
export function spiralAround({ lat, lng }: Position, index: number, km: number): Position {
  return {
    lat: lat + (km * Math.cos(index * GOLDEN_ANGLE)) / KM_PER_DEGREE,
    lng: lng + (km * Math.sin(index * GOLDEN_ANGLE)) / kmPerDegreeEast(lat),
  };
}
