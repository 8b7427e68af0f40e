import type { DropOffPoint } from '@binocle/common';
import type { Database } from '../database/connect.ts';
import type { Box } from '../utils/boxAround.ts';
import { toPoint, type PointRow } from './dropOffRow.ts';

/** What one source says about a point. `id` is the point's. */
export type Listing = Omit<DropOffPoint, 'source'>;

/** `sourceId` is null for a point that no source lists any more. */
export type StoredListing = Listing & { sourceId: number | null };

/** The listings of every imported point in the box. */
export function listListingsIn(
  database: Database,
  [west, south, east, north]: Box,
): StoredListing[] {
  const rows = database
    .prepare<number[], [number | null, ...PointRow]>(
      `WITH points AS NOT MATERIALIZED (
         SELECT * FROM imported_dropoff_points WHERE lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?
       )
       SELECT source_id, id, listing.name, listing.lat, listing.lng, listing.categories,
         listing.materials, listing.opening_hours, listing.credit
       FROM points JOIN dropoff_listings AS listing ON point_id = id
       UNION ALL
       SELECT NULL, id, name, lat, lng, categories, materials, opening_hours, credit
       FROM points WHERE NOT listed`,
    )
    .raw()
    .iterate(south, north, west, east);
  return Array.from(rows, ([sourceId, ...row]) => Object.assign(toPoint(row), { sourceId }));
}

export function listPointIdsOf(database: Database, sourceId: number): string[] {
  return database
    .prepare<[number], string>('SELECT point_id FROM dropoff_listings WHERE source_id = ?')
    .pluck()
    .all(sourceId);
}

export function listOverriddenIds(database: Database): string[] {
  return database.prepare<[], string>('SELECT id FROM dropoff_overrides').pluck().all();
}

export type ListingStatements = {
  saveListing: (sourceId: number, listing: Listing) => void;
  deleteListing: (sourceId: number, pointId: string) => void;
  /** The newest source's first. */
  listListingsOf: (pointId: string) => Listing[];
  savePoint: (point: Listing) => void;
  unlistPoint: (pointId: string) => void;
};

/** The statements that an import runs for every point, prepared once. They need a bulk load. */
export function prepareListingStatements(database: Database): ListingStatements {
  const saveListing = database.prepare(
    `REPLACE INTO dropoff_listings
       (source_id, point_id, name, lat, lng, categories, materials, opening_hours, credit)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
  );
  const deleteListing = database.prepare(
    'DELETE FROM dropoff_listings WHERE source_id = ? AND point_id = ?',
  );
  const listingsOf = database.prepare<[string], PointRow>(
    `SELECT point_id, name, lat, lng, categories, materials, opening_hours, credit
     FROM dropoff_listings WHERE point_id = ? ORDER BY source_id DESC`,
  );
  const savePoint = database.prepare(
    `REPLACE INTO imported_dropoff_points
       (id, name, lat, lng, categories, materials, opening_hours, credit, listed)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, 1)`,
  );
  const unlistPoint = database.prepare(
    'UPDATE imported_dropoff_points SET listed = 0 WHERE id = ?',
  );

  return {
    saveListing: (sourceId, listing) => saveListing.run(sourceId, toRow(listing)),
    deleteListing: (sourceId, pointId) => deleteListing.run(sourceId, pointId),
    listListingsOf: (pointId) => listingsOf.raw().all(pointId).map(toPoint),
    savePoint: (point) => savePoint.run(toRow(point)),
    unlistPoint: (pointId) => unlistPoint.run(pointId),
  };
}

export function toRow(listing: Listing): PointRow {
  const { id, name, lat, lng, categories, materials, openingHours, credit } = listing;
  return [id, name, lat, lng, categories.join('|'), materials.join('|'), openingHours, credit];
}

export function prepareIsIdTaken(database: Database): (id: string) => boolean {
  const find = database.prepare<[string]>('SELECT 1 FROM imported_dropoff_points WHERE id = ?');
  return (id) => find.get(id) !== undefined;
}
