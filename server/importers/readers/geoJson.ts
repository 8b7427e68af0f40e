import { z } from 'zod';
import { ImportError } from '../ImportError.ts';
import { middleOfCoordinates } from '../tables/coordinates.ts';
import { tidy, type Table } from '../tables/table.ts';
import { isObject, type JsonObject } from './json.ts';

type Cell = [heading: string, text: string];

const codeSchema = z.union([z.string(), z.number()]).transform(String);

const declaredCrsSchema = z.union([
  z
    .object({
      crs: z.object({ properties: z.object({ name: codeSchema, code: codeSchema }).partial() }),
    })
    .transform(({ crs }) => crs.properties.name ?? crs.properties.code),
  z
    .object({ spatialReference: z.object({ latestWkid: codeSchema, wkid: codeSchema }).partial() })
    .transform(({ spatialReference }) => spatialReference.latestWkid ?? spatialReference.wkid),
]);

/** Reads GeoJSON, or any JSON that holds a list of records, as a table. Nested fields are columns. */
export function readGeoJson(json: unknown): Table {
  const records = findRecords(json).map((record) => ({
    cells: new Map(flatten('properties' in record ? record.properties : record, '').reverse()),
    geometry: isObject(record.geometry)
      ? middleOfCoordinates(record.geometry.coordinates)
      : undefined,
  }));
  const headings = new Set(records.flatMap(({ cells }) => [...cells.keys()].reverse()));
  const columns = [...headings].map((heading, index) => ({ heading, index }));
  return {
    columns,
    rows: records.map(({ cells, geometry }, index) => ({
      label: `feature ${index + 1}`,
      cells: columns.map(({ heading }) => cells.get(heading) ?? ''),
      geometry,
    })),
    ending: 'whole',
    crs: declaredCrsSchema.safeParse(json).data,
  };
}

function findRecords(json: unknown): JsonObject[] {
  if (isObject(json) && json.type === 'Feature') return [json];
  const members = isObject(json)
    ? Object.values('features' in json ? [json.features] : json)
    : [json];
  const [list = [], ...more] = members
    .filter(Array.isArray)
    .filter((items) => items.some(isObject));
  if (more.length > 0) {
    throw new ImportError('The file holds several lists. Save the one of the points by itself.');
  }
  return list.filter(isObject);
}

/** Outer fields come first, so that a site's `name` wins over `operator.name`. */
function flatten(value: unknown, heading: string): Cell[] {
  if (!isObject(value)) return [[heading, toText(value)]];
  return Object.entries(value)
    .sort(([, a], [, b]) => Number(isObject(a)) - Number(isObject(b)))
    .flatMap(([key, inner]) => flatten(inner, key));
}

function toText(value: unknown): string {
  if (typeof value === 'object' && value !== null)
    return Object.values(value).map(toText).join(', ');
  return tidy(String(value ?? ''));
}
