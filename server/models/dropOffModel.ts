import {
  haversineKm,
  MAX_DROPOFF_POINTS,
  type DropOffPoint,
  type DropOffQuery,
} from '@binocle/common';
import type { Database } from '../database/connect.ts';
import { boxAround, KM_PER_DEGREE, kmPerDegreeEast } from '../utils/boxAround.ts';
import { toPoint, type PointRow } from './dropOffRow.ts';

// In a city the nearest points lie well inside the radius, so smaller circles are tried first.
const TRIAL_RADII_KM = [3, 10];

// SQL narrows the search on a flat map, which within the largest radius errs by less than this.
const FLAT_MAP_MARGIN = 1.01;

const FLAT_KM = `sqrt(
  (lat - @lat) * (lat - @lat) * @kmNorth * @kmNorth + (lng - @lng) * (lng - @lng) * @kmEast * @kmEast
)`;

const IN_CIRCLE = `lat BETWEEN @south AND @north AND lng BETWEEN @west AND @east
  AND instr(categories, @category) AND source = 'curated' AND ${FLAT_KM} <= @radiusKm`;

/** The curated points within the radius, nearest first, up to the limit of a reply. */
export function listNearestPoints(database: Database, query: DropOffQuery): DropOffPoint[] {
  return database
    .prepare<[object], PointRow>(
      `SELECT id, name, lat, lng, categories, materials, opening_hours, credit
       FROM dropoff_points WHERE ${IN_CIRCLE}`,
    )
    .raw()
    .all(circle(query, findReachKm(database, query) * FLAT_MAP_MARGIN))
    .map(toPoint)
    .map((point) => ({ point, distanceKm: haversineKm(query, point) }))
    .filter(({ distanceKm }) => distanceKm <= query.radius)
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .slice(0, MAX_DROPOFF_POINTS)
    .map(({ point }) => point);
}

/** The radius that holds a full reply, or the radius asked for if that holds less. */
function findReachKm(database: Database, query: DropOffQuery): number {
  const distanceOfLast = database
    .prepare<[object], number>(
      `SELECT ${FLAT_KM} AS km FROM dropoff_points WHERE ${IN_CIRCLE}
       ORDER BY km LIMIT 1 OFFSET ${MAX_DROPOFF_POINTS - 1}`,
    )
    .pluck();
  for (const radiusKm of [...TRIAL_RADII_KM.filter((km) => km < query.radius), query.radius]) {
    const reachKm = distanceOfLast.get(circle(query, radiusKm));
    if (reachKm !== undefined) return reachKm;
  }
  return query.radius;
}

function circle({ lat, lng, category }: DropOffQuery, radiusKm: number): object {
  const [west, south, east, north] = boxAround({ lat, lng }, radiusKm);
  const scale = { kmNorth: KM_PER_DEGREE, kmEast: kmPerDegreeEast(lat) };
  // Every list holds the empty text, and no category's id is part of another's.
  return { lat, lng, radiusKm, west, south, east, north, ...scale, category: category ?? '' };
}
