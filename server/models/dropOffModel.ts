import {
  haversineKm,
  MAX_DROPOFF_POINTS,
  type DropOffPoint,
  type DropOffQuery,
} from '@binocle/common';
import type { Database } from '../database/connect.ts';
import { boxAround, KM_PER_DEGREE, kmPerDegreeEast } from '../utils/boxAround.ts';
import { toPoint, type PointRow } from './dropOffRow.ts';

// The bands are those of the index imported_dropoff_points_by_band.
const BANDS_PER_DEGREE = 100;

// SQL narrows the search on a flat map, so it reaches a little further and haversine decides.
const FLAT_MAP_MARGIN = 1.01;

const FIRST_REACH_KM = 1.5;
const POINTS_TO_AIM_AT = MAX_DROPOFF_POINTS * 1.15;

const SQUARED_KM = `(lat - @lat) * (lat - @lat) * (@kmNorth * @kmNorth)
  + (lng - @lng) * (lng - @lng) * (@kmEast * @kmEast)`;

const IN_CIRCLE = `lng BETWEEN @west AND @east AND instr(categories, @category)
  AND ${SQUARED_KM} <= @radiusKm * @radiusKm`;

const UNEDITED = `unedited_dropoff_points
  WHERE CAST(lat * ${BANDS_PER_DEGREE} AS INTEGER) IN (SELECT value FROM json_each(@bands))
    AND ${IN_CIRCLE}`;

const EDITED = `edited_dropoff_points
  WHERE source = 'curated' AND lat BETWEEN @south AND @north AND ${IN_CIRCLE}`;

const COLUMNS = 'id, name, lat, lng, categories, materials, opening_hours, credit';

/** The curated points within the radius, nearest first, up to the limit of a reply. */
export type ListNearestPoints = (query: DropOffQuery) => DropOffPoint[];

export function prepareNearestPoints(database: Database): ListNearestPoints {
  const selectPoints = database
    .prepare<[object], PointRow>(
      `SELECT ${COLUMNS} FROM ${UNEDITED} UNION ALL SELECT ${COLUMNS} FROM ${EDITED}`,
    )
    .raw();
  const selectDistancesKm = database
    .prepare<[object], number>(`SELECT sqrt(${SQUARED_KM}) FROM ${UNEDITED}`)
    .pluck();

  /** In a city a full reply lies well inside the radius. This widens a small circle to find where. */
  function findReachKm(query: DropOffQuery): number {
    let reachKm = FIRST_REACH_KM;
    while (reachKm < query.radius) {
      const distancesKm = Float64Array.from(selectDistancesKm.all(circle(query, reachKm))).sort();
      const lastOfReplyKm = distancesKm[MAX_DROPOFF_POINTS - 1];
      if (lastOfReplyKm !== undefined) return lastOfReplyKm;
      reachKm *= Math.sqrt(POINTS_TO_AIM_AT / Math.max(distancesKm.length, 1));
    }
    return query.radius;
  }

  return (query) =>
    selectPoints
      .all(circle(query, findReachKm(query) * FLAT_MAP_MARGIN))
      .map(toPoint)
      .map((point) => ({ point, distanceKm: haversineKm(query, point) }))
      .filter(({ distanceKm }) => distanceKm <= query.radius)
      .sort((a, b) => a.distanceKm - b.distanceKm)
      .slice(0, MAX_DROPOFF_POINTS)
      .map(({ point }) => point);
}

function circle({ lat, lng, category }: DropOffQuery, radiusKm: number): object {
  const [west, south, east, north] = boxAround({ lat, lng }, radiusKm);
  const firstBand = Math.floor(south * BANDS_PER_DEGREE);
  const length = Math.floor(north * BANDS_PER_DEGREE) - firstBand + 1;
  const bands = JSON.stringify(Array.from({ length }, (_, index) => firstBand + index));
  const box = { west, south, east, north, bands };
  const scale = { kmNorth: KM_PER_DEGREE, kmEast: kmPerDegreeEast(lat) };
  // Every list holds the empty text, and no category's id is part of another's.
  return { lat, lng, radiusKm, ...box, ...scale, category: category ?? '' };
}
