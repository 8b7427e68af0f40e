import path from 'node:path';
import { haversineKm, type Position } from '@binocle/common';
import Sqlite from 'better-sqlite3';
import wkx from 'wkx';
import { z } from 'zod';
import { readCsv } from '../../server/seeding/dataFiles.ts';
import { polygonsOf, reshape, toArea, type Area, type Outline } from './mapshaper.ts';
import { sourcePath } from './sources.ts';

const LABELS_FILE = path.join(import.meta.dirname, 'data', 'piece-regions.csv');
const UK_SHAPE_PREFIX = '12218062B';
const PART_RADIUS_KM = 30;

const labelRow = z.object({
  shape_id: z.string(),
  region_id: z.string(),
  part_lat: z.string(),
  part_lng: z.string(),
});

/** Every region outside Great Britain, joined from geoBoundaries' communes, parishes and districts. */
export function drawRegionsFromPieces(patches: Area[]): Area[] {
  const pieces = readPieces();
  const labelled = readCsv(LABELS_FILE, labelRow).map((label) => {
    const piece = pieces.get(label.shape_id);
    if (!piece)
      throw new Error(`The source has no piece ${label.shape_id} for ${label.region_id}.`);
    const outline = toOutline(piece);
    const part = { lat: Number(label.part_lat), lng: Number(label.part_lng) };
    return toArea(label.region_id, label.part_lat ? keepPartNear(outline, part) : outline);
  });
  // A district's piece often covers the town inside it, so the smaller of two pieces wins.
  return reshape([...labelled, ...patches], '-clean overlap-rule=min-area -dissolve id');
}

/** The UK's pieces are counties, too large to tell councils apart, but they give its coast. */
export function drawUkLand(): Area[] {
  return [...readPieces()]
    .filter(([shapeId]) => shapeId.startsWith(UK_SHAPE_PREFIX))
    .map(([, piece]) => toArea('GB', toOutline(piece)));
}

function readPieces(): Map<string, Buffer> {
  const database = new Sqlite(sourcePath('pieces', 'data.db'), { readonly: true });
  const rows = database
    .prepare<[], [string, Buffer]>('SELECT shape_id, coordinates FROM location_data')
    .raw()
    .all();
  database.close();
  return new Map(rows);
}

function toOutline(wellKnownBinary: Buffer): Outline {
  return wkx.Geometry.parse(wellKnownBinary).toGeoJSON() as Outline;
}

/** The source joins Austrian communes that share a name, though they lie in different states. */
function keepPartNear(outline: Outline, part: Position): Outline {
  const coordinates = polygonsOf(outline).filter((rings) =>
    rings.flat().some(([lng = NaN, lat = NaN]) => haversineKm(part, { lat, lng }) < PART_RADIUS_KM),
  );
  return { type: 'MultiPolygon', coordinates };
}
